import type { Member } from '@jurat/domain/model/firm';
import { getOnlyRow, type Queryable } from '../database/pool';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
  passwordVersion: number;
  displayName: string;
  createdAt: string;
}

const USER_COLUMNS = `
  id, email, password_hash AS "passwordHash", password_version AS "passwordVersion",
  display_name AS "displayName", created_at AS "createdAt"`;

/** Returns `false`, and inserts nothing, if another user has the e-mail address. */
export async function insertUser(database: Queryable, user: User): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO users (id, email, password_hash, password_version, display_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email) DO NOTHING`,
    [
      user.id,
      user.email,
      user.passwordHash,
      user.passwordVersion,
      user.displayName,
      user.createdAt,
    ],
  );
  return rowCount === 1;
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return getOnlyRow(
    await database.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),
  );
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function updateDisplayName(
  database: Queryable,
  userId: Member['userId'],
  displayName: string,
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** Returns the user's new password version. */
export async function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string,
): Promise<number> {
  const result = await database.query<Pick<User, 'passwordVersion'>>(
    `UPDATE users SET password_hash = $2, password_version = password_version + 1
     WHERE id = $1
     RETURNING password_version AS "passwordVersion"`,
    [userId, passwordHash],
  );
  return getOnlyRow(result).passwordVersion;
}

/** Cascades to the user's sessions, tokens and reset codes. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
