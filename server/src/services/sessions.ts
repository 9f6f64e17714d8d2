import type { Tokens } from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Queryable } from '../database/pool';
import { runTransaction } from '../database/transaction';
import type { ServiceDependencies } from '../dependencies';
import { findMemberSyncState, type MemberSyncState } from '../queries/members';
import {
  deleteSession,
  findSessionByAccessToken,
  insertSession,
  lockSessionByRefreshToken,
  updateLastSeenAt,
  type TokenSession,
} from '../queries/sessions';
import { deleteSupersededTokenPairs, insertTokenPair } from '../queries/sessionTokens';
import { hasTokenTombstone } from '../queries/tokenTombstones';
import type { User } from '../queries/users';
import { computeSha256 } from '../sha256';
import { isActivityTimestampStale } from './activityTimestamp';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const TOKEN_BYTE_COUNT = 32;

/** The sender of an authenticated request. */
export interface Caller {
  sessionId: string;
  userId: string;
  /** `undefined` until the user creates or joins a firm. */
  syncState: MemberSyncState | undefined;
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

async function issueTokens(
  database: Queryable,
  origin: { sessionId: string; previousRefreshTokenHash: string | null; issuedAt: string },
): Promise<Tokens> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await insertTokenPair(database, {
    ...origin,
    accessTokenHash: computeSha256(accessToken),
    refreshTokenHash: computeSha256(refreshToken),
  });
  return { accessToken, refreshToken };
}

async function createUnknownTokenError(database: Queryable, tokenHash: string): Promise<Error> {
  const isAccountDeleted = await hasTokenTombstone(database, tokenHash);
  return new CatalogueError(isAccountDeleted ? 'account_deleted' : 'unauthenticated');
}

/** Expiry is checked last: a phone must learn that its access ended, however old its token is. */
async function verifySession(
  database: Queryable,
  session: TokenSession,
  tokenLifetimeMs: number,
  currentTime: Date,
): Promise<Caller> {
  if (session.revokedAt !== null) {
    throw new CatalogueError('device_revoked');
  }
  const syncState = await findMemberSyncState(database, session.userId);
  rejectDeactivatedMember(syncState);
  const tokenAgeMs = currentTime.getTime() - Date.parse(session.tokenIssuedAt);
  if (session.hasPasswordChanged || tokenAgeMs >= tokenLifetimeMs) {
    throw new CatalogueError('unauthenticated');
  }
  if (isActivityTimestampStale(session.lastSeenAt, currentTime)) {
    await updateLastSeenAt(database, session.id, currentTime.toISOString());
  }
  return { sessionId: session.id, userId: session.userId, syncState };
}

function rejectDeactivatedMember(syncState: MemberSyncState | undefined): void {
  if (syncState && !syncState.member.active) {
    throw new CatalogueError('member_deactivated');
  }
}

/** `passwordVersion` is the one that was verified, so a concurrent change ends this session too. */
export function startSession(
  { pool, getCurrentTime }: ServiceDependencies,
  { id: userId, passwordVersion }: Pick<User, 'id' | 'passwordVersion'>,
  deviceName = '',
): Promise<Tokens> {
  return runTransaction(pool, async client => {
    rejectDeactivatedMember(await findMemberSyncState(client, userId));
    const sessionId = randomUUID();
    const issuedAt = getCurrentTime().toISOString();
    await insertSession(client, {
      id: sessionId,
      userId,
      deviceName,
      passwordVersion,
      createdAt: issuedAt,
    });
    return issueTokens(client, { sessionId, previousRefreshTokenHash: null, issuedAt });
  });
}

export async function authenticateAccessToken(
  { pool, getCurrentTime }: ServiceDependencies,
  accessToken: string,
): Promise<Caller> {
  const accessTokenHash = computeSha256(accessToken);
  const session = await findSessionByAccessToken(pool, accessTokenHash);
  if (!session) {
    throw await createUnknownTokenError(pool, accessTokenHash);
  }
  return verifySession(pool, session, ACCESS_TOKEN_LIFETIME_MS, getCurrentTime());
}

/** `refreshToken` stays valid until a successor is used, because this response can be lost. */
export function refreshSession(
  { pool, getCurrentTime }: ServiceDependencies,
  refreshToken: string,
): Promise<Tokens> {
  const refreshTokenHash = computeSha256(refreshToken);
  return runTransaction(pool, async client => {
    const currentTime = getCurrentTime();
    const session = await lockSessionByRefreshToken(client, refreshTokenHash);
    if (!session) {
      throw await createUnknownTokenError(client, refreshTokenHash);
    }
    const { sessionId } = await verifySession(
      client,
      session,
      REFRESH_TOKEN_LIFETIME_MS,
      currentTime,
    );
    await deleteSupersededTokenPairs(client, sessionId, refreshTokenHash);
    return issueTokens(client, {
      sessionId,
      previousRefreshTokenHash: refreshTokenHash,
      issuedAt: currentTime.toISOString(),
    });
  });
}

/** Accepts an expired or unknown `accessToken`, so that signing out needs no refresh or retry. */
export async function endSession(
  { pool }: ServiceDependencies,
  accessToken: string,
): Promise<void> {
  const session = await findSessionByAccessToken(pool, computeSha256(accessToken));
  if (session) {
    await deleteSession(pool, session.id);
  }
}
