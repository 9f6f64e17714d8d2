import type { DeletionRequest } from '@jurat/domain/api/account';
import type { Queryable } from '../database/pool';

export async function insertDeletionRequest(
  database: Queryable,
  request: DeletionRequest,
): Promise<void> {
  await database.query(
    `INSERT INTO deletion_requests (id, user_id, requested_at, deadline_at, state)
     VALUES ($1, $2, $3, $4, $5)`,
    [request.id, request.userId, request.requestedAt, request.deadlineAt, request.state],
  );
}

export async function findDeletionRequest(
  database: Queryable,
  userId: string,
): Promise<DeletionRequest | undefined> {
  const { rows } = await database.query<DeletionRequest>(
    `SELECT
       id, user_id AS "userId", requested_at AS "requestedAt", deadline_at AS "deadlineAt", state
     FROM deletion_requests
     WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

/** Returns the members of every firm whose open request has a deadline up to `latestDeadline`. */
export async function listMembersDueForDeletion(database: Queryable, latestDeadline: string) {
  const { rows } = await database.query<{ firmId: string; userId: string }>(
    `SELECT firm_id AS "firmId", user_id AS "userId"
     FROM deletion_requests
     JOIN members USING (user_id)
     WHERE state = 'open' AND deadline_at <= $1
     ORDER BY deadline_at`,
    [latestDeadline],
  );
  return rows;
}

export async function markDeletionRequestDone(database: Queryable, userId: string): Promise<void> {
  await database.query("UPDATE deletion_requests SET state = 'done' WHERE user_id = $1", [userId]);
}
