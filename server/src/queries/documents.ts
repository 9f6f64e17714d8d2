import type { CaseDocument } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';

export async function listDocuments(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<CaseDocument[]> {
  const { rows } = await database.query<CaseDocument>(
    `SELECT
       id, case_id AS "caseId", label, mime_type AS "mimeType", size_bytes AS "sizeBytes", sha256,
       media_url AS "mediaUrl", author_id AS "authorId", created_at AS "createdAt",
       deleted_at AS "deletedAt"
     FROM documents
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertDocuments(
  database: Queryable,
  firmId: string,
  documents: CaseDocument[],
): Promise<void> {
  await database.query(
    `INSERT INTO documents (
       firm_id, id, case_id, label, mime_type, size_bytes, sha256, media_url, author_id,
       created_at, deleted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, label text, "mimeType" text, "sizeBytes" integer, sha256 text,
       "mediaUrl" text, "authorId" uuid, "createdAt" timestamptz, "deletedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       mime_type = excluded.mime_type, media_url = excluded.media_url,
       deleted_at = excluded.deleted_at`,
    [firmId, JSON.stringify(documents)],
  );
}
