import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { retryFailedItems } from '../../services/media/failedItems';
import type { MediaFile } from '../../services/media/mediaFile';
import { shareMedia } from '../../services/media/shareFile';

export function useRetryUpload({ id, caseId }: MediaFile): () => void {
  const session = useSession();
  const retry = useAction(() => retryFailedItems(session, { caseId, rowId: id }));
  return () => retry.mutate();
}

/** Sharing a file is an export, which the audit trail records. */
export function useShareMedia(media: MediaFile, title: string) {
  const session = useSession();
  return useAction(async () => {
    // Downloaded first, so that a file that cannot be shared is not recorded as exported.
    await session.mediaFiles.getMediaPath(media, 'full');
    await session.exportAudit.recordExport({ kind: 'media', caseId: media.caseId });
    await shareMedia(session, media, title);
  });
}
