import { pushRequestSchema, type MutationResult, type PullResponse } from '@jurat/domain/api/sync';
import { groupRowsByCase, listRowIds, mergeRowSets, omitRows } from '@jurat/domain/model/rowSet';
import { processPush } from '@jurat/domain/sync/processPush';
import { parsePushBatch } from '@jurat/domain/sync/pushBatch';
import { getReferenceYear } from '@jurat/domain/sync/serverValues';
import { Router } from 'express';
import { z } from 'zod';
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
import {
  getTimestamp,
  parseInput,
  requireMembership,
  type FakeMembership,
  type FakeState,
} from './fakeState';

const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d+\.\d+$/)
    .optional(),
});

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

/** A cursor is `scopeEpoch.changeSeq`. */
function readPullPage(
  { fakeFirm, actor }: FakeMembership,
  cursor: string | undefined,
  pageSize: number,
): PullResponse {
  const scopeEpoch = fakeFirm.scopeEpochByMemberId.get(actor.id) ?? 0;
  const [cursorEpoch = scopeEpoch, cursorSeq = 0] = cursor?.split('.').map(Number) ?? [];
  const resetRequired = cursorEpoch !== scopeEpoch || cursorSeq > fakeFirm.lastChangeSeq;
  const startSeq = resetRequired ? 0 : cursorSeq;

  const rowsByVisibleCase = groupRowsByCase(fakeFirm.rows, listVisibleCaseIds(fakeFirm, actor));
  const rows = mergeRowSets([...rowsByVisibleCase.values()]);
  const rowIds = listRowIds(rows);
  const firms = [getFirmForMember(fakeFirm, actor)];
  const removals = listRemovals(fakeFirm, actor).filter(
    ({ caseId }) => !rowsByVisibleCase.has(caseId),
  );

  const getChangeSeq = (id: string) => fakeFirm.changeSeqById.get(id) ?? 0;
  const otherIds = [...firms, ...fakeFirm.members, ...removals].map(({ id }) => id);
  const nextPageSeq = [...rowIds, ...otherIds]
    .map(getChangeSeq)
    .filter(changeSeq => changeSeq > startSeq)
    .sort((first, second) => first - second)[pageSize];
  const endSeq = nextPageSeq === undefined ? fakeFirm.lastChangeSeq : nextPageSeq - 1;
  const isInPage = (id: string) => getChangeSeq(id) > startSeq && getChangeSeq(id) <= endSeq;

  return {
    changes: {
      ...omitRows(rows, new Set(rowIds.filter(id => !isInPage(id)))),
      firms: firms.filter(({ id }) => isInPage(id)),
      members: fakeFirm.members.filter(({ id }) => isInPage(id)),
    },
    removedCaseIds: removals.filter(({ id }) => isInPage(id)).map(({ caseId }) => caseId),
    cursor: `${scopeEpoch}.${endSeq}`,
    hasMore: nextPageSeq !== undefined,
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
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(readPullPage(membership, since, state.pullPageSize));
  });

  return router;
}
