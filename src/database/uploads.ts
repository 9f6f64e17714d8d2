import type { DocumentMimeType, MediaKind } from '@jurat/domain/model/media';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';
import type { QueueState } from './queuedItems';

/** A file that the server has not confirmed. `id` is that of its photo or document. */
export interface NewUpload {
  id: string;
  caseId: string;
  kind: MediaKind;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  sha256: string;
  /** Relative to the store's directory. */
  relativePath: string;
}

interface UploadProgress {
  state: QueueState;
  attemptCount: number;
  /** The `FailureCode` of the last attempt. */
  errorCode: string | null;
}

export interface Upload extends NewUpload, UploadProgress {
  createdAt: string;
}

/** The server must have the upload's row, and the member must not be deleting it. */
const IS_SENDABLE_SQL = `state = 'pending' AND id NOT IN (
  SELECT target_id FROM outbox
  WHERE state IN ('pending', 'sent', 'rejected') AND type IN ('photo.create', 'document.create')
  UNION ALL
  SELECT target_id FROM outbox
  WHERE state IN ('pending', 'sent') AND type IN ('photo.delete', 'document.delete')
)`;

function selectUploads(
  database: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Upload[]> {
  return database.execute<Upload>(
    `SELECT id, case_id AS caseId, kind, mime_type AS mimeType, size_bytes AS sizeBytes, sha256,
            relative_path AS relativePath, state, attempt_count AS attemptCount,
            error_code AS errorCode, created_at AS createdAt
     FROM uploads
     WHERE ${condition}
     ORDER BY rowid`,
    parameters,
  );
}

export function listUploads(database: SqlExecutor): Promise<Upload[]> {
  return selectUploads(database, 'TRUE');
}

export function listSendableUploads(database: SqlExecutor): Promise<Upload[]> {
  return selectUploads(database, IS_SENDABLE_SQL);
}

export async function findSendableUpload(
  database: SqlExecutor,
  mediaId: string,
): Promise<Upload | undefined> {
  const [upload] = await selectUploads(database, `id = ? AND ${IS_SENDABLE_SQL}`, [mediaId]);
  return upload;
}

/** Returns the uploads whose row this member deleted, once the server has accepted the deletion. */
export function listCancelledUploads(database: SqlExecutor): Promise<Upload[]> {
  return selectUploads(
    database,
    `EXISTS (
       SELECT 1 FROM outbox
       WHERE outbox.state IN ('acknowledged', 'confirmed') AND outbox.case_id = uploads.case_id
         AND target_id = uploads.id AND type IN ('photo.delete', 'document.delete')
     )`,
  );
}

export async function insertUpload(database: SqlExecutor, upload: NewUpload): Promise<void> {
  const { id, caseId, kind, mimeType, sizeBytes, sha256, relativePath } = upload;
  await database.execute(
    `INSERT INTO uploads (
       id, case_id, kind, mime_type, size_bytes, sha256, relative_path, created_at, state,
       attempt_count
     )
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, 'pending', 0)`,
    [id, caseId, kind, mimeType, sizeBytes, sha256, relativePath, new Date().toISOString()],
  );
}

export async function updateUploadProgress(
  database: SqlExecutor,
  mediaId: string,
  { state, attemptCount, errorCode }: UploadProgress,
): Promise<void> {
  await database.execute(
    'UPDATE uploads SET state = ?, attempt_count = ?, error_code = ? WHERE id = ?',
    [state, attemptCount, errorCode, mediaId],
  );
}

/** Makes the uploads pending again, with all their attempts. */
export async function resetUploads(database: SqlExecutor, mediaIds: string[]): Promise<void> {
  await database.execute(
    `UPDATE uploads SET state = 'pending', attempt_count = 0, error_code = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(mediaIds)],
  );
}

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
