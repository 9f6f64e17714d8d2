import { hasErrorCode } from '@jurat/domain/errors';
import { Semaphore } from 'async-mutex';
import { NetworkError } from '../../api/errors';
import type { FileSystem } from '../../platform/storage';
import { getFailureCode } from '../failureCode';
import type { MediaFile } from '../media/mediaFile';
import type { MediaFileProvider } from '../media/mediaFileProvider';

const CHECKSUM_FILE_NAME = 'SHA256SUMS';
const MISSING_LIST_FILE_NAME = 'MISSING.txt';
const MAX_CONCURRENT_COPIES = 4;
/** Past this, downloads stop: each remaining one would wait for its own timeout. */
const MAX_CONSECUTIVE_NETWORK_FAILURES = 2 * MAX_CONCURRENT_COPIES;

type MissingReason = 'not_uploaded' | 'not_downloaded' | 'damaged';

interface StagingRequest {
  media: MediaFile;
  /** Relative to the archive's root. */
  path: string;
}

type StagingResult = { file: string } | { file: null; missingReason: MissingReason };

/** Collects media in the directory that becomes the archive, with checksums and omissions. */
export interface StagingArea {
  /** Resolves to the results by media id. */
  stageMedia(requests: StagingRequest[]): Promise<Map<string, StagingResult>>;
  /** Adds the checksums of `fileName` and of the list of missing files. */
  completeChecksums(fileName: string): Promise<void>;
  counts: { fileCount: number; missingFileCount: number };
}

interface StagingOptions {
  files: FileSystem;
  mediaFiles: MediaFileProvider;
  directory: string;
  canDownload: boolean;
  signal: AbortSignal;
  onFileStaged(): void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The backup was aborted');
  }
}

export function createStagingArea(options: StagingOptions): StagingArea {
  const { files, mediaFiles, directory, canDownload, signal, onFileStaged } = options;
  const copySlots = new Semaphore(MAX_CONCURRENT_COPIES);
  const counts = { fileCount: 0, missingFileCount: 0 };
  let networkFailureCount = 0;

  /** Resolves to `null` once `destinationPath` holds the file, and otherwise to the reason. */
  async function copyMedia(
    media: MediaFile,
    destinationPath: string,
  ): Promise<MissingReason | null> {
    throwIfAborted(signal);
    const isDownloadAllowed = canDownload && networkFailureCount < MAX_CONSECUTIVE_NETWORK_FAILURES;
    // Without a `mediaUrl`, only this phone's files are used.
    const source = isDownloadAllowed ? media : { ...media, mediaUrl: null };
    try {
      await mediaFiles.copyMediaFile(source, destinationPath, signal);
    } catch (error) {
      if (error instanceof NetworkError) {
        networkFailureCount += 1;
        return copyMedia(media, destinationPath);
      }
      if (['device_storage_full', 'unexpected'].includes(getFailureCode(error))) {
        throw error;
      }
      if (hasErrorCode(error, 'file_truncated')) {
        return 'damaged';
      }
      return media.mediaUrl === null ? 'not_uploaded' : 'not_downloaded';
    }
    if (isDownloadAllowed) {
      networkFailureCount = 0;
    }
    return (await files.hashFile(destinationPath)) === media.sha256 ? null : 'damaged';
  }

  async function stageFile(request: StagingRequest) {
    const destinationPath = `${directory}/${request.path}`;
    await files.createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
    const missingReason = await copyMedia(request.media, destinationPath);
    if (missingReason) {
      await files.deletePath(destinationPath);
      counts.missingFileCount += 1;
    } else {
      counts.fileCount += 1;
      onFileStaged();
    }
    return { ...request, missingReason };
  }

  function appendChecksum(sha256: string, path: string): Promise<void> {
    return files.appendText(`${directory}/${CHECKSUM_FILE_NAME}`, `${sha256}  ${path}\n`);
  }

  return {
    counts,
    async stageMedia(requests) {
      const copies = requests.map(request => copySlots.runExclusive(() => stageFile(request)));
      // No copy may still be writing when a failure leads to the directory's deletion.
      await Promise.allSettled(copies);
      const results = new Map<string, StagingResult>();
      for (const { media, path, missingReason } of await Promise.all(copies)) {
        if (missingReason) {
          await files.appendText(
            `${directory}/${MISSING_LIST_FILE_NAME}`,
            `${missingReason}  ${path}\n`,
          );
          results.set(media.id, { file: null, missingReason });
        } else {
          await appendChecksum(media.sha256, path);
          results.set(media.id, { file: path });
        }
      }
      return results;
    },
    async completeChecksums(fileName) {
      const paths = counts.missingFileCount > 0 ? [fileName, MISSING_LIST_FILE_NAME] : [fileName];
      for (const path of paths) {
        await appendChecksum(await files.hashFile(`${directory}/${path}`), path);
      }
    },
  };
}
