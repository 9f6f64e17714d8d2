import { mkdir, open, rename } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './mediaStorage';
import { hasSystemErrorCode } from './systemErrors';

async function fsyncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A new file survives a power failure only if every directory entry that leads to it does. */
async function fsyncParentDirectories(filePath: string, rootDirectory: string): Promise<void> {
  let directory = filePath;
  while (directory.length > rootDirectory.length) {
    directory = path.dirname(directory);
    await fsyncPath(directory);
  }
}

export function createDirectoryStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = path.resolve(mediaDirectory);
  return {
    // On the same file system as the stored files, so that `rename` is atomic.
    temporaryDirectory: path.join(rootDirectory, 'tmp'),

    async storeFile(key, temporaryPath) {
      const filePath = path.join(rootDirectory, key);
      await fsyncPath(temporaryPath);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await rename(temporaryPath, filePath);
      await fsyncParentDirectories(filePath, rootDirectory);
    },

    async openFile(key) {
      try {
        const handle = await open(path.join(rootDirectory, key));
        const { size } = await handle.stat();
        return { stream: handle.createReadStream(), sizeBytes: size };
      } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT')) {
          return null;
        }
        throw error;
      }
    },
  };
}
