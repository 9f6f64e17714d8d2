import type { Queryable } from '../database/pool';

/** Copies the hashes of the user's tokens, with nothing that links them to the user. */
export async function insertTokenTombstones(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `INSERT INTO token_tombstones (token_hash)
     SELECT unnest(ARRAY[access_token_hash, refresh_token_hash])
     FROM session_tokens
     JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1`,
    [userId],
  );
}

export async function hasTokenTombstone(database: Queryable, tokenHash: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT 1 FROM token_tombstones WHERE token_hash = $1',
    [tokenHash],
  );
  return rowCount === 1;
}
