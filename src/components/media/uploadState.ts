import type { MediaItem } from '@jurat/domain/model/media';
import type { IconName } from '../../constants/appearance';
import type { ColorVariant } from '../../constants/theme';
import type { QueueState } from '../../database/queuedItems';

/** `remote`: the file is still only on another phone. */
export type UploadState = QueueState | 'remote' | 'uploaded';

export const UPLOAD_STATE_APPEARANCE: Record<
  UploadState,
  { icon: IconName; colorVariant: ColorVariant }
> = {
  pending: { icon: 'cloud-upload-outline', colorVariant: 'amber' },
  failed: { icon: 'cloud-alert-outline', colorVariant: 'red' },
  remote: { icon: 'cloud-clock-outline', colorVariant: 'grey' },
  uploaded: { icon: 'cloud-check-outline', colorVariant: 'green' },
};

export function getUploadState(
  media: MediaItem,
  queueStates: Record<string, QueueState>,
): UploadState {
  return queueStates[media.id] ?? (media.mediaUrl === null ? 'remote' : 'uploaded');
}
