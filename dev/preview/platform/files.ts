import type { FileSystem } from '../../../src/platform/storage';
import { getDeviceState } from '../device/deviceState';
import {
  DATA_DIRECTORY,
  getBaseName,
  openDirectory,
  openParentDirectory,
  readFile,
  TEMPORARY_DIRECTORY,
  writeFile,
} from './opfs';

const FREE_BYTES = 32 * 1024 ** 3;

/** As on the phone, a missing file has a URI, and the image fails to load. */
const MISSING_FILE_URI = 'data:,';

const fileUrisByVersion = new Map<string, string>();

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

function findFile(path: string): Promise<File | null> {
  return readFile(path).catch(ignoreNotFound);
}

async function listDirectory(path: string): Promise<string[]> {
  const directory = await openDirectory(path).catch(ignoreNotFound);
  return directory ? Array.fromAsync(directory.keys()) : [];
}

async function hashFile(path: string): Promise<string> {
  const file = await readFile(path);
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await writeFile(destinationPath, await readFile(sourcePath));
}

async function deletePath(path: string): Promise<void> {
  const directory = await openParentDirectory(path).catch(ignoreNotFound);
  await directory?.removeEntry(getBaseName(path), { recursive: true }).catch(ignoreNotFound);
}

async function getFileUri(path: string): Promise<string> {
  const file = await findFile(path);
  if (!file) {
    return MISSING_FILE_URI;
  }
  const version = `${path}@${file.lastModified}`;
  const uri = fileUrisByVersion.get(version) ?? URL.createObjectURL(file);
  fileUrisByVersion.set(version, uri);
  return uri;
}

export async function createFileSystem(): Promise<FileSystem> {
  await openDirectory(DATA_DIRECTORY, { create: true });
  await openDirectory(TEMPORARY_DIRECTORY, { create: true });

  return {
    dataDirectory: DATA_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    async createDirectory(path) {
      await openDirectory(path, { create: true });
    },
    listDirectory,
    hasFile: async path => (await findFile(path)) !== null,
    getFileSize: async path => (await readFile(path)).size,
    hashFile,
    async readBytes(path, offset, length) {
      const file = await readFile(path);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },
    writeText: (path, text) => writeFile(path, new Blob([text])),
    async appendText(path, text) {
      const existingFile = await findFile(path);
      await writeFile(path, new Blob([existingFile ?? '', text]));
    },
    copyFile,
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await deletePath(sourcePath);
    },
    deletePath,
    getFreeBytes: async () => (getDeviceState().isStorageFull ? 0 : FREE_BYTES),
    getFileUri,
  };
}
