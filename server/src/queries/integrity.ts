import type { Firm } from '@jurat/domain/model/firm';
import type { MediaItem } from '@jurat/domain/model/media';
import type { Report } from '@jurat/domain/model/report';
import type { Queryable } from '../database/pool';

export interface MediaRecord extends Pick<MediaItem, 'id' | 'caseId' | 'sha256'> {
  caseReference: string;
  /** `null` for a document. */
  photoNumber: number | null;
  isUploaded: boolean;
  isDeleted: boolean;
}

export interface FinalReportRecord extends Pick<
  Report,
  'id' | 'caseId' | 'version' | 'body' | 'aiAssisted' | 'finalisedBy' | 'finalisedAt'
> {
  caseReference: string;
  /** The snapshot's hash, as the tables `reports` and `report_snapshots` each hold it. */
  storedHashes: (string | null)[];
  snapshotJson: string | null;
}

export async function listFirmNames(database: Queryable): Promise<Pick<Firm, 'id' | 'name'>[]> {
  const { rows } = await database.query<Pick<Firm, 'id' | 'name'>>(
    'SELECT id, name FROM firms ORDER BY created_at, id',
  );
  return rows;
}

export async function hasAuditHash(database: Queryable, hash: string): Promise<boolean> {
  const { rows } = await database.query('SELECT 1 FROM audit_events WHERE hash = $1', [hash]);
  return rows.length > 0;
}

/** Returns every photo and document of a firm, deleted ones included. */
export async function listMediaRecords(
  database: Queryable,
  firmId: string,
): Promise<MediaRecord[]> {
  const { rows } = await database.query<MediaRecord>(
    `SELECT
       media.id, case_id AS "caseId", reference AS "caseReference", photo_number AS "photoNumber",
       sha256, media_url IS NOT NULL AS "isUploaded", deleted_at IS NOT NULL AS "isDeleted"
     FROM (
       SELECT firm_id, id, case_id, photo_number, sha256, media_url, deleted_at FROM photos
       UNION ALL
       SELECT firm_id, id, case_id, NULL, sha256, media_url, deleted_at FROM documents
     ) AS media
     LEFT JOIN cases ON cases.id = media.case_id AND cases.firm_id = media.firm_id
     WHERE media.firm_id = $1
     ORDER BY reference, photo_number`,
    [firmId],
  );
  return rows;
}

/** Returns `limit` final reports in order of id, starting after `afterId`. */
export async function listFinalReportRecords(
  database: Queryable,
  firmId: string,
  afterId: string | undefined,
  limit: number,
): Promise<FinalReportRecord[]> {
  const { rows } = await database.query<FinalReportRecord>(
    `SELECT
       reports.id, case_id AS "caseId", reference AS "caseReference", version, body,
       ai_assisted AS "aiAssisted", finalised_by AS "finalisedBy", finalised_at AS "finalisedAt",
       ARRAY[reports.snapshot_sha256, snapshots.snapshot_sha256] AS "storedHashes",
       snapshot_json AS "snapshotJson"
     FROM reports
     LEFT JOIN cases ON cases.id = reports.case_id AND cases.firm_id = reports.firm_id
     LEFT JOIN report_snapshots AS snapshots
       ON snapshots.report_id = reports.id AND snapshots.firm_id = reports.firm_id
     WHERE reports.firm_id = $1 AND reports.status = 'final'
       AND ($2::uuid IS NULL OR reports.id > $2)
     ORDER BY reports.id
     LIMIT $3`,
    [firmId, afterId, limit],
  );
  return rows;
}
