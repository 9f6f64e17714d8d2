import type { MemberStatus } from '@jurat/domain/api/account';
import type { Member } from '@jurat/domain/model/firm';
import type { Queryable } from '../database/pool';

interface SyncColumns {
  lastChangeSeq: number;
  scopeEpoch: number;
  restoreEpoch: string;
  lastSyncedAt: string | null;
}

/** A member, with what a pull compares their cursor to. */
export interface MemberSyncState extends SyncColumns {
  member: Member;
}

const MEMBER_COLUMNS = `
  members.id, firm_id AS "firmId", user_id AS "userId", display_name AS "displayName", role,
  active, deleted_at AS "deletedAt"`;

export async function listMembers(database: Queryable, firmId: string): Promise<Member[]> {
  const { rows } = await database.query<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE firm_id = $1 ORDER BY change_seq`,
    [firmId],
  );
  return rows;
}

/** Omits deleted members. */
export async function listMemberStatuses(
  database: Queryable,
  firmId: string,
): Promise<MemberStatus[]> {
  const { rows } = await database.query<MemberStatus>(
    `SELECT members.id, email, last_synced_at AS "lastSyncedAt", deadline_at AS "deletionDeadlineAt"
     FROM members
     JOIN users ON users.id = members.user_id
     LEFT JOIN deletion_requests USING (user_id)
     WHERE firm_id = $1
     ORDER BY deadline_at, users.created_at`,
    [firmId],
  );
  return rows;
}

/** Whether the firm has an active admin who has not requested deletion. */
export async function hasRemainingAdmin(database: Queryable, firmId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT 1 FROM members
     LEFT JOIN deletion_requests USING (user_id)
     WHERE firm_id = $1 AND role = 'admin' AND active AND deletion_requests.id IS NULL
     LIMIT 1`,
    [firmId],
  );
  return rowCount === 1;
}

export async function findMemberSyncState(
  database: Queryable,
  userId: Member['userId'],
): Promise<MemberSyncState | undefined> {
  const { rows } = await database.query<Member & SyncColumns>({
    name: 'findMemberSyncState',
    text: `
      SELECT
        ${MEMBER_COLUMNS}, last_change_seq AS "lastChangeSeq", scope_epoch AS "scopeEpoch",
        restore_epoch AS "restoreEpoch", last_synced_at AS "lastSyncedAt"
      FROM members
      JOIN firms ON firms.id = firm_id
      WHERE user_id = $1`,
    values: [userId],
  });
  if (!rows[0]) {
    return undefined;
  }
  const { lastChangeSeq, scopeEpoch, restoreEpoch, lastSyncedAt, ...member } = rows[0];
  return { member, lastChangeSeq, scopeEpoch, restoreEpoch, lastSyncedAt };
}

/** Returns `false`, and inserts nothing, if the user already belongs to a firm. */
export async function insertMember(
  database: Queryable,
  member: Member,
  changeSeq: number,
): Promise<boolean> {
  const { firmId, id, userId, displayName, role, active } = member;
  const { rowCount } = await database.query(
    `INSERT INTO members (firm_id, id, user_id, display_name, role, active, change_seq)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO NOTHING`,
    [firmId, id, userId, displayName, role, active, changeSeq],
  );
  return rowCount === 1;
}

export async function updateMember(
  database: Queryable,
  member: Member,
  changeSeq: number,
): Promise<void> {
  const { firmId, id, userId, displayName, role, active, deletedAt } = member;
  await database.query(
    `UPDATE members
     SET user_id = $3, display_name = $4, role = $5, active = $6, deleted_at = $7, change_seq = $8
     WHERE firm_id = $1 AND id = $2`,
    [firmId, id, userId, displayName, role, active, deletedAt, changeSeq],
  );
}

export async function incrementScopeEpoch(database: Queryable, member: Member): Promise<void> {
  await database.query(
    'UPDATE members SET scope_epoch = scope_epoch + 1 WHERE firm_id = $1 AND id = $2',
    [member.firmId, member.id],
  );
}

export async function updateLastSyncedAt(
  database: Queryable,
  member: Member,
  lastSyncedAt: string | null,
): Promise<void> {
  await database.query('UPDATE members SET last_synced_at = $3 WHERE firm_id = $1 AND id = $2', [
    member.firmId,
    member.id,
    lastSyncedAt,
  ]);
}
