import type { Queryable } from '../database/pool';

interface NewSession {
  id: string;
  userId: string;
  deviceName: string;
  createdAt: string;
}

/** A session as found through one of its tokens. */
export interface TokenSession {
  id: string;
  userId: string;
  lastSeenAt: string;
  revokedAt: string | null;
  tokenIssuedAt: string;
}

const SELECT_TOKEN_SESSION = `
  SELECT
    id, user_id AS "userId", last_seen_at AS "lastSeenAt", revoked_at AS "revokedAt",
    issued_at AS "tokenIssuedAt"
  FROM sessions
  JOIN session_tokens ON session_id = id`;

export async function insertSession(database: Queryable, session: NewSession): Promise<void> {
  await database.query(
    `INSERT INTO sessions (id, user_id, device_name, created_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [session.id, session.userId, session.deviceName, session.createdAt],
  );
}

export async function findSessionByAccessToken(
  database: Queryable,
  accessTokenHash: string,
): Promise<TokenSession | undefined> {
  const { rows } = await database.query<TokenSession>({
    // Every request runs this query, and a named statement is planned once per connection.
    name: 'findSessionByAccessToken',
    text: `${SELECT_TOKEN_SESSION} WHERE access_token_hash = $1`,
    values: [accessTokenHash],
  });
  return rows[0];
}

export async function lockSessionByRefreshToken(
  database: Queryable,
  refreshTokenHash: string,
): Promise<TokenSession | undefined> {
  const { rows } = await database.query<TokenSession>(
    `${SELECT_TOKEN_SESSION} WHERE refresh_token_hash = $1 FOR NO KEY UPDATE`,
    [refreshTokenHash],
  );
  return rows[0];
}

export async function updateLastSeenAt(
  database: Queryable,
  sessionId: string,
  lastSeenAt: string,
): Promise<void> {
  await database.query('UPDATE sessions SET last_seen_at = $2 WHERE id = $1', [
    sessionId,
    lastSeenAt,
  ]);
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}
