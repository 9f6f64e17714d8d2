import type { Report } from '@jurat/domain/model/report';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';

type StoredReport = StoredRow<
  Report,
  'aiAssisted',
  'photoIdsByNumber' | 'includedMediaIds' | 'approvedLabels'
>;

export async function listReports(database: SqlExecutor, caseIds: string[]): Promise<Report[]> {
  const rows = await database.execute<StoredReport>(
    `SELECT id, case_id AS caseId, version, body, status, draft_state AS draftState,
            ai_assisted AS aiAssisted, photo_ids_by_number AS photoIdsByNumber, revision,
            updated_by AS updatedBy, updated_at AS updatedAt,
            finalise_failure AS finaliseFailure, finalised_by AS finalisedBy,
            finalised_at AS finalisedAt, included_media_ids AS includedMediaIds,
            approved_labels AS approvedLabels, snapshot_sha256 AS snapshotSha256
     FROM reports
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY version, updated_at, id`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({
    ...row,
    aiAssisted: row.aiAssisted === 1,
    photoIdsByNumber: JSON.parse(row.photoIdsByNumber),
    includedMediaIds: JSON.parse(row.includedMediaIds),
    approvedLabels: JSON.parse(row.approvedLabels),
  }));
}

export async function upsertReports(database: SqlExecutor, reports: Report[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO reports (
       id, case_id, version, body, status, draft_state, ai_assisted, photo_ids_by_number,
       revision, updated_by, updated_at, finalise_failure, finalised_by, finalised_at,
       included_media_ids, approved_labels, snapshot_sha256
     )`,
    reports.map(row => [
      row.id,
      row.caseId,
      row.version,
      row.body,
      row.status,
      row.draftState,
      Number(row.aiAssisted),
      JSON.stringify(row.photoIdsByNumber),
      row.revision,
      row.updatedBy,
      row.updatedAt,
      row.finaliseFailure,
      row.finalisedBy,
      row.finalisedAt,
      JSON.stringify(row.includedMediaIds),
      JSON.stringify(row.approvedLabels),
      row.snapshotSha256,
    ]),
  );
}
