import type { CaseDocument } from '@jurat/domain/model/media';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';

export async function listDocuments(
  database: SqlExecutor,
  caseIds: string[],
): Promise<CaseDocument[]> {
  return database.execute<CaseDocument>(
    `SELECT id, case_id AS caseId, label, mime_type AS mimeType, size_bytes AS sizeBytes, sha256,
            media_url AS mediaUrl, author_id AS authorId, created_at AS createdAt,
            deleted_at AS deletedAt
     FROM documents
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, id`,
    [JSON.stringify(caseIds)],
  );
}

export async function upsertDocuments(
  database: SqlExecutor,
  documents: CaseDocument[],
): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO documents (
       id, case_id, label, mime_type, size_bytes, sha256, media_url, author_id, created_at,
       deleted_at
     )`,
    documents.map(row => [
      row.id,
      row.caseId,
      row.label,
      row.mimeType,
      row.sizeBytes,
      row.sha256,
      row.mediaUrl,
      row.authorId,
      row.createdAt,
      row.deletedAt,
    ]),
  );
}
