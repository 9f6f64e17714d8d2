import type { FieldChange } from '../model/audit';
import type { Case, FormerDetail } from '../model/case';

const KINDS_BY_FIELD: Record<string, FormerDetail['kind']> = {
  clientName: 'name',
  name: 'name',
  address: 'address',
};

/** Records the names and addresses that `changes` replace. Returns `caseRow` itself if none. */
export function addFormerDetails(
  caseRow: Case,
  partyId: string | null,
  changes: FieldChange[],
): Case {
  const details = changes.flatMap(({ field, previousValue }) => {
    const kind = KINDS_BY_FIELD[field];
    return kind && previousValue ? { partyId, kind, value: String(previousValue) } : [];
  });
  return details.length > 0
    ? { ...caseRow, formerDetails: [...caseRow.formerDetails, ...details] }
    : caseRow;
}
