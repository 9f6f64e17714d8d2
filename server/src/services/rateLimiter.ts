import { CatalogueError } from '@jurat/domain/errors';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes, type RateLimiterMemory } from 'rate-limiter-flexible';
import type { Queryable } from '../database/pool';
import { deleteRateLimits } from '../queries/rateLimits';
import { computeSha256 } from '../sha256';

/** The limits per IP address allow for a whole office behind one. */
export const DEFAULT_RATE_LIMITS = {
  requestsPerAccount: { maxAttemptCount: 20_000, windowSeconds: 60 },
  refreshesPerIp: { maxAttemptCount: 5_000, windowSeconds: 15 * 60 },
  signUpsPerIp: { maxAttemptCount: 200, windowSeconds: 60 * 60 },
  failedLoginsPerAccountAndIp: { maxAttemptCount: 10, windowSeconds: 15 * 60 },
  failedLoginsPerIp: { maxAttemptCount: 200, windowSeconds: 15 * 60 },
  failedJoinsPerAccount: { maxAttemptCount: 10, windowSeconds: 15 * 60 },
  failedJoinsPerIp: { maxAttemptCount: 200, windowSeconds: 15 * 60 },
  failedPasswordChecksPerAccount: { maxAttemptCount: 10, windowSeconds: 15 * 60 },
  failedResetsPerAccountAndIp: { maxAttemptCount: 10, windowSeconds: 15 * 60 },
  failedResetsPerIp: { maxAttemptCount: 50, windowSeconds: 15 * 60 },
  resetCodesPerMember: { maxAttemptCount: 20, windowSeconds: 60 * 60 },
  assistantRequestsPerMember: { maxAttemptCount: 30, windowSeconds: 10 * 60 },
  reportPdfsPerMember: { maxAttemptCount: 200, windowSeconds: 15 * 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** The values that together identify who is limited, such as an e-mail and an IP address. */
type KeyParts = (string | undefined)[];

export class RateLimitError extends CatalogueError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('rate_limited');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Keeps e-mail and IP addresses out of the table. */
function hashKeyParts(keyParts: KeyParts): string[] {
  return keyParts.map(keyPart => computeSha256(keyPart ?? ''));
}

function hashKey(keyParts: KeyParts): string {
  return hashKeyParts(keyParts).join(':');
}

/** Deletes the counts, under every limit, whose key has any one of `keyParts`. */
export function clearRateLimits(database: Queryable, keyParts: KeyParts): Promise<void> {
  return deleteRateLimits(database, hashKeyParts(keyParts));
}

/** Returns the window's new total, or throws `rate_limited` if it exceeds the limit of `store`. */
export async function consumeAttempts(
  store: RateLimiterMemory | RateLimiterPostgres,
  key: string,
  attemptCount: number,
): Promise<number> {
  try {
    return (await store.consume(key, attemptCount)).consumedPoints;
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
    }
    throw error;
  }
}

/** Counts attempts in PostgreSQL, so that every instance of the server shares the limit. */
export function createRateLimiter(
  { pool, rateLimits }: { pool: Pool; rateLimits: RateLimits },
  limitName: keyof RateLimits,
) {
  const store = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // `deleteExpiredRows` does this once for all limits.
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: rateLimits[limitName].maxAttemptCount,
    duration: rateLimits[limitName].windowSeconds,
  });

  async function countAttempt(keyParts: KeyParts, weight = 1): Promise<void> {
    await consumeAttempts(store, hashKey(keyParts), weight);
  }

  /** Counts `attempt` first and refunds it on success, so that concurrent guesses all count. */
  async function limitFailures<Result>(
    keyParts: KeyParts,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await countAttempt(keyParts);
    const result = await attempt();
    await store.reward(hashKey(keyParts));
    return result;
  }

  return { countAttempt, limitFailures };
}
