import { combineSubscriptions, type Unsubscribe } from '../../platform/subscription';
import { restoreCaptureFiles } from '../capture/captureFile';
import { UPLOAD_DIRECTORY } from '../localStore';
import type { MutationWriter } from '../sync/mutationWriter';
import { subscribeToSyncEnd } from '../sync/subscribeToSyncEnd';
import { failDamagedUploads, requeueOrphanedFiles } from '../uploads/uploadDirectory';
import {
  createUploadQueue,
  type UploadQueue,
  type UploadQueueOptions,
} from '../uploads/uploadQueue';
import { createFileCache, type FileCache } from './fileCache';
import { createMediaFileProvider, type MediaFileProvider } from './mediaFileProvider';
import { createMediaImporter, type MediaImporter } from './mediaImporter';
import { createMediaPrefetcher } from './mediaPrefetcher';

const SAVE_RETRY_INTERVAL_MS = 30_000;

export interface MediaServices {
  mediaImporter: MediaImporter;
  uploadQueue: UploadQueue;
  mediaFiles: MediaFileProvider;
  fileCache: FileCache;
}

interface MediaServicesOptions extends Omit<UploadQueueOptions, 'fileCache'> {
  writer: MutationWriter;
}

/** Composes a session's media services, and returns them with their lifecycle. */
export async function openMediaServices(options: MediaServicesOptions) {
  const { platform, store, api, writer, syncEngine } = options;
  const { files, crashReporter, lifecycle } = platform;
  // The disk may be full by the time the first capture file moves into it.
  await files
    .createDirectory(`${store.directory}/${UPLOAD_DIRECTORY}`)
    .catch(crashReporter.recordError);
  const captureFiles = await restoreCaptureFiles(files, store);
  await failDamagedUploads(files, store).catch(crashReporter.recordError);
  await requeueOrphanedFiles(files, store).catch(crashReporter.recordError);

  const mediaImporter = createMediaImporter(platform, store, writer, captureFiles);
  const fileCache = createFileCache(platform, store, api);
  const mediaFiles = createMediaFileProvider(platform, store, api, fileCache);
  const uploadQueue = createUploadQueue({ ...options, fileCache });
  const prefetcher = createMediaPrefetcher(files, store, fileCache, mediaFiles);
  const services: MediaServices = { mediaImporter, uploadQueue, mediaFiles, fileCache };
  let isStopped = false;

  function maintainCache(): void {
    if (!isStopped) {
      fileCache.deleteObsoleteFiles().catch(crashReporter.recordError);
      prefetcher.runPrefetch().catch(crashReporter.recordError);
    }
  }

  async function retryUnsavedPhotos(): Promise<void> {
    if (!isStopped) {
      await mediaImporter.retryUnsavedPhotos();
    }
  }

  function retryInForeground(): void {
    if (lifecycle.getState() === 'active') {
      void retryUnsavedPhotos();
    }
  }

  return {
    services,
    retryUnsavedPhotos,
    start(): Unsubscribe {
      const retryTimer = setInterval(retryInForeground, SAVE_RETRY_INTERVAL_MS);
      retryInForeground();
      return combineSubscriptions(
        () => clearInterval(retryTimer),
        lifecycle.subscribe(retryInForeground),
        uploadQueue.start(),
        subscribeToSyncEnd(syncEngine, maintainCache),
      );
    },
    /** Follows a sync. It does not prefetch, because the OS allows little time. */
    async runBackgroundTasks(): Promise<void> {
      if (!isStopped) {
        await fileCache.deleteObsoleteFiles().catch(crashReporter.recordError);
        await uploadQueue.runUploads();
      }
    },
    async stop(): Promise<void> {
      isStopped = true;
      await Promise.all([
        uploadQueue.stop(),
        prefetcher.stop(),
        fileCache.stop(),
        mediaImporter.waitForImports(),
      ]);
    },
  };
}
