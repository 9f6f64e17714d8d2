import { CatalogueError } from '@jurat/domain/errors';
import type { ServiceDependencies } from '../dependencies';
import { deleteResetCodes } from '../queries/passwordResetCodes';
import { markSessionRevoked } from '../queries/sessions';
import { runAccountTransaction } from './accountTransaction';

/** Keeps the session and its tokens, so that the device gets `device_revoked` whenever it returns. */
export function revokeDevice(
  dependencies: ServiceDependencies,
  userId: string,
  sessionId: string,
): Promise<void> {
  const revokedAt = dependencies.getCurrentTime().toISOString();
  const entry = { action: 'account.device_revoked' } as const;
  return runAccountTransaction(dependencies, { userId, entry }, async client => {
    if (!(await markSessionRevoked(client, { id: sessionId, userId }, revokedAt))) {
      throw new CatalogueError('not_found');
    }
    // Whoever holds an admin's stolen phone may have issued codes with it.
    await deleteResetCodes(client, userId);
  });
}
