import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '../../src/platform/storage';
import { computeSha256 } from '../helpers/apiClient';
import type { TestStorage } from './testStorage';

const DEFAULT_FREE_BYTES = 10 * 1024 ** 3;

export interface TestFileSystem extends FileSystem {
  /** Sets what `getFreeBytes` reports. Writes still succeed. */
  setFreeBytes(freeBytes: number): void;
  /** While the disk is full, writes fail with ENOSPC, including those of the other fakes. */
  setDiskFull(isDiskFull: boolean): void;
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Writes `content` under a new name in `temporaryDirectory` and returns its path. */
  writeTemporaryFile(content: Uint8Array | string, extension?: string): Promise<string>;
}

export function createTestFileSystem(storage: TestStorage): TestFileSystem {
  const dataDirectory = join(storage.rootDirectory, 'data');
  const temporaryDirectory = join(storage.rootDirectory, 'temporary');
  mkdirSync(dataDirectory, { recursive: true });
  mkdirSync(temporaryDirectory, { recursive: true });
  const disk = { freeBytes: DEFAULT_FREE_BYTES, isFull: false };

  function assertDiskSpace(): void {
    if (disk.isFull) {
      throw Object.assign(new Error('ENOSPC: No space left on device'), { code: 'ENOSPC' });
    }
  }

  async function writeFile(path: string, content: Uint8Array | string): Promise<void> {
    assertDiskSpace();
    await fs.writeFile(path, content);
  }

  return {
    dataDirectory,
    temporaryDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    listDirectory: async path => (existsSync(path) ? fs.readdir(path) : []),
    hasFile: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    hashFile: async path => computeSha256(await fs.readFile(path)),
    async readBytes(path, offset, length) {
      const content = await fs.readFile(path);
      return new Uint8Array(content.subarray(offset, offset + length));
    },
    writeText: writeFile,
    async appendText(path, text) {
      assertDiskSpace();
      await fs.appendFile(path, text);
    },
    async copyFile(sourcePath, destinationPath) {
      assertDiskSpace();
      await fs.copyFile(sourcePath, destinationPath);
    },
    moveFile: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),
    deletePath: path => fs.rm(path, { recursive: true, force: true }),
    getFreeBytes: async () => (disk.isFull ? 0 : disk.freeBytes),
    getFileUri: async path => pathToFileURL(path).href,

    setFreeBytes(freeBytes) {
      disk.freeBytes = freeBytes;
    },
    setDiskFull(isDiskFull) {
      disk.isFull = isDiskFull;
    },
    writeFile,
    async writeTemporaryFile(content, extension = '') {
      const path = join(temporaryDirectory, randomUUID() + extension);
      await writeFile(path, content);
      return path;
    },
  };
}
