import { millisecondsInHour } from 'date-fns/constants';
import { NetworkError } from '../../api/errors';
import { listCachedFileNames } from '../../database/cachedFiles';
import { listPrefetchMedia, type PrefetchMedia } from '../../database/prefetchMedia';
import type { FileSystem } from '../../platform/storage';
import type { LocalStore } from '../localStore';
import type { FileCache } from './fileCache';
import { getMediaCacheKey, type MediaVariant } from './mediaFile';
import type { MediaFileProvider } from './mediaFileProvider';

/** The rest of the cache is left for what the member opens and uploads. */
const PREFETCH_SHARE_OF_CACHE = 0.5;
const ESTIMATED_THUMBNAIL_BYTES = 50 * 1024;
/** Prefetching never takes the space that new photos need. */
const MIN_FREE_BYTES = 500 * 1024 * 1024;

export interface MediaPrefetcher {
  /** Downloads the documents and thumbnails of the member's open cases. Calls share one run. */
  runPrefetch(): Promise<void>;
  /** Prevents further downloads, and resolves when the current run has ended. */
  stop(): Promise<void>;
}

interface PlannedFile {
  media: PrefetchMedia;
  variant: MediaVariant;
  fileName: string;
}

/** The same rows always give the same plan, so a full cache is never downloaded again. */
function planFiles(mediaItems: PrefetchMedia[], budgetBytes: number): PlannedFile[] {
  const plannedFiles: PlannedFile[] = [];
  let remainingBytes = budgetBytes;
  for (const media of mediaItems) {
    const variant = media.mimeType ? 'full' : 'thumbnail';
    const sizeBytes = variant === 'full' ? media.sizeBytes : ESTIMATED_THUMBNAIL_BYTES;
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      plannedFiles.push({ media, variant, fileName: getMediaCacheKey(media, variant).fileName });
    }
  }
  return plannedFiles;
}

export function createMediaPrefetcher(
  files: FileSystem,
  store: LocalStore,
  fileCache: FileCache,
  mediaFiles: MediaFileProvider,
): MediaPrefetcher {
  const retryTimesByFileName = new Map<string, number>();
  let currentRun: Promise<void> | null = null;
  let isStopped = false;

  async function prefetchFiles(): Promise<void> {
    const mediaItems = await listPrefetchMedia(store.database, store.memberId);
    const plannedFiles = planFiles(mediaItems, fileCache.limitBytes * PREFETCH_SHARE_OF_CACHE);
    fileCache.retainFiles(plannedFiles.map(file => file.fileName));
    const cachedFileNames = new Set(await listCachedFileNames(store.database));
    const dueFiles = plannedFiles
      .filter(({ fileName }) => !cachedFileNames.has(fileName))
      .filter(({ fileName }) => (retryTimesByFileName.get(fileName) ?? 0) <= Date.now());

    for (const { media, variant, fileName } of dueFiles) {
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES || isStopped) {
        return;
      }
      try {
        await mediaFiles.getMediaPath(media, variant);
      } catch (error) {
        if (error instanceof NetworkError) {
          return;
        }
        retryTimesByFileName.set(fileName, Date.now() + millisecondsInHour);
      }
    }
  }

  return {
    runPrefetch() {
      currentRun ??= prefetchFiles().finally(() => {
        currentRun = null;
      });
      return currentRun;
    },
    async stop() {
      isStopped = true;
      await Promise.allSettled([currentRun]);
    },
  };
}
