import type { Case } from '@jurat/domain/model/case';
import { excludeDeleted, groupRowsByCase, type RowSet } from '@jurat/domain/model/rowSet';
import { listCaseIdsInRange } from '../../database/backupContents';
import { listFirms } from '../../database/firms';
import { listMembers } from '../../database/members';
import { listQueuedEntries } from '../../database/outbox';
import { loadRowSet } from '../../database/rowSets';
import { getSyncState } from '../../database/syncState';
import { listTextDrafts } from '../../database/textDrafts';
import { listUploads, type Upload } from '../../database/uploads';
import type { SqlExecutor } from '../../platform/sqlite';
import type { DateRange } from '../../types/dateRange';
import type { LocalStore } from '../localStore';
import { getUploadMediaFile } from '../media/mediaFile';
import {
  getCaseDirectory,
  getDocumentFileName,
  getPhotoFileName,
  getUnsyncedFilePath,
} from './backupPaths';
import { throwIfAborted, type StagingArea } from './stagingArea';

const FORMAT_VERSION = 1;
const CASES_PER_READ = 50;

interface CasesJsonOptions {
  store: LocalStore;
  dateRange: DateRange;
  stagingArea: StagingArea;
  signal: AbortSignal;
  appendText(text: string): Promise<void>;
  onCaseWritten(): void;
}

/** Reads everything but the cases' rows, which are too many to hold at once. */
async function loadManifest(database: SqlExecutor, memberId: string, dateRange: DateRange) {
  const [firm] = await listFirms(database);
  const members = await listMembers(database);
  return {
    header: {
      format: 'jurat-backup',
      formatVersion: FORMAT_VERSION,
      exportedAt: new Date().toISOString(),
      exportedBy: memberId,
      lastSyncedAt: (await getSyncState(database)).lastSyncedAt,
      dateRange,
      // The invite code would let anyone who has the backup join the firm.
      firm: { ...firm, inviteCode: undefined },
      members: members.map(({ id, displayName, role, active }) => ({
        id,
        displayName,
        role,
        active,
      })),
    },
    caseIds: await listCaseIdsInRange(database, dateRange),
    outboxEntries: await listQueuedEntries(database),
    drafts: await listTextDrafts(database),
    uploads: await listUploads(database),
  };
}

/** Returns the case's photos and documents, each with the path of its staged file. */
async function stageCaseMedia(stagingArea: StagingArea, rows: RowSet, caseDirectory: string) {
  const results = await stagingArea.stageMedia([
    ...excludeDeleted(rows.photos).map(media => ({
      media,
      path: `${caseDirectory}/${getPhotoFileName(media)}`,
    })),
    ...excludeDeleted(rows.documents).map((media, index) => ({
      media,
      path: `${caseDirectory}/${getDocumentFileName(media, index)}`,
    })),
  ]);
  return {
    photos: rows.photos.map(row => ({ ...row, file: null, ...results.get(row.id) })),
    documents: rows.documents.map(row => ({ ...row, file: null, ...results.get(row.id) })),
  };
}

async function stageUploads(stagingArea: StagingArea, uploads: Upload[]) {
  const results = await stagingArea.stageMedia(
    uploads.map((upload, index) => ({
      media: getUploadMediaFile(upload),
      path: getUnsyncedFilePath(upload, index),
    })),
  );
  return uploads.map(({ id, caseId, kind, sha256 }) => ({
    id,
    caseId,
    kind,
    sha256,
    ...results.get(id),
  }));
}

function getCaseSyncState(caseRow: Case, queuedCaseIds: Set<string>) {
  if (caseRow.hasConflict) {
    return 'conflict';
  }
  return queuedCaseIds.has(caseRow.id) ? 'local' : 'synced';
}

/** Writes cases.json a page of cases at a time, stages their media, and returns the case count. */
export async function writeCasesJson(options: CasesJsonOptions): Promise<number> {
  const { store, dateRange, stagingArea, signal, appendText, onCaseWritten } = options;
  const { header, caseIds, outboxEntries, drafts, uploads } = await store.database.runTransaction(
    transaction => loadManifest(transaction, store.memberId, dateRange),
  );
  const queuedCaseIds = new Set([...outboxEntries, ...uploads].map(item => item.caseId));
  const unstagedUploads = new Map(uploads.map(upload => [upload.id, upload]));
  let caseCount = 0;

  async function writeCase(rows: RowSet): Promise<void> {
    const {
      cases: [caseRow],
      ...childRows
    } = rows;
    // A sync can remove a case after it was listed.
    if (!caseRow) {
      return;
    }
    const media = await stageCaseMedia(stagingArea, rows, getCaseDirectory(caseRow, caseCount));
    excludeDeleted([...rows.photos, ...rows.documents]).forEach(({ id }) =>
      unstagedUploads.delete(id),
    );
    const syncState = getCaseSyncState(caseRow, queuedCaseIds);
    const separator = caseCount === 0 ? '\n' : ',\n';
    await appendText(separator + JSON.stringify({ ...caseRow, syncState, ...childRows, ...media }));
    caseCount += 1;
    onCaseWritten();
  }

  // The header's closing brace is dropped, so that the remaining fields join the same object.
  await appendText(`${JSON.stringify(header).slice(0, -1)},\n"cases":[`);
  for (let offset = 0; offset < caseIds.length; offset += CASES_PER_READ) {
    const pageIds = caseIds.slice(offset, offset + CASES_PER_READ);
    const page = await store.database.runTransaction(database => loadRowSet(database, pageIds));
    for (const rows of groupRowsByCase(page, pageIds).values()) {
      throwIfAborted(signal);
      await writeCase(rows);
    }
  }
  const unsyncedWork = {
    mutations: outboxEntries.map(({ mutation, state, errorCode }) => ({
      ...mutation,
      state,
      errorCode,
    })),
    drafts,
    files: await stageUploads(stagingArea, [...unstagedUploads.values()]),
  };
  await appendText(`\n],\n"unsyncedWork":${JSON.stringify(unsyncedWork)}}\n`);
  return caseCount;
}
