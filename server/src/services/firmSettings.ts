import {
  INVITE_CODE_LENGTH,
  firmDetailsSchema,
  type UpdateFirmRequest,
} from '@jurat/domain/api/account';
import type { Firm, Member } from '@jurat/domain/model/firm';
import type { ServiceDependencies } from '../dependencies';
import { reserveChangeSeqs, updateFirm } from '../queries/firms';
import { appendAuditEntry } from './auditChain';
import { requireAdmin } from './authorization';
import { runMemberTransaction, type FirmTransaction } from './firmTransaction';
import { requireRemainingAdmin } from './members';
import { generateRandomCode } from './randomCode';

const FIRM_DETAIL_FIELDS = firmDetailsSchema.keyof().options;

/** Writes `changes` so that every device receives them in its next pull. */
export async function saveFirm(
  { client, firm }: FirmTransaction,
  changes: Partial<Firm>,
): Promise<Firm> {
  const updatedFirm = { ...firm, ...changes };
  await updateFirm(client, updatedFirm, await reserveChangeSeqs(client, firm.id, 1));
  return updatedFirm;
}

export function changeFirmDetails(
  dependencies: ServiceDependencies,
  requester: Member,
  changes: UpdateFirmRequest,
): Promise<Firm> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { firm, actor } = transaction;
    requireAdmin(actor);
    const fields = FIRM_DETAIL_FIELDS.filter(
      field => field in changes && changes[field] !== firm[field],
    );
    if (fields.length === 0) {
      return firm;
    }
    await appendAuditEntry(transaction, actor.id, { action: 'firm.updated', fields });
    return saveFirm(transaction, changes);
  });
}

export function renewInviteCode(
  dependencies: ServiceDependencies,
  requester: Member,
): Promise<Firm> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { actor } = transaction;
    requireAdmin(actor);
    const firm = await saveFirm(transaction, {
      inviteCode: generateRandomCode(INVITE_CODE_LENGTH),
    });
    // Nobody may join a firm whose only admin is about to be deleted.
    await requireRemainingAdmin(transaction);
    await appendAuditEntry(transaction, actor.id, { action: 'firm.invite_code_renewed' });
    return firm;
  });
}
