import type { PullResponse } from '@jurat/domain/api/sync';
import { canManageCases } from '@jurat/domain/cases/permissions';
import type { Member } from '@jurat/domain/model/firm';
import type { Queryable } from '../database/pool';

export interface RowKey {
  tableName: keyof PullResponse['changes'] | 'caseRemovals';
  /** For a removal, the id of its case. */
  rowId: string;
}

interface CaseRowKey extends RowKey {
  caseId: string;
}

export interface RowChange extends RowKey {
  changeSeq: number;
  byteCount: number;
}

interface NewRowChange {
  tableName: string;
  rowId: string;
  caseId: string;
  changeSeq: number;
  byteCount: number;
}

export async function upsertRowChanges(
  database: Queryable,
  firmId: string,
  changes: NewRowChange[],
): Promise<void> {
  await database.query(
    `INSERT INTO row_changes (firm_id, row_id, table_name, case_id, change_seq, byte_count)
     SELECT $1, * FROM json_to_recordset($2) AS input (
       "rowId" uuid, "tableName" text, "caseId" uuid, "changeSeq" bigint, "byteCount" integer
     )
     ON CONFLICT (row_id, firm_id) DO UPDATE SET
       change_seq = excluded.change_seq, byte_count = excluded.byte_count`,
    [firmId, JSON.stringify(changes)],
  );
}

/**
 * Returns the keys of every row of `caseIds`, and of the rows among `rowIds`. The subqueries hide
 * the number of ids: without statistics, the planner would scan the whole firm to find 500.
 */
export async function listRowKeys(
  database: Queryable,
  firmId: string,
  { caseIds, rowIds }: { caseIds: string[]; rowIds: string[] },
): Promise<CaseRowKey[]> {
  const { rows } = await database.query<CaseRowKey>(
    `SELECT table_name AS "tableName", row_id AS "rowId", case_id AS "caseId"
     FROM row_changes
     WHERE firm_id = $1
       AND (case_id = ANY(ARRAY(SELECT unnest($2::uuid[])))
            OR row_id = ANY(ARRAY(SELECT unnest($3::uuid[]))))`,
    [firmId, caseIds, rowIds],
  );
  return rows;
}

/**
 * Returns the first `limit` changes after `afterChangeSeq` that `member` may see, in order.
 * `own_cases` is `canViewCase` for an officer, in SQL.
 */
export async function listVisibleChanges(
  database: Queryable,
  member: Member,
  afterChangeSeq: number,
  limit: number,
): Promise<RowChange[]> {
  const { rows } = await database.query<RowChange>(
    `WITH own_cases AS (
       SELECT id FROM cases WHERE firm_id = $1 AND (assignee_id = $2 OR created_by = $2)
     ),
     changes ("tableName", "rowId", "changeSeq", "byteCount") AS (
       (SELECT table_name, row_id, change_seq, byte_count
        FROM row_changes
        WHERE firm_id = $1 AND change_seq > $4 AND ($3 OR case_id IN (SELECT id FROM own_cases))
        ORDER BY change_seq
        LIMIT $5)
       UNION ALL
       SELECT 'caseRemovals', case_id, change_seq, octet_length(to_json(case_id)::text)
       FROM case_removals
       WHERE firm_id = $1 AND member_id = $2 AND change_seq > $4
         AND NOT ($3 OR case_id IN (SELECT id FROM own_cases))
       UNION ALL
       SELECT 'members', id, change_seq, octet_length(to_json(members)::text)
       FROM members
       WHERE firm_id = $1 AND change_seq > $4
       UNION ALL
       SELECT 'firms', id, change_seq, octet_length(to_json(firms)::text)
       FROM firms
       WHERE id = $1 AND change_seq > $4
     )
     SELECT * FROM changes ORDER BY "changeSeq" LIMIT $5`,
    [member.firmId, member.id, canManageCases(member.role), afterChangeSeq, limit],
  );
  return rows;
}
