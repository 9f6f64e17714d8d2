import { STORAGE_NAMESPACE } from '../device/deviceName';
import { getDeviceState } from '../device/deviceState';

// Path-based access to this device's part of the origin private file system (OPFS).

export const DATA_DIRECTORY = '/data';
export const TEMPORARY_DIRECTORY = '/temporary';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export async function openDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of [STORAGE_NAMESPACE, ...path.split('/').filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export function openParentDirectory(path: string): Promise<FileSystemDirectoryHandle> {
  return openDirectory(path.slice(0, path.lastIndexOf('/')));
}

export async function readFile(path: string): Promise<File> {
  const directory = await openParentDirectory(path);
  const handle = await directory.getFileHandle(getBaseName(path));
  return handle.getFile();
}

/** As on the phone, the parent directory must exist. */
export async function writeFile(path: string, content: Blob): Promise<void> {
  if (getDeviceState().isStorageFull) {
    throw new Error(`ENOSPC: no space left on device, write '${path}'`);
  }
  const directory = await openParentDirectory(path);
  const handle = await directory.getFileHandle(getBaseName(path), { create: true });
  await content.stream().pipeTo(await handle.createWritable());
}

/** Returns the path of the new file. */
export async function writeTemporaryFile(content: Blob, extension: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  await writeFile(path, content);
  return path;
}
