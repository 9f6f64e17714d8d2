import type { Member } from '@jurat/domain/model/firm';
import type { CaseRemoval } from '@jurat/domain/sync/pushState';
import type { Queryable } from '../database/pool';

interface StoredCaseRemoval extends CaseRemoval {
  removedAt: string;
  changeSeq: number;
}

export async function upsertCaseRemovals(
  database: Queryable,
  firmId: string,
  removals: StoredCaseRemoval[],
): Promise<void> {
  await database.query(
    `INSERT INTO case_removals (firm_id, member_id, case_id, removed_at, change_seq)
     SELECT $1, * FROM json_to_recordset($2) AS input (
       "memberId" uuid, "caseId" uuid, "removedAt" timestamptz, "changeSeq" bigint
     )
     ON CONFLICT (firm_id, member_id, case_id) DO UPDATE SET
       removed_at = excluded.removed_at, change_seq = excluded.change_seq`,
    [firmId, JSON.stringify(removals)],
  );
}

/** Returns when `member` last lost access to each of `caseIds`, omitting those they never lost. */
export async function getRemovedAtByCaseId(
  database: Queryable,
  member: Member,
  caseIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.query<{ caseId: string; removedAt: string }>(
    `SELECT case_id AS "caseId", removed_at AS "removedAt"
     FROM case_removals
     WHERE firm_id = $1 AND member_id = $2 AND case_id = ANY($3)`,
    [member.firmId, member.id, caseIds],
  );
  return new Map(rows.map(row => [row.caseId, row.removedAt]));
}
