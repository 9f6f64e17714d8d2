import type { SqlExecutor } from '../platform/sqlite';
import type { DateRange } from '../types/dateRange';

/** Its parameters are a range's `fromDate` and `toDate`. */
const CASES_IN_RANGE_SQL = `
  FROM cases
  WHERE creation_date BETWEEN coalesce(?, creation_date) AND coalesce(?, creation_date)`;

/** A generous size for one row's JSON, apart from its long text. */
const ROW_OVERHEAD_BYTES = 1000;

export interface MediaTotals {
  /** `unavailable`: the file is only on its author's phone. */
  location: 'local' | 'server' | 'unavailable';
  fileCount: number;
  sizeBytes: number;
}

export async function listCaseIdsInRange(
  database: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<string[]> {
  const rows = await database.execute<{ id: string }>(
    `SELECT id ${CASES_IN_RANGE_SQL} ORDER BY created_at, id`,
    [fromDate, toDate],
  );
  return rows.map(row => row.id);
}

/** Covers the media of the cases in the range, and every file that waits to be uploaded. */
export function listMediaTotals(
  database: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<MediaTotals[]> {
  return database.execute<MediaTotals>(
    `WITH media AS (
       SELECT case_id, id, size_bytes, media_url FROM photos WHERE deleted_at IS NULL
       UNION ALL
       SELECT case_id, id, size_bytes, media_url FROM documents WHERE deleted_at IS NULL
     ),
     cached_originals AS (
       SELECT media_id FROM cached_files WHERE file_name NOT LIKE '%.thumbnail.jpg'
     )
     SELECT location, count(*) AS fileCount, total(size_bytes) AS sizeBytes
     FROM (
       SELECT size_bytes, 'local' AS location FROM uploads
       UNION ALL
       SELECT size_bytes,
              CASE WHEN id IN cached_originals THEN 'local'
                   WHEN media_url IS NULL THEN 'unavailable'
                   ELSE 'server' END
       FROM media
       WHERE case_id IN (SELECT id ${CASES_IN_RANGE_SQL}) AND id NOT IN (SELECT id FROM uploads)
     )
     GROUP BY location`,
    [fromDate, toDate],
  );
}

export async function estimateRecordBytes(
  database: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<number> {
  const [row] = await database.execute<{ sizeBytes: number }>(
    `WITH case_ids AS (SELECT id ${CASES_IN_RANGE_SQL})
     SELECT total(text_bytes + ?) AS sizeBytes
     FROM (
       SELECT octet_length(description) AS text_bytes FROM cases WHERE id IN case_ids
       UNION ALL SELECT octet_length(text) FROM notes WHERE case_id IN case_ids
       UNION ALL SELECT octet_length(body) FROM reports WHERE case_id IN case_ids
       UNION ALL SELECT octet_length(caption) FROM photos WHERE case_id IN case_ids
     )`,
    [fromDate, toDate, ROW_OVERHEAD_BYTES],
  );
  return row?.sizeBytes ?? 0;
}
