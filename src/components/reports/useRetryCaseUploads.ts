import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { requireSync } from '../../services/sync/requireSync';
import { retryFailedItems } from '../../services/syncQueue/failedItems';

/** Retries this phone's uploads, and syncs to learn of those that a colleague has completed. */
export function useRetryCaseUploads(caseId: string) {
  const session = useSession();
  return useAction(async () => {
    await retryFailedItems(session, { caseId });
    await requireSync(session.syncEngine);
  });
}
