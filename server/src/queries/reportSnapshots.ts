import type { StoredSnapshot } from '@jurat/domain/sync/pushState';
import { getOnlyRow, type Queryable } from '../database/pool';

export async function getReportSnapshotJson(
  database: Queryable,
  firmId: string,
  reportId: string,
): Promise<string> {
  const result = await database.query<Pick<StoredSnapshot, 'snapshotJson'>>(
    `SELECT snapshot_json AS "snapshotJson"
     FROM report_snapshots
     WHERE firm_id = $1 AND report_id = $2`,
    [firmId, reportId],
  );
  return getOnlyRow(result).snapshotJson;
}

export async function insertReportSnapshots(
  database: Queryable,
  firmId: string,
  snapshots: StoredSnapshot[],
): Promise<void> {
  await database.query(
    `INSERT INTO report_snapshots (firm_id, report_id, snapshot_json, snapshot_sha256)
     SELECT $1, * FROM json_to_recordset($2) AS input (
       "reportId" uuid, "snapshotJson" text, "snapshotSha256" text
     )`,
    [firmId, JSON.stringify(snapshots)],
  );
}
