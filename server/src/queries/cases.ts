import type { Case } from '@jurat/domain/model/case';
import type { Queryable } from '../database/pool';

export async function listCases(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<Case[]> {
  const { rows } = await database.query<Case>(
    `SELECT
       id, firm_id AS "firmId", reference, title, client_name AS "clientName", address, type,
       description, due_date AS "dueDate", planned_visit_at AS "plannedVisitAt",
       assignee_id AS "assigneeId", assigned_at AS "assignedAt", assigned_by AS "assignedBy",
       status, review_comment AS "reviewComment", review_comment_by AS "reviewCommentBy",
       photo_count AS "photoCount", doc_count AS "docCount", has_conflict AS "hasConflict",
       created_by AS "createdBy", creation_date AS "creationDate", created_at AS "createdAt",
       updated_at AS "updatedAt", closed_at AS "closedAt", archived_at AS "archivedAt",
       withdrawn_at AS "withdrawnAt", withdrawal_reason AS "withdrawalReason",
       former_details AS "formerDetails"
     FROM cases
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertCases(
  database: Queryable,
  firmId: string,
  cases: Case[],
): Promise<void> {
  await database.query(
    `INSERT INTO cases (
       firm_id, id, reference, title, client_name, address, type, description, due_date,
       planned_visit_at, assignee_id, assigned_at, assigned_by, status, review_comment,
       review_comment_by, photo_count, doc_count, has_conflict, created_by, creation_date,
       created_at, updated_at, closed_at, archived_at, withdrawn_at, withdrawal_reason,
       former_details
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, reference text, title text, "clientName" text, address text, type text,
       description text, "dueDate" date, "plannedVisitAt" timestamptz, "assigneeId" uuid,
       "assignedAt" timestamptz, "assignedBy" uuid, status text, "reviewComment" text,
       "reviewCommentBy" uuid, "photoCount" integer, "docCount" integer, "hasConflict" boolean,
       "createdBy" uuid, "creationDate" date, "createdAt" timestamptz, "updatedAt" timestamptz,
       "closedAt" timestamptz, "archivedAt" timestamptz, "withdrawnAt" timestamptz,
       "withdrawalReason" text, "formerDetails" jsonb
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       title = excluded.title, client_name = excluded.client_name, address = excluded.address,
       type = excluded.type, description = excluded.description, due_date = excluded.due_date,
       planned_visit_at = excluded.planned_visit_at, assignee_id = excluded.assignee_id,
       assigned_at = excluded.assigned_at, assigned_by = excluded.assigned_by,
       status = excluded.status, review_comment = excluded.review_comment,
       review_comment_by = excluded.review_comment_by, photo_count = excluded.photo_count,
       doc_count = excluded.doc_count, has_conflict = excluded.has_conflict,
       updated_at = excluded.updated_at, closed_at = excluded.closed_at,
       archived_at = excluded.archived_at, withdrawn_at = excluded.withdrawn_at,
       withdrawal_reason = excluded.withdrawal_reason, former_details = excluded.former_details`,
    [firmId, JSON.stringify(cases)],
  );
}

type CaseAccessFields = Pick<Case, 'id' | 'assigneeId' | 'createdBy'>;

/** Returns, for every case of the firm, the fields that decide who can see it. */
export async function listCaseAccessFields(
  database: Queryable,
  firmId: string,
): Promise<CaseAccessFields[]> {
  const { rows } = await database.query<CaseAccessFields>(
    `SELECT id, assignee_id AS "assigneeId", created_by AS "createdBy"
     FROM cases
     WHERE firm_id = $1`,
    [firmId],
  );
  return rows;
}
