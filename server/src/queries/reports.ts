import type { Report } from '@jurat/domain/model/report';
import type { Queryable } from '../database/pool';

export async function listReports(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<Report[]> {
  const { rows } = await database.query<Report>(
    `SELECT
       id, case_id AS "caseId", version, body, status, draft_state AS "draftState",
       ai_assisted AS "aiAssisted", photo_ids_by_number AS "photoIdsByNumber", revision,
       updated_by AS "updatedBy", updated_at AS "updatedAt",
       finalise_failure AS "finaliseFailure", finalised_by AS "finalisedBy",
       finalised_at AS "finalisedAt", included_media_ids AS "includedMediaIds",
       approved_labels AS "approvedLabels", snapshot_sha256 AS "snapshotSha256"
     FROM reports
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertReports(
  database: Queryable,
  firmId: string,
  reports: Report[],
): Promise<void> {
  await database.query(
    `INSERT INTO reports (
       firm_id, id, case_id, version, body, status, draft_state, ai_assisted, photo_ids_by_number,
       revision, updated_by, updated_at, finalise_failure, finalised_by, finalised_at,
       included_media_ids, approved_labels, snapshot_sha256
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, version integer, body text, status text, "draftState" text,
       "aiAssisted" boolean, "photoIdsByNumber" jsonb, revision uuid, "updatedBy" uuid,
       "updatedAt" timestamptz, "finaliseFailure" text, "finalisedBy" uuid,
       "finalisedAt" timestamptz, "includedMediaIds" uuid[], "approvedLabels" jsonb,
       "snapshotSha256" text
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       version = excluded.version, body = excluded.body, status = excluded.status,
       draft_state = excluded.draft_state, ai_assisted = excluded.ai_assisted,
       photo_ids_by_number = excluded.photo_ids_by_number, revision = excluded.revision,
       updated_by = excluded.updated_by, updated_at = excluded.updated_at,
       finalise_failure = excluded.finalise_failure, finalised_by = excluded.finalised_by,
       finalised_at = excluded.finalised_at, included_media_ids = excluded.included_media_ids,
       approved_labels = excluded.approved_labels,
       snapshot_sha256 = excluded.snapshot_sha256`,
    [firmId, JSON.stringify(reports)],
  );
}
