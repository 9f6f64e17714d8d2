import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { NetworkError } from '../api/errors';
import { useSession } from '../context/SessionContext';
import type { MediaFile, MediaVariant } from '../services/media/mediaFile';
import { subscribeToSyncEnd } from '../services/sync/subscribeToSyncEnd';

/**
 * - `offline`: the file is not on this phone, and loads once the server can be reached.
 * - `awaiting_upload`: the file is still only on its author's phone.
 */
export type MediaUriStatus = 'ready' | 'loading' | 'offline' | 'awaiting_upload' | 'failed';

/** A full file moves when its upload completes, so its URI is not kept after its last use. */
const URI_RETENTION_MS: Record<MediaVariant, number> = { thumbnail: 60_000, full: 0 };

function getFailureStatus(media: MediaFile, error: Error): MediaUriStatus {
  if (media.mediaUrl === null) {
    return 'awaiting_upload';
  }
  return error instanceof NetworkError ? 'offline' : 'failed';
}

/** Returns a local URI of a photo or document for `<Image>`, downloading the file if needed. */
export function useMediaUri(media: MediaFile, variant: MediaVariant) {
  const { mediaFiles, platform, syncEngine } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaUri', `${media.id}/${variant}`, media.mediaUrl],
    queryFn: async () => platform.files.getFileUri(await mediaFiles.getMediaPath(media, variant)),
    // Keeps the picture while its upload completes, but never shows it in a recycled list cell.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === `${media.id}/${variant}` ? previousUri : undefined,
    gcTime: URI_RETENTION_MS[variant],
  });
  const uri = data ?? null;
  const statusWithoutUri = error ? getFailureStatus(media, error) : 'loading';
  const status: MediaUriStatus = uri ? 'ready' : statusWithoutUri;
  const retry = () => {
    refetch();
  };

  const retryIfReconnected = useEffectEvent(() => {
    if (status === 'offline' && !syncEngine.status.getState().error) {
      retry();
    }
  });
  useEffect(() => subscribeToSyncEnd(syncEngine, () => retryIfReconnected()), [syncEngine]);

  return { uri, status, error, retry };
}
