import { INVITE_CODE_LENGTH, type Membership } from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { Firm, Member, Role } from '@jurat/domain/model/firm';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../database/transaction';
import type { AppDependencies, ServiceDependencies } from '../dependencies';
import {
  countFirms,
  findFirmIdByInviteCode,
  insertFirm,
  lockFirmCreation,
  reserveChangeSeqs,
} from '../queries/firms';
import { insertMember } from '../queries/members';
import { getUser } from '../queries/users';
import { appendAuditEntry } from './auditChain';
import { redactFirm } from './authorization';
import { runFirmTransaction, type FirmTransaction } from './firmTransaction';
import { generateRandomCode } from './randomCode';
import type { Caller } from './sessions';

function getDefaultCurrency(timeZone: string): string {
  return timeZone === 'Europe/London' ? 'GBP' : 'EUR';
}

function rejectExistingMember(caller: Caller): void {
  if (caller.syncState) {
    throw new CatalogueError('already_member');
  }
}

async function addMember(
  { client, firm }: FirmTransaction,
  userId: string,
  role: Role,
): Promise<Member> {
  const { displayName } = await getUser(client, userId);
  const member = {
    id: randomUUID(),
    firmId: firm.id,
    userId,
    displayName,
    role,
    active: true,
    deletedAt: null,
  };
  const changeSeq = await reserveChangeSeqs(client, firm.id, 1);
  if (!(await insertMember(client, member, changeSeq))) {
    throw new CatalogueError('already_member');
  }
  return member;
}

export async function createFirm(
  { pool, getCurrentTime, maxFirmCount }: AppDependencies,
  caller: Caller,
  fields: Pick<Firm, 'name' | 'language' | 'timeZone'>,
): Promise<Membership> {
  rejectExistingMember(caller);
  const firm: Firm = {
    id: randomUUID(),
    ...fields,
    address: '',
    phone: '',
    email: '',
    currency: getDefaultCurrency(fields.timeZone),
    inviteCode: generateRandomCode(INVITE_CODE_LENGTH),
    createdAt: getCurrentTime().toISOString(),
  };
  return runTransaction(pool, async client => {
    await lockFirmCreation(client);
    if ((await countFirms(client)) >= maxFirmCount) {
      throw new CatalogueError('firm_limit_reached');
    }
    await insertFirm(client, firm);
    const transaction = { client, firm, receivedAt: firm.createdAt };
    const member = await addMember(transaction, caller.userId, 'admin');
    await appendAuditEntry(transaction, member.id, { action: 'firm.created' });
    return { firm, member };
  });
}

export async function joinFirm(
  dependencies: ServiceDependencies,
  caller: Caller,
  inviteCode: string,
): Promise<Membership> {
  rejectExistingMember(caller);
  const firmId = await findFirmIdByInviteCode(dependencies.pool, inviteCode);
  if (!firmId) {
    throw new CatalogueError('invalid_invite_code');
  }
  return runFirmTransaction(dependencies, firmId, async transaction => {
    // The code can change while this request waits for the lock.
    if (transaction.firm.inviteCode !== inviteCode) {
      throw new CatalogueError('invalid_invite_code');
    }
    const member = await addMember(transaction, caller.userId, 'officer');
    await appendAuditEntry(transaction, member.id, { action: 'member.joined' });
    return { firm: redactFirm(transaction.firm, member), member };
  });
}
