import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppDependencies } from '../dependencies';
import { consumeAttempt } from '../services/rateLimiter';
import { getCaller } from './authentication';

/** Counts in this instance's memory, so that the limit adds no query to a request. */
export function createRequestRateLimit({ rateLimits }: AppDependencies): RequestHandler {
  const { maxAttemptCount, windowSeconds } = rateLimits.requestsPerAccount;
  const store = new RateLimiterMemory({ points: maxAttemptCount, duration: windowSeconds });
  return async (request, _response, next) => {
    await consumeAttempt(store, getCaller(request).userId);
    next();
  };
}
