import type { Queryable } from '../database/pool';

interface TokenPair {
  sessionId: string;
  accessTokenHash: string;
  refreshTokenHash: string;
  /** The hash of the refresh token that was exchanged for this pair; `null` at sign-in. */
  previousRefreshTokenHash: string | null;
  issuedAt: string;
}

export async function insertTokenPair(database: Queryable, pair: TokenPair): Promise<void> {
  await database.query(
    `INSERT INTO session_tokens (
       session_id, access_token_hash, refresh_token_hash, previous_refresh_token_hash, issued_at
     )
     VALUES ($1, $2, $3, $4, $5)`,
    [
      pair.sessionId,
      pair.accessTokenHash,
      pair.refreshTokenHash,
      pair.previousRefreshTokenHash,
      pair.issuedAt,
    ],
  );
}

/** Deletes the session's pairs other than that of `refreshTokenHash` and its successors. */
export async function deleteSupersededTokenPairs(
  database: Queryable,
  sessionId: string,
  refreshTokenHash: string,
): Promise<void> {
  await database.query(
    `DELETE FROM session_tokens
     WHERE session_id = $1
       AND refresh_token_hash <> $2
       AND previous_refresh_token_hash IS DISTINCT FROM $2`,
    [sessionId, refreshTokenHash],
  );
}
