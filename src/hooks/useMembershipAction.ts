import type { Membership } from '@jurat/domain/api/account';
import type { ApiClient } from '../api/apiClient';
import { useSession } from '../context/SessionContext';
import { upsertFirms } from '../database/firms';
import { upsertMembers } from '../database/members';
import { useAction, type ActionOptions } from './useAction';

/** Sends a change to the firm or a member, and stores the returned row ahead of the next sync. */
export function useMembershipAction<Input = void>(
  sendChange: (api: ApiClient, input: Input) => Promise<Partial<Membership>>,
  options: ActionOptions<Input, void>,
) {
  const { api, store, syncScheduler } = useSession();
  return useAction(async (input: Input) => {
    const { firm, member } = await sendChange(api, input);
    await store.runWrite(async transaction => {
      await upsertFirms(transaction, firm ? [firm] : []);
      await upsertMembers(transaction, member ? [member] : []);
    });
    syncScheduler.requestSync();
  }, options);
}
