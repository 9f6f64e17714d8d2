import type { MediaItem } from '@jurat/domain/model/media';
import { SYNC_STATE_APPEARANCE, type Appearance } from '../../constants/appearance';
import type { QueueState } from '../../database/queuedItems';

/** `remote`: the file is still only on another phone. */
export type UploadState = QueueState | 'remote' | 'uploaded';

export const UPLOAD_STATE_APPEARANCE: Record<UploadState, Appearance> = {
  pending: SYNC_STATE_APPEARANCE.pending,
  failed: SYNC_STATE_APPEARANCE.failed,
  remote: { icon: 'cloud-clock-outline', colorVariant: 'grey' },
  uploaded: SYNC_STATE_APPEARANCE.synced,
};

export function getUploadState(
  media: MediaItem,
  queueStates: Record<string, QueueState>,
): UploadState {
  return queueStates[media.id] ?? (media.mediaUrl === null ? 'remote' : 'uploaded');
}
