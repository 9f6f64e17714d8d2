import * as NativeFs from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../storage';
import { convertPathToUri } from './fileUri';

// Subdirectories, because other libraries keep their own files in both parents.
const DATA_DIRECTORY = `${NativeFs.DocumentDirectoryPath}/data`;
const TEMPORARY_DIRECTORY = `${NativeFs.CachesDirectoryPath}/temporary`;

function createDirectory(path: string): Promise<void> {
  // The option applies to iOS. Android's manifest disables backups for the whole app.
  return NativeFs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Precedes every write: the OS can purge the temporary directory while the app is running. */
export async function createBaseDirectories(): Promise<void> {
  await Promise.all([createDirectory(DATA_DIRECTORY), createDirectory(TEMPORARY_DIRECTORY)]);
}

async function getFileSize(path: string): Promise<number> {
  const { size } = await NativeFs.stat(path);
  return size;
}

async function deletePath(path: string): Promise<void> {
  try {
    await NativeFs.unlink(path);
  } catch (error) {
    if (await NativeFs.exists(path)) {
      throw error;
    }
  }
}

/** iOS refuses to overwrite. Without a source, the destination may be the only copy, so it stays. */
async function prepareDestination(sourcePath: string, destinationPath: string): Promise<void> {
  if (!(await NativeFs.exists(sourcePath))) {
    throw new Error('sourcePath does not exist');
  }
  await createBaseDirectories();
  await deletePath(destinationPath);
}

export const files: FileSystem = {
  dataDirectory: DATA_DIRECTORY,
  temporaryDirectory: TEMPORARY_DIRECTORY,
  deletePath,
  getFileSize,
  getFileUri: async path => convertPathToUri(path),
  hasFile: path => NativeFs.exists(path),
  hashFile: path => NativeFs.hash(path, 'sha256'),

  async createDirectory(path) {
    await createBaseDirectories();
    await createDirectory(path);
  },

  async listDirectory(path) {
    return (await NativeFs.exists(path)) ? NativeFs.readdir(path) : [];
  },

  async readBytes(path, offset, length) {
    // iOS reads the whole file for a length of 0, and Android rejects a read at the end of a file.
    const byteCount = Math.min(length, (await getFileSize(path)) - offset);
    if (byteCount <= 0) {
      return new Uint8Array();
    }
    // The library's 'ascii' is Latin-1: one character per byte, with the high bit preserved.
    const characters = await NativeFs.read(path, byteCount, offset, 'ascii');
    return Uint8Array.from(characters, character => character.charCodeAt(0));
  },

  async writeText(path, text) {
    await createBaseDirectories();
    await NativeFs.writeFile(path, text, 'utf8');
  },

  async appendText(path, text) {
    await createBaseDirectories();
    await NativeFs.appendFile(path, text, 'utf8');
  },

  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(sourcePath, destinationPath);
    await NativeFs.copyFile(sourcePath, destinationPath);
  },

  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(sourcePath, destinationPath);
    await NativeFs.moveFile(sourcePath, destinationPath);
  },

  async getFreeBytes() {
    const { freeSpace } = await NativeFs.getFSInfo();
    return freeSpace;
  },
};
