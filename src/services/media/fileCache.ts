import { Mutex, Semaphore } from 'async-mutex';
import type { ApiClient, FileDownload } from '../../api/apiClient';
import { NetworkError } from '../../api/errors';
import {
  deleteCachedFiles,
  listEvictableFileNames,
  listObsoleteFileNames,
  sumCachedBytes,
  touchCachedFile,
  upsertCachedFile,
  type CacheKey,
} from '../../database/cachedFiles';
import type { Platform } from '../../platform';
import type { LocalStore } from '../localStore';
import { downloadVerifiedFile } from './downloadVerifiedFile';

const DEFAULT_LIMIT_BYTES = 500 * 1024 * 1024;
const MAX_CONCURRENT_DOWNLOADS = 4;

interface CachedDownload extends CacheKey, Pick<FileDownload, 'url' | 'timeoutMs'> {
  sha256?: string;
}

/** Holds files that can be obtained again, and evicts the least recently used past `limitBytes`. */
export interface FileCache {
  limitBytes: number;
  /** Returns the path of a cached file, or `null`. */
  findFile(fileName: string): Promise<string | null>;
  /** Returns the cached file's path, after one download shared by concurrent callers if needed. */
  getDownloadPath(download: CachedDownload): Promise<string>;
  /** Like `getDownloadPath`. `createFile` returns the path of a temporary file. */
  getOrCreateFile(key: CacheKey, createFile: () => Promise<string>): Promise<string>;
  /** Moves `sourcePath` into the cache, or deletes it if that fails. Returns the new path. */
  addFile(key: CacheKey, sourcePath: string): Promise<string>;
  /** Replaces the set of files that eviction skips. */
  retainFiles(fileNames: string[]): void;
  /** Deletes the files of cases that have left the store, and of deleted media. */
  deleteObsoleteFiles(): Promise<void>;
  /** Prevents further downloads, and resolves when nothing is being written. */
  stop(): Promise<void>;
}

export function createFileCache(
  { files, createUuid, crashReporter }: Platform,
  { database, cacheDirectory }: LocalStore,
  api: ApiClient,
  limitBytes = DEFAULT_LIMIT_BYTES,
): FileCache {
  const writeLock = new Mutex();
  const downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const requestsByFileName = new Map<string, Promise<string>>();
  let retainedFileNames: string[] = [];
  let downloadCount = 0;
  let isStopped = false;

  const getPath = (fileName: string) => `${cacheDirectory}/${fileName}`;

  // A row is written before its file and deleted after it, so a crash leaves no untracked file.
  async function deleteFiles(fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      await files.deletePath(getPath(fileName));
    }
    await deleteCachedFiles(database, fileNames);
  }

  async function moveIntoCache(key: CacheKey, sourcePath: string): Promise<string> {
    await upsertCachedFile(database, key, await files.getFileSize(sourcePath));
    await files.createDirectory(cacheDirectory);
    await files.moveFile(sourcePath, getPath(key.fileName));
    if ((await sumCachedBytes(database)) > limitBytes) {
      const keptFileNames = [key.fileName, ...retainedFileNames];
      await deleteFiles(await listEvictableFileNames(database, limitBytes, keptFileNames));
    }
    return getPath(key.fileName);
  }

  async function addFile(key: CacheKey, sourcePath: string): Promise<string> {
    try {
      return await writeLock.runExclusive(() => moveIntoCache(key, sourcePath));
    } catch (error) {
      await files.deletePath(sourcePath);
      throw error;
    }
  }

  async function findFile(fileName: string): Promise<string | null> {
    if (!(await files.hasFile(getPath(fileName)))) {
      return null;
    }
    // A full disk must not prevent reading.
    await touchCachedFile(database, fileName).catch(crashReporter.recordError);
    return getPath(fileName);
  }

  function getOrCreateFile(key: CacheKey, createFile: () => Promise<string>): Promise<string> {
    const request =
      requestsByFileName.get(key.fileName) ??
      findFile(key.fileName)
        .then(async path => path ?? addFile(key, await createFile()))
        .finally(() => requestsByFileName.delete(key.fileName));
    requestsByFileName.set(key.fileName, request);
    return request;
  }

  async function downloadTemporaryFile({ url, timeoutMs, sha256 }: CachedDownload) {
    if (isStopped) {
      throw new NetworkError('network_unreachable');
    }
    const destinationPath = `${files.temporaryDirectory}/${createUuid()}`;
    await downloadVerifiedFile(files, api, { url, timeoutMs, destinationPath }, sha256);
    return destinationPath;
  }

  return {
    limitBytes,
    findFile,
    getOrCreateFile,
    addFile,
    getDownloadPath(download) {
      // The latest request goes first, because it is for what the screen shows now.
      const priority = ++downloadCount;
      return getOrCreateFile(download, () =>
        downloadSlots.runExclusive(() => downloadTemporaryFile(download), 1, priority),
      );
    },
    retainFiles(fileNames) {
      retainedFileNames = fileNames;
    },
    deleteObsoleteFiles: () =>
      writeLock.runExclusive(async () => deleteFiles(await listObsoleteFileNames(database))),
    async stop() {
      isStopped = true;
      await Promise.allSettled([...requestsByFileName.values()]);
      await writeLock.waitForUnlock();
    },
  };
}
