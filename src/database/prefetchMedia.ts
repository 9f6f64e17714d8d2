import type { DocumentMimeType, MediaItem } from '@jurat/domain/model/media';
import type { SqlExecutor } from '../platform/sqlite';

export interface PrefetchMedia extends Pick<
  MediaItem,
  'id' | 'caseId' | 'sha256' | 'mediaUrl' | 'sizeBytes'
> {
  /** `null` for a photo. */
  mimeType: DocumentMimeType | null;
}

/**
 * Returns the uploaded media of the member's open cases, earliest due date first. A case is the
 * member's if it is assigned to them, or if they created it and nobody is assigned.
 */
export function listPrefetchMedia(
  database: SqlExecutor,
  memberId: string,
): Promise<PrefetchMedia[]> {
  return database.execute<PrefetchMedia>(
    `SELECT media.id, case_id AS caseId, sha256, media_url AS mediaUrl, size_bytes AS sizeBytes,
            mime_type AS mimeType
     FROM cases
     CROSS JOIN (
       SELECT id, case_id, sha256, media_url, size_bytes, deleted_at, mime_type FROM documents
       UNION ALL
       SELECT id, case_id, sha256, media_url, size_bytes, deleted_at, CAST(NULL AS TEXT) FROM photos
     ) AS media ON media.case_id = cases.id
     WHERE coalesce(assignee_id, created_by) = ?
       AND status NOT IN ('closed', 'archived') AND withdrawn_at IS NULL
       AND media_url IS NOT NULL AND deleted_at IS NULL
     ORDER BY due_date, case_id, mime_type IS NULL, media.id`,
    [memberId],
  );
}
