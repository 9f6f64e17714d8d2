import {
  estimateRecordBytes,
  listCaseIdsInRange,
  listMediaTotals,
  type MediaTotals,
} from '../../database/backupContents';
import { hasUnsyncedWork } from '../../database/storeContents';
import { getSyncState } from '../../database/syncState';
import type { SqlExecutor } from '../../platform/sqlite';
import type { DateRange } from '../../types/dateRange';

/** The staged files and their archive exist at the same time. */
const STORAGE_FACTOR = 2;
/** Left free, so that a backup never prevents saving a photo. */
const RESERVED_BYTES = 20 * 1024 * 1024;

export interface BackupScope {
  /** Selects cases by their creation date. Unsynced work is included whatever its case. */
  dateRange: DateRange;
  canDownload: boolean;
}

export interface BackupEstimate {
  caseCount: number;
  /** The files that the backup will hold, downloads included. */
  fileCount: number;
  /** Files that are on the server only. */
  remoteFileCount: number;
  downloadBytes: number;
  /** Files that are on a colleague's phone only. */
  unavailableFileCount: number;
  sizeBytes: number;
  requiredFreeBytes: number;
  hasUnsyncedWork: boolean;
  /** `false` while the store lacks cases that a pull has yet to bring. */
  isPullComplete: boolean;
}

function selectTotals(totals: MediaTotals[], location: MediaTotals['location']) {
  return totals.find(row => row.location === location) ?? { fileCount: 0, sizeBytes: 0 };
}

export async function estimateBackup(
  database: SqlExecutor,
  { dateRange, canDownload }: BackupScope,
): Promise<BackupEstimate> {
  const totals = await listMediaTotals(database, dateRange);
  const local = selectTotals(totals, 'local');
  const remote = selectTotals(totals, 'server');
  const downloadBytes = canDownload ? remote.sizeBytes : 0;
  const recordBytes = await estimateRecordBytes(database, dateRange);
  const sizeBytes = recordBytes + local.sizeBytes + downloadBytes;
  return {
    caseCount: (await listCaseIdsInRange(database, dateRange)).length,
    fileCount: local.fileCount + (canDownload ? remote.fileCount : 0),
    remoteFileCount: remote.fileCount,
    downloadBytes,
    unavailableFileCount: selectTotals(totals, 'unavailable').fileCount,
    sizeBytes,
    requiredFreeBytes: STORAGE_FACTOR * sizeBytes + RESERVED_BYTES,
    hasUnsyncedWork: await hasUnsyncedWork(database),
    isPullComplete: (await getSyncState(database)).isPullComplete,
  };
}
