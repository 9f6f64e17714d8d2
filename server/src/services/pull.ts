import { MAX_PULL_BYTES, MAX_PULL_ROW_COUNT, type PullResponse } from '@jurat/domain/api/sync';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { createEmptyRowSet } from '@jurat/domain/model/rowSet';
import type { Queryable } from '../database/pool';
import { runReadTransaction } from '../database/transaction';
import type { AppDependencies } from '../dependencies';
import { getFirm } from '../queries/firms';
import {
  findMemberSyncState,
  listMembers,
  updateLastSyncedAt,
  type MemberSyncState,
} from '../queries/members';
import { listVisibleChanges, type RowChange } from '../queries/rowChanges';
import { isActivityTimestampStale } from './activityTimestamp';
import { redactFirm } from './authorization';
import { loadCaseRows, selectRowIds } from './caseRows';
import {
  canResumeFromCursor,
  encodePullCursor,
  isCursorFromLostHistory,
  type PullCursor,
} from './pullCursor';

/** The part of a response that is not rows: its keys, its cursor and a comma after each row. */
const MAX_ENVELOPE_BYTES = 1024 + MAX_PULL_ROW_COUNT;

/** Returns the longest prefix of `changes` that fits in `maxBytes`, and at least one change. */
function selectPage(changes: RowChange[], maxBytes: number): RowChange[] {
  const page: RowChange[] = [];
  let byteCount = MAX_ENVELOPE_BYTES;
  for (const change of changes) {
    byteCount += change.byteCount;
    if (byteCount > maxBytes && page.length > 0) {
      break;
    }
    page.push(change);
  }
  return page;
}

async function loadChanges(
  client: Queryable,
  reader: Member,
  page: RowChange[],
): Promise<PullResponse['changes']> {
  const hasFirmChanged = selectRowIds(page, 'firms').length > 0;
  const memberIds = new Set(selectRowIds(page, 'members'));
  const members = memberIds.size > 0 ? await listMembers(client, reader.firmId) : [];
  return {
    firms: hasFirmChanged ? [redactFirm(await getFirm(client, reader.firmId), reader)] : [],
    members: members.filter(member => memberIds.has(member.id)),
    ...(await loadCaseRows(client, reader.firmId, page)),
  };
}

/** Reads the member again, so that their role, the rows and the cursor come from one snapshot. */
async function readPage(
  client: Queryable,
  { userId }: Member,
  cursor: PullCursor | undefined,
  { maxRowCount, maxBytes }: { maxRowCount: number; maxBytes: number },
): Promise<PullResponse> {
  const syncState = await findMemberSyncState(client, userId);
  if (!syncState?.member.active) {
    throw new CatalogueError('member_deactivated');
  }
  const { member, lastChangeSeq } = syncState;
  const resetRequired = cursor !== undefined && !canResumeFromCursor(cursor, syncState);
  const afterChangeSeq = cursor && !resetRequired ? cursor.changeSeq : 0;
  const changes = await listVisibleChanges(client, member, afterChangeSeq, maxRowCount + 1);
  const page = selectPage(changes.slice(0, maxRowCount), maxBytes);
  const nextChange = changes[page.length];
  return {
    changes: await loadChanges(client, member, page),
    removedCaseIds: selectRowIds(page, 'caseRemovals'),
    cursor: encodePullCursor(syncState, nextChange ? nextChange.changeSeq - 1 : lastChangeSeq),
    hasMore: nextChange !== undefined,
    resetRequired,
    ...(isCursorFromLostHistory(cursor, syncState) && { resendRequired: true }),
  };
}

function createEmptyPage(syncState: MemberSyncState): PullResponse {
  return {
    changes: { firms: [], members: [], ...createEmptyRowSet() },
    removedCaseIds: [],
    cursor: encodePullCursor(syncState, syncState.lastChangeSeq),
    hasMore: false,
    resetRequired: false,
  };
}

/** `syncState` was read during authentication, so a current `cursor` needs no further query. */
export async function pullChanges(
  { pool, getCurrentTime, maxPullRowCount = MAX_PULL_ROW_COUNT }: AppDependencies,
  syncState: MemberSyncState,
  cursor: PullCursor | undefined,
  maxBytes: number,
): Promise<PullResponse> {
  const currentTime = getCurrentTime();
  if (isActivityTimestampStale(syncState.lastSyncedAt, currentTime)) {
    await updateLastSyncedAt(pool, syncState.member, currentTime.toISOString());
  }
  if (cursor?.changeSeq === syncState.lastChangeSeq && canResumeFromCursor(cursor, syncState)) {
    return createEmptyPage(syncState);
  }
  // A smaller page also has fewer rows, so that choosing it reads fewer changes.
  const maxRowCount = Math.min(
    maxPullRowCount,
    Math.ceil((MAX_PULL_ROW_COUNT * maxBytes) / MAX_PULL_BYTES),
  );
  return runReadTransaction(pool, client =>
    readPage(client, syncState.member, cursor, { maxRowCount, maxBytes }),
  );
}
