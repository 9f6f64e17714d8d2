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
import type { CaseRemoval, PushState, PushWrites, StoredSnapshot } from './pushState';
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

function assignServerValues(
  state: PushState,
  progress: PushProgress,
  mutation: Mutation,
  applied: AppliedMutation,
): AppliedMutation {
  if (mutation.type === 'case.create') {
    progress.lastReferenceNumber += 1;
    const reference = formatReference(progress.referenceYear, progress.lastReferenceNumber);
    return addReference(applied, reference);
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
    const removal = { caseId: caseRow.id, memberId: previousAssignee.id };
    progress.removalsByKey.set(`${removal.caseId}/${removal.memberId}`, removal);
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
  mutation: Mutation,
): MutationResult {
  const { actor, members, receivedAt } = state;
  const caseId = getMutationCaseId(mutation);
  const rows = getCaseRows(progress, mutation);
  const removedAt = state.removedAtByCaseId.get(caseId) ?? null;
  const applied = applyMutation({ rows, actor, members, removedAt, receivedAt }, mutation);
  if (applied.outcome === 'rejected') {
    return createRejection(mutation, applied.code);
  }
  const overwritesAnotherCase = listRowIds(applied.changes).some(
    rowId => (progress.caseIdsByRowId.get(rowId) ?? caseId) !== caseId,
  );
  if (overwritesAnotherCase) {
    return createRejection(mutation, 'duplicate_id');
  }
  recordEffects(state, progress, mutation, assignServerValues(state, progress, mutation, applied));
  return { id: mutation.id, outcome: applied.outcome };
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
      resultsToStore: progress.resultsToStore,
      lastReferenceNumber: progress.lastReferenceNumber,
    },
  };
}
