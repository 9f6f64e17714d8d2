import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppDependencies } from '../dependencies';
import { consumeAttempts, createRateLimiter, RateLimitError } from '../services/rateLimiter';
import { getCaller } from './authentication';

const REQUESTS_PER_SHARED_UPDATE = 100;

/** Counts in memory and adds to the shared count in batches, so that most requests need no query. */
export function createRequestRateLimit(dependencies: AppDependencies): RequestHandler {
  const { maxAttemptCount, windowSeconds } = dependencies.rateLimits.requestsPerAccount;
  const localStore = new RateLimiterMemory({ points: maxAttemptCount, duration: windowSeconds });
  const sharedLimiter = createRateLimiter(dependencies, 'requestsPerAccount');

  async function updateSharedCount(userId: string): Promise<void> {
    try {
      await sharedLimiter.countAttempt([userId], REQUESTS_PER_SHARED_UPDATE);
    } catch (error) {
      if (error instanceof RateLimitError) {
        // The library treats a duration of 0 as permanent.
        await localStore.block(userId, Math.max(error.retryAfterSeconds, 1));
      }
      throw error;
    }
  }

  return async (request, _response, next) => {
    const { userId } = getCaller(request);
    const requestCount = await consumeAttempts(localStore, userId, 1);
    if (requestCount % REQUESTS_PER_SHARED_UPDATE === 0) {
      await updateSharedCount(userId);
    }
    next();
  };
}
