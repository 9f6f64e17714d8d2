import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { retryFailedItems } from '../../services/media/failedItems';
import { requireSync } from '../../services/sync/requireSync';

/** Retries this phone's uploads, and syncs to learn of those that a colleague has completed. */
export function useRetryUploads(caseId: string) {
  const session = useSession();
  return useAction(async () => {
    await retryFailedItems(session, { caseId });
    await requireSync(session.syncEngine);
  });
}
