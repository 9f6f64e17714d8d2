import type {
  AccountResponse,
  LoginRequest,
  SignUpRequest,
  Tokens,
} from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { ServiceDependencies } from '../dependencies';
import { getFirm } from '../queries/firms';
import { findUserByEmail, insertUser, updateDisplayName } from '../queries/users';
import { appendAuditEntry } from './auditChain';
import { redactFirm } from './authorization';
import { runMemberTransaction } from './firmTransaction';
import { saveMember } from './members';
import { startSession, type Caller } from './sessions';

export async function signUp(
  dependencies: ServiceDependencies,
  { email, password, displayName, deviceName }: SignUpRequest,
): Promise<Tokens> {
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    passwordVersion: 1,
    displayName,
    createdAt: dependencies.getCurrentTime().toISOString(),
  };
  if (!(await insertUser(dependencies.pool, user))) {
    throw new CatalogueError('email_taken');
  }
  return startSession(dependencies, user, deviceName);
}

export async function logIn(
  dependencies: ServiceDependencies,
  { email, password, deviceName }: LoginRequest,
): Promise<Tokens> {
  const user = await findUserByEmail(dependencies.pool, email);
  if (!user) {
    // Takes as long as a verification, so that the response time does not reveal the cause.
    await hashPassword(password);
    throw new CatalogueError('invalid_credentials');
  }
  if (!(await verifyPassword(user.passwordHash, password))) {
    throw new CatalogueError('invalid_credentials');
  }
  return startSession(dependencies, user, deviceName);
}

export async function getAccount(
  { pool }: ServiceDependencies,
  { syncState }: Caller,
): Promise<AccountResponse> {
  if (!syncState) {
    return { firm: null, member: null };
  }
  const { member } = syncState;
  return { firm: redactFirm(await getFirm(pool, member.firmId), member), member };
}

export function renameMember(
  dependencies: ServiceDependencies,
  requester: Member,
  displayName: string,
): Promise<Member> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { client, actor } = transaction;
    const renamedMember = { ...actor, displayName };
    if (displayName !== actor.displayName) {
      await updateDisplayName(client, actor.userId, displayName);
      await saveMember(transaction, renamedMember);
      await appendAuditEntry(transaction, actor.id, { action: 'member.renamed' });
    }
    return renamedMember;
  });
}
