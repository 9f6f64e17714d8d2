import type { SqlExecutor } from '../platform/sqlite';

/** Deletes the uploads and returns the paths of their files, relative to the store's directory. */
export async function deleteUploads(database: SqlExecutor, mediaIds: string[]): Promise<string[]> {
  const rows = await database.execute<{ relativePath: string }>(
    `DELETE FROM uploads
     WHERE id IN (SELECT value FROM json_each(?))
     RETURNING relative_path AS relativePath`,
    [JSON.stringify(mediaIds)],
  );
  return rows.map(row => row.relativePath);
}
