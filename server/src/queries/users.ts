import { getOnlyRow, type Queryable } from '../database/pool';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  createdAt: string;
}

const USER_COLUMNS = `
  id, email, password_hash AS "passwordHash", display_name AS "displayName",
  created_at AS "createdAt"`;

/** Returns `false`, and inserts nothing, if another user has the e-mail address. */
export async function insertUser(database: Queryable, user: User): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO users (id, email, password_hash, display_name, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING`,
    [user.id, user.email, user.passwordHash, user.displayName, user.createdAt],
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
