import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';
import type { Platform } from '../../platform';
import type { ExportAudit } from '../exportAudit';
import type { LocalStore } from '../localStore';
import type { MediaFileProvider } from '../media/mediaFileProvider';
import { estimateBackup, type BackupScope } from './estimateBackup';
import { createStagingArea, throwIfAborted } from './stagingArea';
import { writeCasesJson } from './writeCasesJson';

const CASES_FILE_NAME = 'cases.json';

export interface BackupProgress {
  stage: 'collecting' | 'archiving';
  /** Of the stage, from 0 to 1. */
  fraction: number;
}

type ProgressListener = (progress: BackupProgress) => void;

export interface Backup {
  path: string;
  fileName: string;
  sizeBytes: number;
  caseCount: number;
  fileCount: number;
  missingFileCount: number;
}

export interface BackupExporter {
  /** Counts the previous archive as free space, because the next export deletes it. */
  getAvailableBytes(): Promise<number>;
  /** Builds the archive and records the export. Resolves `null` if it is cancelled. */
  exportBackup(scope: BackupScope, onProgress: ProgressListener): Promise<Backup | null>;
  /** Resolves once the running export, if any, has ended and deleted its files. */
  cancelExport(): Promise<void>;
}

interface BackupExporterOptions {
  platform: Platform;
  store: LocalStore;
  mediaFiles: MediaFileProvider;
  exportAudit: ExportAudit;
}

export function createBackupExporter(options: BackupExporterOptions): BackupExporter {
  const { platform, store, mediaFiles, exportAudit } = options;
  const { files, zipArchiver } = platform;
  const outputDirectory = `${files.temporaryDirectory}/backup`;
  const stagingDirectory = `${outputDirectory}/staging`;
  const exportLock = new Mutex();
  let abortController = new AbortController();

  async function getAvailableBytes(): Promise<number> {
    let availableBytes = await files.getFreeBytes();
    for (const entryName of await files.listDirectory(outputDirectory)) {
      availableBytes += await files.getFileSize(`${outputDirectory}/${entryName}`);
    }
    return availableBytes;
  }

  async function stageContents(
    scope: BackupScope,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ) {
    const estimate = await store.database.runTransaction(database =>
      estimateBackup(database, scope),
    );
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < estimate.requiredFreeBytes) {
      throw new Error(`ENOSPC: ${estimate.requiredFreeBytes} bytes required, ${freeBytes} free`);
    }

    let itemCount = 0;
    function incrementProgress(): void {
      itemCount += 1;
      const fraction = Math.min(1, itemCount / (estimate.caseCount + estimate.fileCount));
      onProgress({ stage: 'collecting', fraction });
    }

    await files.createDirectory(stagingDirectory);
    const stagingArea = createStagingArea({
      files,
      mediaFiles,
      directory: stagingDirectory,
      canDownload: scope.canDownload,
      signal,
      onFileStaged: incrementProgress,
    });
    const caseCount = await writeCasesJson({
      store,
      dateRange: scope.dateRange,
      stagingArea,
      signal,
      appendText: text => files.appendText(`${stagingDirectory}/${CASES_FILE_NAME}`, text),
      onCaseWritten: incrementProgress,
    });
    await stagingArea.completeChecksums(CASES_FILE_NAME);
    return { caseCount, ...stagingArea.counts };
  }

  async function buildArchive(
    scope: BackupScope,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ): Promise<Backup> {
    // Another app can read an archive long after the share sheet closes, so it stays until now.
    await files.deletePath(outputDirectory);
    const counts = await stageContents(scope, onProgress, signal);
    const fileName = `jurat-backup-${format(new Date(), 'yyyy-MM-dd-HHmm')}.zip`;
    const path = `${outputDirectory}/${fileName}`;
    const handleZipProgress = (fraction: number) => onProgress({ stage: 'archiving', fraction });
    await zipArchiver.zipDirectory(stagingDirectory, path, handleZipProgress, signal);
    await files.deletePath(stagingDirectory);
    throwIfAborted(signal);
    await exportAudit.recordExport({ kind: 'backup', caseCount: counts.caseCount });
    return { path, fileName, sizeBytes: await files.getFileSize(path), ...counts };
  }

  return {
    getAvailableBytes,
    exportBackup(scope, onProgress) {
      const { signal } = abortController;
      return exportLock.runExclusive(async () => {
        try {
          return await buildArchive(scope, onProgress, signal);
        } catch (error) {
          await files.deletePath(outputDirectory);
          if (signal.aborted) {
            return null;
          }
          throw error;
        }
      });
    },
    cancelExport() {
      abortController.abort();
      abortController = new AbortController();
      return exportLock.waitForUnlock();
    },
  };
}
