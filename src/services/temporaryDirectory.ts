import type { FileSystem } from '../platform/storage';

/** Deletes what a session left there: backups, shared copies and partial downloads. */
export async function clearTemporaryDirectory(files: FileSystem): Promise<void> {
  for (const entryName of await files.listDirectory(files.temporaryDirectory)) {
    await files.deletePath(`${files.temporaryDirectory}/${entryName}`);
  }
}
