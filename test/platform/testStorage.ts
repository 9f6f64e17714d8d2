import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What a phone keeps when the app restarts. */
export interface TestStorage {
  rootDirectory: string;
  secrets: Map<string, string>;
}

let parentDirectory: string | undefined;

/** Deletes the files of every test platform. Runs after each Jest file, and when Node exits. */
export function deleteTestStorage(): void {
  if (parentDirectory) {
    rmSync(parentDirectory, { recursive: true, force: true, maxRetries: 3 });
    process.off('exit', deleteTestStorage);
    parentDirectory = undefined;
  }
}

export function createTestStorage(): TestStorage {
  if (!parentDirectory) {
    parentDirectory = mkdtempSync(join(tmpdir(), 'jurat-test-'));
    process.on('exit', deleteTestStorage);
  }
  return { rootDirectory: mkdtempSync(join(parentDirectory, 'device-')), secrets: new Map() };
}

/** Moves the files to another root directory, as iOS can when it updates an app. */
export function moveTestStorage(storage: TestStorage): TestStorage {
  const rootDirectory = `${storage.rootDirectory}-moved`;
  renameSync(storage.rootDirectory, rootDirectory);
  return { ...storage, rootDirectory };
}
