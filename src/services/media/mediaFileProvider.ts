import { CatalogueError } from '@jurat/domain/errors';
import { Semaphore } from 'async-mutex';
import type { ApiClient } from '../../api/apiClient';
import { getMediaUrl, getThumbnailUrl } from '../../api/mediaApi';
import type { Platform } from '../../platform';
import type { LocalStore } from '../localStore';
import { getUploadPath } from '../uploads/uploadDirectory';
import { downloadVerifiedFile } from './downloadVerifiedFile';
import type { FileCache } from './fileCache';
import {
  getMediaCacheKey,
  getMediaMimeType,
  THUMBNAIL_FORMAT,
  type MediaFile,
  type MediaVariant,
} from './mediaFile';

const MAX_CONCURRENT_DECODERS = 2;

/**
 * Finds a photo's or document's file in the upload directory, in the cache or on the server.
 * Both methods reject with `not_found` while the file is only on its author's phone.
 */
export interface MediaFileProvider {
  getMediaPath(media: MediaFile, variant: MediaVariant): Promise<string>;
  /** A download goes straight to `destinationPath`, so that a large export evicts nothing. */
  copyMediaFile(media: MediaFile, destinationPath: string, signal?: AbortSignal): Promise<void>;
}

function assertUploaded(media: MediaFile): void {
  if (media.mediaUrl === null) {
    throw new CatalogueError('not_found');
  }
}

export function createMediaFileProvider(
  { files, imageResizer }: Platform,
  store: LocalStore,
  api: ApiClient,
  fileCache: FileCache,
): MediaFileProvider {
  const decoderSlots = new Semaphore(MAX_CONCURRENT_DECODERS);

  async function findLocalFile(media: MediaFile): Promise<string | null> {
    const kind = media.mimeType ? 'document' : 'photo';
    const uploadPath = getUploadPath(store, { ...media, kind, mimeType: getMediaMimeType(media) });
    return (await files.hasFile(uploadPath))
      ? uploadPath
      : fileCache.findFile(getMediaCacheKey(media, 'full').fileName);
  }

  /** Calls `readFile` again if a completed upload moved the file from `path` to the cache. */
  async function readLocalFile<Result>(
    media: MediaFile,
    path: string,
    readFile: (path: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await readFile(path);
    } catch (error) {
      const currentPath = await findLocalFile(media);
      if (currentPath === null || currentPath === path) {
        throw error;
      }
      return readFile(currentPath);
    }
  }

  function getLocalThumbnail(media: MediaFile, localPath: string): Promise<string> {
    const createThumbnail = () =>
      decoderSlots.runExclusive(() =>
        readLocalFile(media, localPath, path => imageResizer.resizeToJpeg(path, THUMBNAIL_FORMAT)),
      );
    // On a full disk, the picture itself can still be displayed.
    return fileCache
      .getOrCreateFile(getMediaCacheKey(media, 'thumbnail'), createThumbnail)
      .catch(() => localPath);
  }

  return {
    async getMediaPath(media, variant) {
      const localPath = await findLocalFile(media);
      if (localPath) {
        return variant === 'full' ? localPath : getLocalThumbnail(media, localPath);
      }
      assertUploaded(media);
      const source =
        variant === 'full'
          ? { url: getMediaUrl(media.id), sha256: media.sha256 }
          : { url: getThumbnailUrl(media.id) };
      return fileCache.getDownloadPath({ ...getMediaCacheKey(media, variant), ...source });
    },

    async copyMediaFile(media, destinationPath, signal) {
      const localPath = await findLocalFile(media);
      if (localPath) {
        return readLocalFile(media, localPath, path => files.copyFile(path, destinationPath));
      }
      assertUploaded(media);
      const download = { url: getMediaUrl(media.id), destinationPath, signal };
      return downloadVerifiedFile(files, api, download, media.sha256);
    },
  };
}
