import { isMissingDependency, type MutationResult } from '../api/sync';
import { canViewCase } from '../cases/permissions';
import { getErrorDetail, type ErrorCode } from '../errors';
import type { NewAuditEvent } from '../model/audit';
import {
  createEmptyRowSet,
  findById,
  groupRowsByCase,
  listRowIds,
  mergeRowSets,
  type RowSet,
} from '../model/rowSet';
import { applyMutation, type AppliedMutation } from '../mutations/applyMutation';
import { getMutationCaseId, type Mutation } from '../mutations/schemas';
import { capTimestamp } from '../mutations/timestamps';
import { findLatestReport, listConflictDrafts } from '../reports/reportSelectors';
import type { PushBatch } from './pushBatch';
import type { CaseRemoval, FieldWrite, PushState, PushWrites, StoredSnapshot } from './pushState';
import {
  findFormerAssignee,
  getAccessTime,
  getFirstReceivedAt,
  dependsOnPendingResend,
  listFieldWrites,
  omitSupersededFields,
} from './resentMutations';
import {
  addReference,
  addSnapshotHash,
  createStoredSnapshot,
  formatReference,
  getReferenceYear,
} from './serverValues';

/** The state of a push after the mutations processed so far. */
interface PushProgress {
  rowsByCaseId: Map<string, RowSet>;
  caseIdsByRowId: Map<string, string>;
  resultsById: Map<string, MutationResult>;
  changes: Partial<RowSet>[];
  auditEvents: NewAuditEvent[];
  removalsByKey: Map<string, CaseRemoval>;
  snapshots: StoredSnapshot[];
  fieldWrites: FieldWrite[];
  lostReferences: Set<string>;
  resultsToStore: MutationResult[];
  referenceYear: number;
  lastReferenceNumber: number;
}

function getCaseRows(progress: PushProgress, mutation: Mutation): RowSet {
  return progress.rowsByCaseId.get(getMutationCaseId(mutation)) ?? createEmptyRowSet();
}

function createRejection({ id }: Mutation, code: ErrorCode): MutationResult {
  return { id, outcome: 'rejected', error: getErrorDetail(code) };
}

/** A case that a restore lost gets its reference back. */
function allocateReference(progress: PushProgress, { resend }: Mutation): string {
  if (resend?.reference && progress.lostReferences.delete(resend.reference)) {
    return resend.reference;
  }
  progress.lastReferenceNumber += 1;
  return formatReference(progress.referenceYear, progress.lastReferenceNumber);
}

function assignServerValues(
  state: PushState,
  progress: PushProgress,
  mutation: Mutation,
  applied: AppliedMutation,
): AppliedMutation {
  if (mutation.type === 'case.create') {
    return addReference(applied, allocateReference(progress, mutation));
  }
  if (mutation.type === 'report.finalise') {
    const rows = getCaseRows(progress, mutation);
    const snapshot = createStoredSnapshot(state, rows, applied, mutation.payload);
    if (snapshot) {
      progress.snapshots.push(snapshot);
      return addSnapshotHash(applied, snapshot.snapshotSha256);
    }
  }
  return applied;
}

function recordRemoval(progress: PushProgress, removal: CaseRemoval): void {
  progress.removalsByKey.set(`${removal.caseId}/${removal.memberId}`, removal);
}

/** The new assignee needs every row of the case, and the previous one may have to drop them. */
function recordReassignment(
  state: PushState,
  progress: PushProgress,
  rows: RowSet,
  previousAssigneeId: string | null,
): void {
  progress.changes.push(rows);
  const caseRow = rows.cases[0];
  const previousAssignee = findById(state.members, previousAssigneeId);
  if (caseRow && previousAssignee && !canViewCase(previousAssignee, caseRow)) {
    recordRemoval(progress, { caseId: caseRow.id, memberId: previousAssignee.id });
  }
}

function recordEffects(
  state: PushState,
  progress: PushProgress,
  mutation: Mutation,
  { changes, auditEntries, receivedAfterAccessEnded }: AppliedMutation,
): void {
  const caseId = getMutationCaseId(mutation);
  const rows = mergeRowSets([getCaseRows(progress, mutation), changes]);
  progress.rowsByCaseId.set(caseId, rows);
  progress.changes.push(changes);
  progress.fieldWrites.push(...listFieldWrites(state, mutation));
  listRowIds(changes).forEach(rowId => progress.caseIdsByRowId.set(rowId, caseId));

  for (const entry of auditEntries) {
    progress.auditEvents.push({
      caseId,
      actorId: state.actor.id,
      entry,
      at: capTimestamp(mutation.occurredAt, state.receivedAt),
      receivedAt: state.receivedAt,
      receivedAfterAccessEnded,
    });
    if (entry.action === 'case.reassigned') {
      recordReassignment(state, progress, rows, entry.previousAssigneeId);
    }
  }
}

function processNewMutation(
  state: PushState,
  progress: PushProgress,
  sentMutation: Mutation,
): MutationResult {
  const receipt = { id: sentMutation.id, receivedAt: getFirstReceivedAt(state, sentMutation) };
  const mutation = omitSupersededFields(state, sentMutation);
  if (!mutation) {
    return { outcome: 'applied', ...receipt };
  }
  const { actor, members, receivedAt } = state;
  const caseId = getMutationCaseId(mutation);
  const rows = getCaseRows(progress, mutation);
  const removedAt = state.removedAtByCaseId.get(caseId) ?? null;
  const accessTime = getAccessTime(state, mutation);
  const applied = applyMutation(
    { rows, actor, members, removedAt, receivedAt, accessTime },
    mutation,
  );
  if (applied.outcome === 'rejected') {
    const isDeferred = dependsOnPendingResend(state, mutation, applied.code);
    return createRejection(mutation, isDeferred ? 'restore_incomplete' : applied.code);
  }
  const overwritesAnotherCase = listRowIds(applied.changes).some(
    rowId => (progress.caseIdsByRowId.get(rowId) ?? caseId) !== caseId,
  );
  if (overwritesAnotherCase) {
    return createRejection(mutation, 'duplicate_id');
  }
  recordEffects(state, progress, mutation, assignServerValues(state, progress, mutation, applied));
  const formerAssignee = findFormerAssignee(state, getCaseRows(progress, mutation), sentMutation);
  if (formerAssignee) {
    recordRemoval(progress, formerAssignee);
  }
  return { outcome: applied.outcome, ...receipt };
}

function addConflictingReports(state: PushState, rows: RowSet, result: MutationResult) {
  const isVisible = rows.cases.some(caseRow => canViewCase(state.actor, caseRow));
  if (result.outcome !== 'conflict' || !isVisible) {
    return result;
  }
  const latestReport = findLatestReport(rows.reports);
  const ownDrafts = listConflictDrafts(rows.reports).filter(draft => draft.revision === result.id);
  return { ...result, reports: latestReport ? [latestReport, ...ownDrafts] : ownDrafts };
}

function processMutation(
  state: PushState,
  progress: PushProgress,
  mutation: Mutation,
): MutationResult {
  let result = progress.resultsById.get(mutation.id);
  if (!result) {
    result = processNewMutation(state, progress, mutation);
    if (!isMissingDependency(result.error?.code)) {
      progress.resultsById.set(mutation.id, result);
      progress.resultsToStore.push(result);
    }
  }
  return addConflictingReports(state, getCaseRows(progress, mutation), result);
}

/** Runs a batch's mutations in order. It is pure; the server and the test fake both call it. */
export function processPush(
  state: PushState,
  batch: PushBatch,
): { results: MutationResult[]; writes: PushWrites } {
  const progress: PushProgress = {
    rowsByCaseId: groupRowsByCase(state.rows, batch.caseIds),
    caseIdsByRowId: new Map(state.caseIdsByRowId),
    resultsById: new Map(state.storedResults.map(result => [result.id, result])),
    changes: [],
    auditEvents: [],
    removalsByKey: new Map(),
    snapshots: [],
    fieldWrites: [],
    lostReferences: new Set(state.lostReferences),
    resultsToStore: [],
    referenceYear: getReferenceYear(state.firm, state.receivedAt),
    lastReferenceNumber: state.lastReferenceNumber,
  };
  const results = batch.items.map(item =>
    'mutation' in item ? processMutation(state, progress, item.mutation) : item.invalidResult,
  );
  return {
    results,
    writes: {
      changedRows: mergeRowSets(progress.changes),
      auditEvents: progress.auditEvents,
      removals: [...progress.removalsByKey.values()],
      snapshots: progress.snapshots,
      fieldWrites: progress.fieldWrites,
      resultsToStore: progress.resultsToStore,
      lastReferenceNumber: progress.lastReferenceNumber,
    },
  };
}
