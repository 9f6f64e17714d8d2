import type { ApiClient } from '../../api/apiClient';
import { uploadMedia } from '../../api/mediaApi';
import { deleteUploads, type Upload } from '../../database/uploads';
import type { Platform } from '../../platform';
import { getFailureCode, recordUnexpectedError, type FailureCode } from '../failureCode';
import type { LocalStore } from '../localStore';
import type { FileCache } from '../media/fileCache';
import { getMediaCacheKey } from '../media/mediaFile';
import { findFileFailure, getUploadPath } from './uploadDirectory';

/** The waits before the second and the third attempt. */
const RETRY_DELAYS_MS = [2_000, 8_000];

/** Sending the same bytes again cannot change these. */
const PERMANENT_FAILURE_CODES: FailureCode[] = [
  'case_forbidden',
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'local_file_damaged',
  'local_file_missing',
  'request_too_large',
];

export interface UploadDependencies {
  platform: Platform;
  store: LocalStore;
  api: ApiClient;
  fileCache: FileCache;
}

/** Returns the wait after failed attempt number `attemptCount`, or `null` if it was the last. */
export function getRetryDelayMs(attemptCount: number, errorCode: FailureCode): number | null {
  return PERMANENT_FAILURE_CODES.includes(errorCode)
    ? null
    : (RETRY_DELAYS_MS[attemptCount - 1] ?? null);
}

/** Sends the file once and, if it is confirmed, moves it to the cache. Returns `null` on success. */
export async function attemptUpload(
  { platform, store, api, fileCache }: UploadDependencies,
  upload: Upload,
  signal: AbortSignal,
): Promise<FailureCode | null> {
  const path = getUploadPath(store, upload);
  const cacheKey = getMediaCacheKey(upload, 'full');
  try {
    // React Native would report a missing file as a network failure.
    const fileFailure = await findFileFailure(platform.files, store, upload);
    if (fileFailure) {
      return fileFailure;
    }
    const filePart = { path, fileName: cacheKey.fileName, mimeType: upload.mimeType };
    await uploadMedia(api, platform.network, upload, filePart, signal);
    // A crash between these two steps leaves an orphaned file, which is requeued and sent again.
    await store.runWrite(transaction => deleteUploads(transaction, [upload.id]));
    await fileCache.addFile(cacheKey, path).catch(platform.crashReporter.recordError);
    return null;
  } catch (error) {
    recordUnexpectedError(platform.crashReporter, error);
    return getFailureCode(error);
  }
}
