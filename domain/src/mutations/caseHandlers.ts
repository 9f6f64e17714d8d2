import { canAssignTo, canManageCases } from '../cases/permissions';
import { getAllowedTransitions, isValidTransition } from '../cases/transitions';
import type { AuditEntry } from '../model/audit';
import type { Case } from '../model/case';
import type { Member } from '../model/firm';
import { addFormerDetails } from './formerDetails';
import type { HandlerContext, MutationContext } from './handlerContext';
import { acceptMutation, NO_CHANGE, rejectMutation, type HandlerResult } from './handlerResult';
import type { Payload } from './schemas';
import { capTimestamp, getSenderCalendarDate } from './timestamps';
import { updateFields } from './updateFields';

function isActiveMember(members: Member[], memberId: string | null): boolean {
  return members.some(member => member.id === memberId && member.active);
}

function getAssignmentFields(assigneeId: string | null, actor: Member, assignedAt: string) {
  return assigneeId === null
    ? { assigneeId, assignedAt: null, assignedBy: null }
    : { assigneeId, assignedAt, assignedBy: actor.id };
}

export function createCase(
  { actor, members, receivedAt }: MutationContext,
  payload: Payload<'case.create'>,
  occurredAt: string,
): HandlerResult {
  const createdAt = capTimestamp(occurredAt, receivedAt);
  const creationDate = getSenderCalendarDate(createdAt, occurredAt);
  if (payload.dueDate < creationDate) {
    return rejectMutation('due_date_before_creation');
  }
  // The team can change while the phone is offline. That must not block the case's evidence.
  const isAssigneeValid =
    isActiveMember(members, payload.assigneeId) && canAssignTo(actor, payload.assigneeId);
  const assigneeId = isAssigneeValid ? payload.assigneeId : null;

  const caseRow: Case = {
    ...payload,
    ...getAssignmentFields(assigneeId, actor, createdAt),
    firmId: actor.firmId,
    reference: null,
    plannedVisitAt: null,
    status: assigneeId === null ? 'new' : 'assigned',
    reviewComment: null,
    reviewCommentBy: null,
    photoCount: 0,
    docCount: 0,
    hasConflict: false,
    createdBy: actor.id,
    creationDate,
    createdAt,
    updatedAt: receivedAt,
    closedAt: null,
    archivedAt: null,
    withdrawnAt: null,
    withdrawalReason: null,
    formerDetails: [],
  };
  return acceptMutation(
    { cases: [caseRow] },
    { action: 'case.created', title: caseRow.title, assigneeId },
  );
}

export function updateCase(
  { caseRow, actor, members, effectiveAt }: HandlerContext,
  { assigneeId, ...fields }: Payload<'case.update'>,
): HandlerResult {
  const { updatedRow: editedRow, changes } = updateFields(caseRow, fields);
  const updatedRow = addFormerDetails(editedRow, null, changes);
  if (updatedRow.dueDate < caseRow.creationDate) {
    return rejectMutation('due_date_before_creation');
  }
  const auditEntries: AuditEntry[] =
    changes.length > 0 ? [{ action: 'case.updated', changes }] : [];
  if (assigneeId === undefined || assigneeId === caseRow.assigneeId) {
    return changes.length > 0
      ? acceptMutation({ cases: [updatedRow] }, ...auditEntries)
      : NO_CHANGE;
  }

  if (!canAssignTo(actor, assigneeId)) {
    return rejectMutation('role_forbidden');
  }
  if (assigneeId !== null && !isActiveMember(members, assigneeId)) {
    return rejectMutation('invalid_assignee');
  }
  const assignedRow = { ...updatedRow, ...getAssignmentFields(assigneeId, actor, effectiveAt) };
  auditEntries.push({
    action: 'case.reassigned',
    previousAssigneeId: caseRow.assigneeId,
    assigneeId,
  });
  if (caseRow.status === 'new') {
    assignedRow.status = 'assigned';
    auditEntries.push({ action: 'case.status_changed', fromStatus: 'new', toStatus: 'assigned' });
  }
  return acceptMutation({ cases: [assignedRow] }, ...auditEntries);
}

export function transitionCase(
  { caseRow, actor, effectiveAt, receivedAt }: HandlerContext,
  { fromStatus, toStatus, comment }: Payload<'case.transition'>,
): HandlerResult {
  if (!isValidTransition(fromStatus, toStatus)) {
    return rejectMutation('invalid_transition');
  }
  if (!getAllowedTransitions(fromStatus, actor.role).includes(toStatus)) {
    return rejectMutation('role_forbidden');
  }
  if (caseRow.status === toStatus) {
    return NO_CHANGE;
  }
  if (caseRow.status !== fromStatus) {
    return rejectMutation('stale_status');
  }
  const isReturnFromReview = fromStatus === 'review' && toStatus === 'drafting';
  const reviewComment = isReturnFromReview && comment ? comment : null;
  const updatedRow: Case = {
    ...caseRow,
    status: toStatus,
    reviewComment,
    reviewCommentBy: reviewComment === null ? null : actor.id,
    closedAt: toStatus === 'closed' ? effectiveAt : caseRow.closedAt,
    // The grace period for late evidence starts here, so it must not depend on a phone's clock.
    archivedAt: toStatus === 'archived' ? receivedAt : null,
  };
  return acceptMutation(
    { cases: [updatedRow] },
    { action: 'case.status_changed', fromStatus, toStatus, comment: reviewComment ?? undefined },
  );
}

export function planVisit(
  { caseRow }: HandlerContext,
  { plannedVisitAt }: Payload<'case.planVisit'>,
): HandlerResult {
  if (plannedVisitAt === caseRow.plannedVisitAt) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { cases: [{ ...caseRow, plannedVisitAt }] },
    { action: 'case.visit_planned', plannedVisitAt },
  );
}

export function withdrawCase(
  { caseRow, actor, effectiveAt }: HandlerContext,
  { reason }: Payload<'case.withdraw'>,
): HandlerResult {
  if (!canManageCases(actor.role)) {
    return rejectMutation('role_forbidden');
  }
  return acceptMutation(
    { cases: [{ ...caseRow, withdrawnAt: effectiveAt, withdrawalReason: reason }] },
    { action: 'case.withdrawn', reason },
  );
}

export function reinstateCase({ caseRow, actor }: HandlerContext): HandlerResult {
  if (!canManageCases(actor.role)) {
    return rejectMutation('role_forbidden');
  }
  if (caseRow.withdrawnAt === null) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { cases: [{ ...caseRow, withdrawnAt: null, withdrawalReason: null }] },
    { action: 'case.reinstated' },
  );
}
