import type { CaseRemoval } from '@jurat/domain/sync/pushState';
import { upsertCaseRemovals } from '../queries/caseRemovals';
import { reserveChangeSeqs } from '../queries/firms';
import type { FirmTransaction } from './firmTransaction';

/** Records that members lost access to cases now, for their next pull and for late evidence. */
export async function saveCaseRemovals(
  { client, firm, receivedAt }: FirmTransaction,
  removals: CaseRemoval[],
): Promise<void> {
  if (removals.length === 0) {
    return;
  }
  const firstChangeSeq = await reserveChangeSeqs(client, firm.id, removals.length);
  const storedRemovals = removals.map((removal, index) => ({
    ...removal,
    removedAt: receivedAt,
    changeSeq: firstChangeSeq + index,
  }));
  await upsertCaseRemovals(client, firm.id, storedRemovals);
}
