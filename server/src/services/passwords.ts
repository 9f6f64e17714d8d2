import { CatalogueError } from '@jurat/domain/errors';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { ServiceDependencies } from '../dependencies';
import { deleteResetCodes } from '../queries/passwordResetCodes';
import { updateSessionPasswordVersion } from '../queries/sessions';
import { getUser, updatePasswordHash } from '../queries/users';
import { runAccountTransaction } from './accountTransaction';
import type { Caller } from './sessions';

/** Throws `incorrect_password`, which is not a 401: the caller's session is still valid. */
export async function confirmPassword(
  { pool }: ServiceDependencies,
  userId: string,
  password: string,
): Promise<void> {
  const { passwordHash } = await getUser(pool, userId);
  if (!(await verifyPassword(passwordHash, password))) {
    throw new CatalogueError('incorrect_password');
  }
}

/** Every session of the user other than the caller's must then sign in again. */
export async function changePassword(
  dependencies: ServiceDependencies,
  { userId, sessionId }: Caller,
  newPassword: string,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  const entry = { action: 'account.password_changed' } as const;
  await runAccountTransaction(dependencies, { userId, entry }, async client => {
    const passwordVersion = await updatePasswordHash(client, userId, passwordHash);
    await updateSessionPasswordVersion(client, sessionId, passwordVersion);
    await deleteResetCodes(client, userId);
  });
}
