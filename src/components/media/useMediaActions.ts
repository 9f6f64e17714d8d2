import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { MediaFile } from '../../services/media/mediaFile';
import { shareMedia } from '../../services/media/shareFile';
import { retryFailedItems } from '../../services/syncQueue/failedItems';

export function useRetryUpload({ id, caseId }: MediaFile): () => void {
  const session = useSession();
  const retry = useAction(() => retryFailedItems(session, { caseId, rowId: id }));
  return () => retry.mutate();
}

export function useShareMedia(media: MediaFile, title: string) {
  const session = useSession();
  return useAction(() => shareMedia(session, media, title));
}
