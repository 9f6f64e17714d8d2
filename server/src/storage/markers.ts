import { writeFile } from 'node:fs/promises';
import type { MediaStorage } from './mediaStorage';
import { runWithTemporaryFile } from './temporaryFiles';

// A marker is a file whose key records a fact. Restoring the database never rolls one back.

export async function hasMarker(storage: MediaStorage, key: string): Promise<boolean> {
  const file = await storage.openFile(key);
  file?.stream.destroy();
  return file !== null;
}

export async function storeMarker(storage: MediaStorage, key: string): Promise<void> {
  if (await hasMarker(storage, key)) {
    return;
  }
  await runWithTemporaryFile(storage, async temporaryPath => {
    await writeFile(temporaryPath, key);
    await storage.storeFile(key, temporaryPath);
  });
}
