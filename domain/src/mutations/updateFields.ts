import type { FieldChange } from '../model/audit';

/** Returns `row` with the defined values of `update`, and the list of values that differ. */
export function updateFields<Row extends object>(
  row: Row,
  update: Partial<Row>,
): { updatedRow: Row; changes: FieldChange[] } {
  const changes = Object.entries(update)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({ field, previousValue: row[field as keyof Row], value }))
    .filter(change => JSON.stringify(change.previousValue) !== JSON.stringify(change.value));
  const changedValues = Object.fromEntries(changes.map(change => [change.field, change.value]));
  return { updatedRow: { ...row, ...changedValues }, changes };
}
