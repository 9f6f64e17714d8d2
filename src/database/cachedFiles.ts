import { millisecondsInMinute } from 'date-fns/constants';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';

export interface CacheKey {
  /** Unique in the store's cache directory. */
  fileName: string;
  caseId: string;
  /** The photo or document whose deletion also deletes the file. */
  mediaId?: string;
}

async function selectFileNames(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const rows = await database.execute<{ fileName: string }>(
    `SELECT file_name AS fileName ${clauses}`,
    parameters,
  );
  return rows.map(row => row.fileName);
}

export function listCachedFileNames(database: SqlExecutor): Promise<string[]> {
  return selectFileNames(database, 'FROM cached_files');
}

/** Returns the files whose case has left the store, or whose photo or document was deleted. */
export function listObsoleteFileNames(database: SqlExecutor): Promise<string[]> {
  return selectFileNames(
    database,
    `FROM cached_files AS file
     LEFT JOIN cases ON cases.id = file.case_id
     LEFT JOIN photos ON photos.case_id = file.case_id AND photos.id = file.media_id
       AND photos.deleted_at IS NULL
     LEFT JOIN documents ON documents.case_id = file.case_id AND documents.id = file.media_id
       AND documents.deleted_at IS NULL
     WHERE cases.id IS NULL OR file.media_id IS NOT coalesce(photos.id, documents.id)`,
  );
}

/** Returns the least recently used files past `limitBytes`, and none of `retainedFileNames`. */
export function listEvictableFileNames(
  database: SqlExecutor,
  limitBytes: number,
  retainedFileNames: string[],
): Promise<string[]> {
  return selectFileNames(
    database,
    `FROM (
       SELECT file_name, is_retained,
              sum(size_bytes) OVER (ORDER BY is_retained DESC, last_used_at DESC, row_id DESC)
                AS cumulative_bytes
       FROM (
         SELECT *, rowid AS row_id, file_name IN (SELECT value FROM json_each(?)) AS is_retained
         FROM cached_files
       )
     )
     WHERE cumulative_bytes > ? AND NOT is_retained`,
    [JSON.stringify(retainedFileNames), limitBytes],
  );
}

export async function sumCachedBytes(database: SqlExecutor): Promise<number> {
  const [row] = await database.execute<{ totalBytes: number }>(
    'SELECT total(size_bytes) AS totalBytes FROM cached_files',
  );
  return row?.totalBytes ?? 0;
}

export async function upsertCachedFile(
  database: SqlExecutor,
  { fileName, caseId, mediaId }: CacheKey,
  sizeBytes: number,
): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO cached_files (file_name, case_id, media_id, size_bytes, last_used_at)
     VALUES (?, ?, ?, ?, ?)`,
    [fileName, caseId, mediaId ?? null, sizeBytes, Date.now()],
  );
}

/** Writes at most once a minute per file, so that scrolling through a grid stays cheap. */
export async function touchCachedFile(database: SqlExecutor, fileName: string): Promise<void> {
  const now = Date.now();
  await database.execute(
    'UPDATE cached_files SET last_used_at = ? WHERE file_name = ? AND last_used_at < ?',
    [now, fileName, now - millisecondsInMinute],
  );
}

export async function deleteCachedFiles(database: SqlExecutor, fileNames: string[]): Promise<void> {
  await database.execute(
    'DELETE FROM cached_files WHERE file_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileNames)],
  );
}
