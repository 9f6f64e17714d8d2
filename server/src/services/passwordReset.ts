import {
  RESET_CODE_LENGTH,
  type IssuedResetCode,
  type ResetPasswordRequest,
  type Tokens,
} from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { hash as hashPassword } from '@node-rs/argon2';
import type { Queryable } from '../database/pool';
import type { ServiceDependencies } from '../dependencies';
import { findMemberSyncState } from '../queries/members';
import { consumeResetCode, deleteResetCodes, upsertResetCode } from '../queries/passwordResetCodes';
import { findUserByEmail, getUser, updatePasswordHash, type User } from '../queries/users';
import { computeSha256 } from '../sha256';
import { runAccountTransaction } from './accountTransaction';
import { appendAuditEntry } from './auditChain';
import { requireAdmin } from './authorization';
import { runFirmTransaction, runMemberTransaction } from './firmTransaction';
import { getExistingMember } from './members';
import { generateRandomCode } from './randomCode';
import { startSession } from './sessions';

const RESET_CODE_LIFETIME_MS = 60 * 60 * 1000;

async function createResetCode(
  database: Queryable,
  user: User,
  issuerUserId: string | null,
  currentTime: Date,
): Promise<IssuedResetCode> {
  const resetCode = generateRandomCode(RESET_CODE_LENGTH);
  const codeHash = computeSha256(resetCode);
  const expiresAt = new Date(currentTime.getTime() + RESET_CODE_LIFETIME_MS).toISOString();
  await upsertResetCode(database, { userId: user.id, codeHash, issuerUserId, expiresAt });
  return { email: user.email, resetCode, expiresAt };
}

export function issueResetCodeAsAdmin(
  dependencies: ServiceDependencies,
  requester: Member,
  memberId: string,
): Promise<IssuedResetCode> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { client, actor, members } = transaction;
    requireAdmin(actor);
    const member = getExistingMember(members, memberId);
    // A code for oneself would replace the password without knowing the current one.
    if (member.id === actor.id) {
      throw new CatalogueError('role_forbidden');
    }
    if (!member.active) {
      throw new CatalogueError('member_inactive');
    }
    await appendAuditEntry(transaction, actor.id, {
      action: 'account.reset_code_issued',
      memberId,
    });
    const user = await getUser(client, member.userId);
    return createResetCode(client, user, actor.userId, dependencies.getCurrentTime());
  });
}

export async function issueResetCodeAsOperator(
  dependencies: ServiceDependencies,
  email: string,
): Promise<IssuedResetCode> {
  const { pool, getCurrentTime } = dependencies;
  const user = await findUserByEmail(pool, email);
  if (!user) {
    throw new CatalogueError('not_found', 'No account has this e-mail address.');
  }
  const member = (await findMemberSyncState(pool, user.id))?.member;
  if (!member) {
    return createResetCode(pool, user, null, getCurrentTime());
  }
  if (!member.active) {
    throw new CatalogueError('member_inactive');
  }
  return runFirmTransaction(dependencies, member.firmId, async transaction => {
    await appendAuditEntry(transaction, null, {
      action: 'account.reset_code_issued',
      memberId: member.id,
    });
    return createResetCode(transaction.client, user, null, getCurrentTime());
  });
}

/** Signs this device in with the new password. The user's other sessions must sign in again. */
export async function resetPassword(
  dependencies: ServiceDependencies,
  { email, resetCode, password, deviceName }: ResetPasswordRequest,
): Promise<Tokens> {
  // Hashing comes first, so that an unknown e-mail address takes about as long as a wrong code.
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(dependencies.pool, email);
  if (!user) {
    throw new CatalogueError('invalid_reset_code');
  }
  const userId = user.id;
  const entry = { action: 'account.password_reset' } as const;
  const passwordVersion = await runAccountTransaction(
    dependencies,
    { userId, entry },
    async client => {
      const code = { userId, codeHash: computeSha256(resetCode) };
      if (!(await consumeResetCode(client, code, dependencies.getCurrentTime().toISOString()))) {
        throw new CatalogueError('invalid_reset_code');
      }
      // Whoever took over an admin's account may have issued codes with it.
      await deleteResetCodes(client, userId);
      return updatePasswordHash(client, userId, passwordHash);
    },
  );
  return startSession(dependencies, { id: userId, passwordVersion }, deviceName);
}
