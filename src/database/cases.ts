import type { Case } from '@jurat/domain/model/case';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';
import { normaliseSearchText } from './searchText';

type StoredCase = StoredRow<Case, 'hasConflict', 'formerDetails'>;

export async function listCases(database: SqlExecutor, caseIds: string[]): Promise<Case[]> {
  const rows = await database.execute<StoredCase>(
    `SELECT id, firm_id AS firmId, reference, title, client_name AS clientName, address, type,
            description, due_date AS dueDate, planned_visit_at AS plannedVisitAt,
            assignee_id AS assigneeId, assigned_at AS assignedAt, assigned_by AS assignedBy,
            status, review_comment AS reviewComment, review_comment_by AS reviewCommentBy,
            photo_count AS photoCount, doc_count AS docCount, has_conflict AS hasConflict,
            created_by AS createdBy, creation_date AS creationDate, created_at AS createdAt,
            updated_at AS updatedAt, closed_at AS closedAt, archived_at AS archivedAt,
            withdrawn_at AS withdrawnAt, withdrawal_reason AS withdrawalReason,
            former_details AS formerDetails
     FROM cases
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({
    ...row,
    hasConflict: row.hasConflict === 1,
    formerDetails: JSON.parse(row.formerDetails),
  }));
}

/** Returns up to `limit` distinct client names, starting with that of the newest case. */
export async function listRecentClientNames(
  database: SqlExecutor,
  limit: number,
): Promise<string[]> {
  const rows = await database.execute<{ clientName: string }>(
    `SELECT client_name AS clientName
     FROM cases
     GROUP BY client_name
     ORDER BY max(created_at) DESC
     LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.clientName);
}

export async function upsertCases(database: SqlExecutor, cases: Case[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO cases (
       id, firm_id, reference, title, client_name, address, type, description, due_date,
       planned_visit_at, assignee_id, assigned_at, assigned_by, status, review_comment,
       review_comment_by, photo_count, doc_count, has_conflict, created_by, creation_date,
       created_at, updated_at, closed_at, archived_at, withdrawn_at, withdrawal_reason,
       former_details, search_text
     )`,
    cases.map(row => [
      row.id,
      row.firmId,
      row.reference,
      row.title,
      row.clientName,
      row.address,
      row.type,
      row.description,
      row.dueDate,
      row.plannedVisitAt,
      row.assigneeId,
      row.assignedAt,
      row.assignedBy,
      row.status,
      row.reviewComment,
      row.reviewCommentBy,
      row.photoCount,
      row.docCount,
      Number(row.hasConflict),
      row.createdBy,
      row.creationDate,
      row.createdAt,
      row.updatedAt,
      row.closedAt,
      row.archivedAt,
      row.withdrawnAt,
      row.withdrawalReason,
      JSON.stringify(row.formerDetails),
      normaliseSearchText(row.reference, row.title, row.clientName, row.address),
    ]),
  );
}
