import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { CatalogueError } from '@jurat/domain/errors';
import type { MediaStorage } from './mediaStorage';
import { hasSystemErrorCode, isDiskFullError } from './systemErrors';

const TEMPORARY_FILE_EXTENSION = '.jurat-tmp';

/** Another instance may share the directory, so only a file idle for this long is abandoned. */
const MAX_IDLE_MS = 60 * 60 * 1000;

/** Calls `action` with an unused path, and then removes whatever is left at that path. */
export async function runWithTemporaryFile<Result>(
  { temporaryDirectory }: MediaStorage,
  action: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(temporaryDirectory, randomUUID() + TEMPORARY_FILE_EXTENSION);
  try {
    await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });
    return await action(temporaryPath);
  } catch (error) {
    throw isDiskFullError(error) ? new CatalogueError('server_storage_full') : error;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function removeFileIfIdle(filePath: string): Promise<void> {
  try {
    const { mtimeMs } = await stat(filePath);
    if (Date.now() - mtimeMs > MAX_IDLE_MS) {
      await rm(filePath);
    }
  } catch (error) {
    // ENOENT: the file's upload finished after the directory was listed.
    if (!hasSystemErrorCode(error, 'ENOENT')) {
      throw error;
    }
  }
}

/** Removes the temporary files of a process that was killed during an upload. */
export async function removeAbandonedFiles({ temporaryDirectory }: MediaStorage): Promise<void> {
  await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });
  const fileNames = await readdir(temporaryDirectory);
  for (const fileName of fileNames.filter(name => name.endsWith(TEMPORARY_FILE_EXTENSION))) {
    await removeFileIfIdle(path.join(temporaryDirectory, fileName));
  }
}
