import { millisecondsInHour } from 'date-fns/constants';
import { canRetractRecord } from '../cases/permissions';
import type { AuditEntry } from '../model/audit';
import type { Case } from '../model/case';
import type { Visit } from '../model/fieldRecords';
import { findById } from '../model/rowSet';
import { addFormerDetails } from './formerDetails';
import type { HandlerContext } from './handlerContext';
import { acceptMutation, NO_CHANGE, rejectMutation, type HandlerResult } from './handlerResult';
import type { Payload } from './schemas';
import { updateFields } from './updateFields';

/** An arrival up to this long before the planned time counts as the planned visit. */
const EARLY_ARRIVAL_TOLERANCE_MS = 3 * millisecondsInHour;

function isPlannedVisit({ plannedVisitAt }: Case, arrivedAt: string): boolean {
  return (
    plannedVisitAt !== null &&
    Date.parse(plannedVisitAt) - Date.parse(arrivedAt) <= EARLY_ARRIVAL_TOLERANCE_MS
  );
}

export function createVisit(
  { caseRow, actor, effectiveAt, hasAccessEnded }: HandlerContext,
  payload: Payload<'visit.create'>,
): HandlerResult {
  const visit: Visit = {
    ...payload,
    departureCoordinates: null,
    authorId: actor.id,
    createdAt: effectiveAt,
    retractedAt: null,
  };
  const { id: visitId, arrivedAt, enteredAfterwards, outcome } = visit;
  const auditEntries: AuditEntry[] = [
    { action: 'visit.created', visitId, arrivedAt, enteredAfterwards, outcome },
  ];
  const { updatedRow, changes } = updateFields(caseRow, {
    status: caseRow.status === 'assigned' ? 'on_site' : caseRow.status,
    plannedVisitAt: isPlannedVisit(caseRow, arrivedAt) ? null : caseRow.plannedVisitAt,
  });
  if (hasAccessEnded || changes.length === 0) {
    return acceptMutation({ visits: [visit] }, ...auditEntries);
  }
  if (caseRow.status === 'assigned') {
    auditEntries.push({
      action: 'case.status_changed',
      fromStatus: 'assigned',
      toStatus: 'on_site',
    });
  }
  return acceptMutation({ visits: [visit], cases: [updatedRow] }, ...auditEntries);
}

function findEditableVisit({ rows, actor }: HandlerContext, visitId: string) {
  const visit = findById(rows.visits, visitId);
  if (!visit) {
    return { rejection: rejectMutation('item_not_found') };
  }
  if (!canRetractRecord(actor, visit)) {
    return { rejection: rejectMutation('role_forbidden') };
  }
  return { visit };
}

export function updateVisit(
  context: HandlerContext,
  payload: Payload<'visit.update'>,
): HandlerResult {
  const { visit, rejection } = findEditableVisit(context, payload.id);
  if (rejection) {
    return rejection;
  }
  const { updatedRow, changes } = updateFields(visit, payload);
  if (changes.length === 0) {
    return NO_CHANGE;
  }
  if (visit.outcome !== null && updatedRow.outcome !== visit.outcome) {
    return rejectMutation('visit_outcome_recorded');
  }
  const updatedCase = addFormerDetails(context.caseRow, null, changes);
  return acceptMutation(
    { visits: [updatedRow], ...(updatedCase !== context.caseRow && { cases: [updatedCase] }) },
    { action: 'visit.updated', visitId: visit.id, changes },
  );
}

export function endVisit(context: HandlerContext, payload: Payload<'visit.end'>): HandlerResult {
  const { visit, rejection } = findEditableVisit(context, payload.id);
  if (rejection) {
    return rejection;
  }
  if (visit.leftAt !== null) {
    return NO_CHANGE;
  }
  // A clock correction during the visit must not give it a negative duration.
  const leftAt = payload.leftAt < visit.arrivedAt ? visit.arrivedAt : payload.leftAt;
  const endedVisit: Visit = {
    ...visit,
    leftAt,
    departureCoordinates: payload.departureCoordinates,
    enteredAfterwards: visit.enteredAfterwards || payload.enteredAfterwards,
  };
  return acceptMutation(
    { visits: [endedVisit] },
    { action: 'visit.ended', visitId: visit.id, leftAt },
  );
}

/**
 * Completes an arrival or a departure that was saved before the phone had a location fix. It never
 * replaces coordinates, and has no audit entry besides that of the arrival or departure.
 */
export function locateVisit(
  context: HandlerContext,
  { id, field, coordinates }: Payload<'visit.locate'>,
): HandlerResult {
  const { visit, rejection } = findEditableVisit(context, id);
  if (rejection) {
    return rejection;
  }
  const hasOccurred = field === 'arrivalCoordinates' || visit.leftAt !== null;
  if (!hasOccurred || visit.enteredAfterwards || visit[field] !== null) {
    return NO_CHANGE;
  }
  return acceptMutation({ visits: [{ ...visit, [field]: coordinates }] });
}

export function retractVisit(
  context: HandlerContext,
  payload: Payload<'visit.retract'>,
): HandlerResult {
  const { visit, rejection } = findEditableVisit(context, payload.id);
  if (rejection) {
    return rejection;
  }
  if (visit.retractedAt !== null) {
    return NO_CHANGE;
  }
  return acceptMutation(
    { visits: [{ ...visit, retractedAt: context.effectiveAt }] },
    { action: 'visit.retracted', visitId: visit.id },
  );
}
