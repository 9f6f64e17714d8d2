import { findById, hasRowId, type RowSet } from '../model/rowSet';
import { isLatestBody } from '../reports/reportSelectors';
import type { MutationContext } from './handlerContext';
import type { Mutation } from './schemas';

/** Whether `mutation` adds a row, and so needs an id that no other row has. */
export function isCreateMutation(mutation: Mutation): boolean {
  return mutation.type.endsWith('.create');
}

/** Whether `mutation` adds a row that neither depends on nor affects its case's other rows. */
export function isIndependentMutation({ type }: Mutation): boolean {
  return type === 'note.create' || type === 'party.create' || type === 'inventoryItem.create';
}

/** Whether `mutation` writes a report, whose revision or id can be the mutation's own id. */
export function isReportMutation(mutation: Mutation): boolean {
  return mutation.type.startsWith('report.');
}

/** Whether `mutation` would give a new row or revision an id that `rows` already holds. */
export function hasDuplicateId(rows: RowSet, mutation: Mutation): boolean {
  if (isReportMutation(mutation)) {
    return hasRowId(rows, mutation.id) || rows.reports.some(row => row.revision === mutation.id);
  }
  return isCreateMutation(mutation) && hasRowId(rows, mutation.payload.id);
}

/** Whether `mutation` leaves the content of an archived case as it is, and so has no deadline. */
export function isAllowedWhenArchived(rows: RowSet, { type, payload }: Mutation): boolean {
  return (
    (type === 'case.transition' && payload.toStatus === 'archived') ||
    (type === 'report.resolve' && isLatestBody(rows.reports, payload.body))
  );
}

/** Whether `mutation` adds evidence or completes the actor's own, which `evidence_only` allows. */
export function isEvidenceMutation({ rows, actor }: MutationContext, mutation: Mutation): boolean {
  switch (mutation.type) {
    case 'report.save':
    case 'report.resolve':
    case 'report.finalise':
      return true;
    case 'photo.update':
      return findById(rows.photos, mutation.payload.id)?.authorId === actor.id;
    case 'party.update':
      return findById(rows.caseParties, mutation.payload.id)?.authorId === actor.id;
    case 'visit.update':
    case 'visit.end':
    case 'visit.locate':
      return findById(rows.visits, mutation.payload.id)?.authorId === actor.id;
    case 'inventoryItem.update':
      return findById(rows.inventoryItems, mutation.payload.id)?.authorId === actor.id;
    default:
      return isCreateMutation(mutation);
  }
}
