import type { SignedInDevice } from '@jurat/domain/api/account';
import type { Queryable } from '../database/pool';

interface NewSession {
  id: string;
  userId: string;
  deviceName: string;
  passwordVersion: number;
  createdAt: string;
}

/** A session as found through one of its tokens. */
export interface TokenSession {
  id: string;
  userId: string;
  lastSeenAt: string;
  revokedAt: string | null;
  hasPasswordChanged: boolean;
  tokenIssuedAt: string;
}

const SELECT_TOKEN_SESSION = `
  SELECT
    sessions.id, user_id AS "userId", last_seen_at AS "lastSeenAt", revoked_at AS "revokedAt",
    sessions.password_version <> users.password_version AS "hasPasswordChanged",
    issued_at AS "tokenIssuedAt"
  FROM sessions
  JOIN users ON users.id = user_id
  JOIN session_tokens ON session_id = sessions.id`;

export async function insertSession(database: Queryable, session: NewSession): Promise<void> {
  await database.query(
    `INSERT INTO sessions (id, user_id, device_name, password_version, created_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $5, $5)`,
    [session.id, session.userId, session.deviceName, session.passwordVersion, session.createdAt],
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
    `${SELECT_TOKEN_SESSION}
     WHERE refresh_token_hash = $1
     FOR NO KEY UPDATE OF sessions, session_tokens`,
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

export async function updateSessionPasswordVersion(
  database: Queryable,
  sessionId: string,
  passwordVersion: number,
): Promise<void> {
  await database.query('UPDATE sessions SET password_version = $2 WHERE id = $1', [
    sessionId,
    passwordVersion,
  ]);
}

/** Returns the user's sessions that are not revoked, starting with `currentSessionId`. */
export async function listSignedInDevices(
  database: Queryable,
  userId: string,
  currentSessionId: string,
): Promise<SignedInDevice[]> {
  const { rows } = await database.query<SignedInDevice>(
    `SELECT
       sessions.id, device_name AS "deviceName", sessions.created_at AS "signedInAt",
       last_seen_at AS "lastSeenAt", sessions.id = $2 AS "isCurrent",
       sessions.password_version <> users.password_version AS "isSignInRequired"
     FROM sessions
     JOIN users ON users.id = user_id
     WHERE user_id = $1 AND revoked_at IS NULL
     ORDER BY "isCurrent" DESC, last_seen_at DESC`,
    [userId, currentSessionId],
  );
  return rows;
}

/** Returns `false` if the user has no such session, or it is already revoked. */
export async function markSessionRevoked(
  database: Queryable,
  session: { id: string; userId: string },
  revokedAt: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE sessions SET revoked_at = $3 WHERE id = $1 AND user_id = $2 AND revoked_at IS NULL',
    [session.id, session.userId, revokedAt],
  );
  return rowCount === 1;
}

/** Keeps revoked sessions and those of deactivated members, which tell a phone to delete its data. */
export async function deleteAbandonedSessions(
  database: Queryable,
  lastSeenBefore: string,
): Promise<void> {
  await database.query(
    `DELETE FROM sessions
     WHERE last_seen_at < $1
       AND revoked_at IS NULL
       AND NOT EXISTS (SELECT FROM members WHERE members.user_id = sessions.user_id AND NOT active)`,
    [lastSeenBefore],
  );
}
