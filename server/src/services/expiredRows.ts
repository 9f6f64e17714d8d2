import type { ServiceDependencies } from '../dependencies';
import { deleteExpiredResetCodes } from '../queries/passwordResetCodes';
import { deleteExpiredRateLimits } from '../queries/rateLimits';
import { deleteAbandonedSessions } from '../queries/sessions';

/** Longer than a token's lifetime: an idle phone still holds data, so it must stay revocable. */
const IDLE_SESSION_RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

/** Never deletes `mutation_results` or `token_tombstones`: a phone can return at any time. */
export async function deleteExpiredRows({
  pool,
  getCurrentTime,
}: ServiceDependencies): Promise<void> {
  const currentTime = getCurrentTime();
  const lastSeenBefore = new Date(currentTime.getTime() - IDLE_SESSION_RETENTION_MS);
  await deleteAbandonedSessions(pool, lastSeenBefore.toISOString());
  await deleteExpiredResetCodes(pool, currentTime.toISOString());
  await deleteExpiredRateLimits(pool, currentTime.getTime());
}
