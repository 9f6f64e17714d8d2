import type { MediaKind } from '@jurat/domain/model/media';
import type { FilePart, Network } from '../platform/network';
import type { ApiClient } from './apiClient';
import { NetworkError } from './errors';
import { REQUEST_TIMEOUT_MS } from './httpClient';

/** The slowest connection on which an upload still completes: about 130 kbit/s. */
const MIN_UPLOAD_BYTES_PER_SECOND = 16 * 1024;

interface UploadFields {
  id: string;
  caseId: string;
  kind: MediaKind;
  sha256: string;
  sizeBytes: number;
}

/** Resolves only if the response confirms that the server has stored the file with this `id`. */
export async function uploadMedia(
  api: ApiClient,
  network: Network,
  { id, caseId, kind, sha256, sizeBytes }: UploadFields,
  file: FilePart,
  signal: AbortSignal,
): Promise<void> {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ id, caseId, kind, sha256 })) {
    formData.append(name, value);
  }
  await network.appendFilePart(formData, 'file', file);

  const response = await api.sendRequest<{ id?: string; mediaUrl?: string } | null>({
    method: 'POST',
    url: '/media',
    data: formData,
    signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: REQUEST_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_SECOND) * 1000,
  });
  if (response?.id !== id || !response.mediaUrl) {
    throw new NetworkError('network_unreachable');
  }
}

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export function getThumbnailUrl(mediaId: string): string {
  return `${getMediaUrl(mediaId)}/thumbnail`;
}
