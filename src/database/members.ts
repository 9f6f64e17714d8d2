import type { Member } from '@jurat/domain/model/firm';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';

type StoredMember = StoredRow<Member, 'active'>;

export async function listMembers(database: SqlExecutor): Promise<Member[]> {
  const rows =
    await database.execute<StoredMember>(`SELECT id, firm_id AS firmId, user_id AS userId, display_name AS displayName, role, active,
            deleted_at AS deletedAt
     FROM members
     ORDER BY display_name COLLATE NOCASE`);
  return rows.map(row => ({ ...row, active: row.active === 1 }));
}

export async function upsertMembers(database: SqlExecutor, members: Member[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO members (
       id, firm_id, user_id, display_name, role, active, deleted_at
     )`,
    members.map(row => [
      row.id,
      row.firmId,
      row.userId,
      row.displayName,
      row.role,
      Number(row.active),
      row.deletedAt,
    ]),
  );
}
