import { getWriteAccess } from '../cases/access';
import { canViewCase } from '../cases/permissions';
import { excludeDeleted, mergeRowSets, type RowSet } from '../model/rowSet';
import { hasReportConflict } from '../reports/reportSelectors';
import {
  createCase,
  planVisit,
  reinstateCase,
  transitionCase,
  updateCase,
  withdrawCase,
} from './caseHandlers';
import type { HandlerContext, MutationContext } from './handlerContext';
import {
  rejectMutation,
  type AcceptedResult,
  type HandlerResult,
  type RejectedResult,
} from './handlerResult';
import {
  createInventoryItem,
  deleteInventoryItem,
  updateInventoryItem,
} from './inventoryItemHandlers';
import {
  createDocument,
  createPhoto,
  deleteDocument,
  deletePhoto,
  updatePhoto,
} from './mediaHandlers';
import {
  hasDuplicateId,
  isAllowedWhenArchived,
  isEvidenceMutation,
  isIndependentMutation,
} from './mutationKinds';
import { createNote, retractNote } from './noteHandlers';
import { createParty, deleteParty, updateParty } from './partyHandlers';
import { discardDraft, finaliseReport, resolveReportConflict, saveReport } from './reportHandlers';
import type { Mutation } from './schemas';
import { capTimestamp } from './timestamps';
import { updateFields } from './updateFields';
import { createVisit, endVisit, locateVisit, retractVisit, updateVisit } from './visitHandlers';

export interface AppliedMutation extends AcceptedResult {
  receivedAfterAccessEnded: boolean;
}

function runHandler(context: HandlerContext, { type, payload }: Mutation): HandlerResult {
  switch (type) {
    case 'case.create':
      return rejectMutation('duplicate_id');
    case 'case.update':
      return updateCase(context, payload);
    case 'case.transition':
      return transitionCase(context, payload);
    case 'case.planVisit':
      return planVisit(context, payload);
    case 'case.withdraw':
      return withdrawCase(context, payload);
    case 'case.reinstate':
      return reinstateCase(context);
    case 'note.create':
      return createNote(context, payload);
    case 'note.retract':
      return retractNote(context, payload);
    case 'photo.create':
      return createPhoto(context, payload);
    case 'photo.update':
      return updatePhoto(context, payload);
    case 'photo.delete':
      return deletePhoto(context, payload);
    case 'document.create':
      return createDocument(context, payload);
    case 'document.delete':
      return deleteDocument(context, payload);
    case 'report.save':
      return saveReport(context, payload);
    case 'report.resolve':
      return resolveReportConflict(context, payload);
    case 'report.discard':
      return discardDraft(context, payload);
    case 'report.finalise':
      return finaliseReport(context, payload);
    case 'party.create':
      return createParty(context, payload);
    case 'party.update':
      return updateParty(context, payload);
    case 'party.delete':
      return deleteParty(context, payload);
    case 'visit.create':
      return createVisit(context, payload);
    case 'visit.update':
      return updateVisit(context, payload);
    case 'visit.end':
      return endVisit(context, payload);
    case 'visit.locate':
      return locateVisit(context, payload);
    case 'visit.retract':
      return retractVisit(context, payload);
    case 'inventoryItem.create':
      return createInventoryItem(context, payload);
    case 'inventoryItem.update':
      return updateInventoryItem(context, payload);
    case 'inventoryItem.delete':
      return deleteInventoryItem(context, payload);
  }
}

/** Adds the case row to `changes` if a value derived from its children differs. */
function updateDerivedFields(context: HandlerContext, changes: Partial<RowSet>): Partial<RowSet> {
  const { photos, documents, reports } = context.rows;
  const rows = mergeRowSets([{ photos, documents, reports }, changes]);
  const caseRow = changes.cases?.[0] ?? context.caseRow;
  const derived = updateFields(caseRow, {
    photoCount: excludeDeleted(rows.photos).length,
    docCount: excludeDeleted(rows.documents).length,
    hasConflict: hasReportConflict(rows.reports, caseRow.status),
  });
  if (!changes.cases && derived.changes.length === 0) {
    return changes;
  }
  return { ...changes, cases: [{ ...derived.updatedRow, updatedAt: context.receivedAt }] };
}

/**
 * The one write path: the phone runs it for its optimistic write, and the server for the real one.
 * It is pure, and returns the changed rows and audit entries, or a rejection.
 */
export function applyMutation(
  context: MutationContext,
  mutation: Mutation,
): AppliedMutation | RejectedResult {
  const caseRow = context.rows.cases[0];
  if (!caseRow) {
    if (mutation.type !== 'case.create') {
      return rejectMutation('case_not_found');
    }
    const result = createCase(context, mutation.payload, mutation.occurredAt);
    return result.outcome === 'rejected' ? result : { ...result, receivedAfterAccessEnded: false };
  }

  const access = getWriteAccess({ caseRow, ...context });
  if (access === 'none' || (access === 'evidence_only' && !isEvidenceMutation(context, mutation))) {
    if (!canViewCase(context.actor, caseRow)) {
      return rejectMutation('case_forbidden');
    }
    if (!isAllowedWhenArchived(context.rows, mutation)) {
      return rejectMutation('case_archived');
    }
  }
  if (hasDuplicateId(context.rows, mutation)) {
    return rejectMutation('duplicate_id');
  }

  const handlerContext: HandlerContext = {
    caseRow,
    mutationId: mutation.id,
    effectiveAt: capTimestamp(mutation.occurredAt, context.receivedAt),
    hasAccessEnded: access === 'evidence_only',
    ...context,
  };
  const result = runHandler(handlerContext, mutation);
  if (result.outcome === 'rejected') {
    return result;
  }
  return {
    outcome: result.outcome,
    auditEntries: result.auditEntries,
    changes: isIndependentMutation(mutation)
      ? result.changes
      : updateDerivedFields(handlerContext, result.changes),
    receivedAfterAccessEnded: handlerContext.hasAccessEnded,
  };
}
