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
  // CROSS JOIN fixes the join order, so that the media of other cases is never scanned.
  return database.execute<PrefetchMedia>(
    `WITH own_cases AS (
       SELECT id AS case_id, due_date FROM cases
       WHERE coalesce(assignee_id, created_by) = ?
         AND status NOT IN ('closed', 'archived') AND withdrawn_at IS NULL
     )
     SELECT id, case_id AS caseId, sha256, media_url AS mediaUrl, size_bytes AS sizeBytes,
            mime_type AS mimeType
     FROM (
       SELECT id, case_id, sha256, media_url, size_bytes, deleted_at, due_date, mime_type
       FROM own_cases CROSS JOIN documents USING (case_id)
       UNION ALL
       SELECT id, case_id, sha256, media_url, size_bytes, deleted_at, due_date, NULL
       FROM own_cases CROSS JOIN photos USING (case_id)
     )
     WHERE media_url IS NOT NULL AND deleted_at IS NULL
     ORDER BY due_date, case_id, mime_type IS NULL, id`,
    [memberId],
  );
}
