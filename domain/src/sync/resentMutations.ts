import { canAssignTo, canViewCase } from '../cases/permissions';
import { isInGracePeriod } from '../cases/access';
import type { ErrorCode } from '../errors';
import { findById, type RowSet } from '../model/rowSet';
import { mutationSchema, type Mutation } from '../mutations/schemas';
import { capTimestamp } from '../mutations/timestamps';
import type { CaseRemoval, FieldWrite, PushState } from './pushState';

// After the database is restored from a backup, each phone sends its accepted mutations again,
// marked with `resend`. Phones return in any order, so these rules restore the original order.

/** Returns the time that orders `mutation` among the edits of its row. */
export function getFirstReceivedAt({ receivedAt }: PushState, { resend }: Mutation): string {
  return resend ? capTimestamp(resend.firstReceivedAt, receivedAt) : receivedAt;
}

function listEditedFields({ type, payload }: Mutation): string[] {
  switch (type) {
    case 'case.transition':
      return ['status'];
    case 'case.planVisit':
      return ['plannedVisitAt'];
    case 'case.withdraw':
    case 'case.reinstate':
      return ['withdrawnAt'];
    default:
      return type.endsWith('.update')
        ? Object.keys(payload).filter(field => field !== 'id' && field !== 'caseId')
        : [];
  }
}

export function listFieldWrites(state: PushState, mutation: Mutation): FieldWrite[] {
  const writtenAt = getFirstReceivedAt(state, mutation);
  return listEditedFields(mutation).map(field => ({
    rowId: mutation.payload.id,
    field,
    writtenAt,
  }));
}

/** Returns `mutation` without the fields that a newer edit wrote, or `null` if nothing is left. */
export function omitSupersededFields(state: PushState, mutation: Mutation): Mutation | null {
  if (!mutation.resend) {
    return mutation;
  }
  const firstReceivedAt = getFirstReceivedAt(state, mutation);
  const supersededFields = state.fieldWrites
    .filter(write => write.rowId === mutation.payload.id && write.writtenAt > firstReceivedAt)
    .map(write => write.field);
  if (!listEditedFields(mutation).some(field => supersededFields.includes(field))) {
    return mutation;
  }
  if (!mutation.type.endsWith('.update')) {
    return null;
  }
  const keptEntries = Object.entries(mutation.payload).filter(
    ([field]) => !supersededFields.includes(field),
  );
  return mutationSchema.parse({ ...mutation, payload: Object.fromEntries(keptEntries) });
}

/** A superseded assignment still shows that its assignee had the case, and may resend evidence. */
export function findFormerAssignee(
  state: PushState,
  rows: RowSet,
  mutation: Mutation,
): CaseRemoval | null {
  const caseRow = rows.cases[0];
  if (!caseRow || !mutation.resend || mutation.type !== 'case.update') {
    return null;
  }
  const assignee = findById(state.members, mutation.payload.assigneeId ?? null);
  const wasAllowed =
    assignee && canViewCase(state.actor, caseRow) && canAssignTo(state.actor, assignee.id);
  return wasAllowed && !canViewCase(assignee, caseRow)
    ? { caseId: caseRow.id, memberId: assignee.id }
    : null;
}

/** Returns the time of the recent restore that lost `mutation`, or `undefined` if none did. */
function getRecentRestoreTime(
  { restoredAt, receivedAt }: PushState,
  { resend }: Mutation,
): string | undefined {
  const wasLost =
    restoredAt !== null && resend !== undefined && resend.firstReceivedAt <= restoredAt;
  return wasLost && isInGracePeriod(restoredAt, receivedAt) ? restoredAt : undefined;
}

/**
 * A reassignment or an archiving that came back first must not reject the work that preceded it.
 * An assignment is the exception, because it could give a former assignee the case back.
 */
export function getAccessTime(state: PushState, mutation: Mutation): string | undefined {
  return 'assigneeId' in mutation.payload ? undefined : getRecentRestoreTime(state, mutation);
}

/** Whether `mutation` may succeed once a colleague's assignment or transition has come back. */
export function dependsOnPendingResend(
  state: PushState,
  mutation: Mutation,
  code: ErrorCode,
): boolean {
  const dependsOnOrder = code === 'case_forbidden' || code === 'stale_status';
  return dependsOnOrder && getRecentRestoreTime(state, mutation) !== undefined;
}
