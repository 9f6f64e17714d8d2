import {
  pullMaxBytesSchema,
  pushRequestSchema,
  type MutationResult,
  type PullResponse,
} from '@jurat/domain/api/sync';
import { groupRowsByCase, listRowIds, mergeRowSets, omitRows } from '@jurat/domain/model/rowSet';
import { processPush } from '@jurat/domain/sync/processPush';
import { parsePushBatch } from '@jurat/domain/sync/pushBatch';
import { NO_RESTORE } from '@jurat/domain/sync/pushState';
import { getReferenceYear } from '@jurat/domain/sync/serverValues';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../server/src/routes/parseInput';
import { computeSha256 } from '../helpers/apiClient';
import {
  appendAuditEvent,
  getFirmForMember,
  getRemovedAtByCaseId,
  listRemovals,
  listVisibleCaseIds,
  recordRemoval,
  writeRows,
  type FakeFirm,
} from './fakeFirm';
import { getTimestamp, requireMembership, type FakeMembership, type FakeState } from './fakeState';

/** A cursor is `memberId:scopeEpoch.changeSeq`. */
const cursorSchema = z.string().regex(/^[\w-]+:\d+\.\d+$/);

function getCaseIdsByRowId({ rows }: FakeFirm): Map<string, string> {
  const caseIdsByRowId = new Map<string, string>();
  const caseIds = rows.cases.map(({ id }) => id);
  groupRowsByCase(rows, caseIds).forEach((caseRows, caseId) => {
    listRowIds(caseRows).forEach(rowId => caseIdsByRowId.set(rowId, caseId));
  });
  return caseIdsByRowId;
}

function applyPush(
  { fakeFirm, actor }: FakeMembership,
  mutations: unknown[],
  receivedAt: string,
): MutationResult[] {
  const { firm, members, rows } = fakeFirm;
  const year = getReferenceYear(firm, receivedAt);
  const storedResults = fakeFirm.resultsByMemberId.get(actor.id) ?? [];
  const pushState = {
    ...NO_RESTORE,
    firm,
    actor,
    members,
    receivedAt,
    rows,
    removedAtByCaseId: getRemovedAtByCaseId(fakeFirm, actor),
    caseIdsByRowId: getCaseIdsByRowId(fakeFirm),
    storedResults,
    lastReferenceNumber: fakeFirm.lastReferenceNumberByYear.get(year) ?? 0,
    computeSha256,
  };
  const { results, writes } = processPush(pushState, parsePushBatch(mutations));

  writeRows(fakeFirm, writes.changedRows);
  writes.removals.forEach(removal => recordRemoval(fakeFirm, removal, receivedAt));
  writes.auditEvents.forEach(event => appendAuditEvent(fakeFirm, event));
  fakeFirm.snapshots.push(...writes.snapshots);
  fakeFirm.resultsByMemberId.set(actor.id, [...storedResults, ...writes.resultsToStore]);
  fakeFirm.lastReferenceNumberByYear.set(year, writes.lastReferenceNumber);
  return results;
}

function findFirstRowOfNextPage(rows: { id: string }[], pageSize: number, maxBytes: number) {
  let byteCount = 0;
  return rows.find((row, index) => {
    byteCount += Buffer.byteLength(JSON.stringify(row));
    return index === pageSize || (byteCount > maxBytes && index > 0);
  });
}

function readPullPage(
  { fakeFirm, actor }: FakeMembership,
  cursor: string | undefined,
  pageSize: number,
  maxBytes: number,
): PullResponse {
  const scope = `${actor.id}:${fakeFirm.scopeEpochByMemberId.get(actor.id) ?? 0}`;
  const [cursorScope = scope, cursorSeq = '0'] = cursor?.split('.') ?? [];
  const resetRequired = cursorScope !== scope || Number(cursorSeq) > fakeFirm.lastChangeSeq;
  const startSeq = resetRequired ? 0 : Number(cursorSeq);

  const rowsByVisibleCase = groupRowsByCase(fakeFirm.rows, listVisibleCaseIds(fakeFirm, actor));
  const rows = mergeRowSets([...rowsByVisibleCase.values()]);
  const rowIds = listRowIds(rows);
  const firms = [getFirmForMember(fakeFirm, actor)];
  const removals = listRemovals(fakeFirm, actor).filter(
    ({ caseId }) => !rowsByVisibleCase.has(caseId),
  );

  const getChangeSeq = (id: string) => fakeFirm.changeSeqById.get(id) ?? 0;
  const changedRows = [...Object.values(rows).flat(), ...firms, ...fakeFirm.members, ...removals]
    .filter(({ id }) => getChangeSeq(id) > startSeq)
    .sort((first, second) => getChangeSeq(first.id) - getChangeSeq(second.id));
  const nextRow = findFirstRowOfNextPage(changedRows, pageSize, maxBytes);
  const endSeq = nextRow ? getChangeSeq(nextRow.id) - 1 : fakeFirm.lastChangeSeq;
  const isInPage = (id: string) => getChangeSeq(id) > startSeq && getChangeSeq(id) <= endSeq;

  return {
    changes: {
      ...omitRows(rows, new Set(rowIds.filter(id => !isInPage(id)))),
      firms: firms.filter(({ id }) => isInPage(id)),
      members: fakeFirm.members.filter(({ id }) => isInPage(id)),
    },
    removedCaseIds: removals.filter(({ id }) => isInPage(id)).map(({ caseId }) => caseId),
    cursor: `${scope}.${endSeq}`,
    hasMore: nextRow !== undefined,
    resetRequired,
  };
}

export function createSyncRoutes(state: FakeState): Router {
  const router = Router();

  router.post('/sync/push', (request, response) => {
    const membership = requireMembership(state, request);
    const { mutations } = parseInput(pushRequestSchema, request.body);
    response.json({ results: applyPush(membership, mutations, getTimestamp(state)) });
  });

  router.get('/sync/pull', (request, response) => {
    const membership = requireMembership(state, request);
    const cursor = parseInput(cursorSchema.optional(), request.query.since);
    const maxBytes = parseInput(pullMaxBytesSchema, request.query.maxBytes);
    response.json(readPullPage(membership, cursor, state.pullPageSize, maxBytes));
  });

  return router;
}
