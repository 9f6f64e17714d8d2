import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startDevice, stopDevice, type TestDevice } from './testDevice';

const PAGE_SIZE = 8192;

/** Quits the app, lets `damageContent` edit the bytes of its store, and launches it again. */
export async function restartWithDamage(
  device: TestDevice,
  damageContent: (content: Buffer) => void,
): Promise<TestDevice> {
  const { databaseDirectory } = device.platform.sqlite;
  const { memberId } = device.session.account;
  await stopDevice(device);
  const [fileName = ''] = readdirSync(databaseDirectory).filter(name => name.startsWith(memberId));
  const path = join(databaseDirectory, fileName);
  const content = readFileSync(path);
  damageContent(content);
  writeFileSync(path, content);
  return startDevice(device.serverUrl, device.platform.storage);
}

/** Leaves a file that SQLite cannot open at all. */
export function overwriteHeader(content: Buffer): void {
  content.fill(0xff, 0, PAGE_SIZE);
}

/** Leaves a file that opens, in which every page that holds `text` is unreadable. */
export function overwritePagesWith(text: string) {
  return (content: Buffer) => {
    while (content.includes(text)) {
      const pageOffset = Math.floor(content.indexOf(text) / PAGE_SIZE) * PAGE_SIZE;
      content.fill(0xff, pageOffset, pageOffset + PAGE_SIZE);
    }
  };
}

/**
 * Simulates the end of the process: after `operationLimit` file operations and transactions, every
 * further one fails. Returns a function that counts the operations attempted.
 */
export function interruptStorage({ platform }: TestDevice, operationLimit: number): () => number {
  const { files, sqlite } = platform;
  const { openDatabase } = sqlite;
  let operationCount = 0;

  function limitOperation<Input extends unknown[], Result>(
    operation: (...input: Input) => Promise<Result>,
  ) {
    return async (...input: Input) => {
      operationCount += 1;
      if (operationCount > operationLimit) {
        throw new Error(`Interrupted after ${operationLimit} operations`);
      }
      return operation(...input);
    };
  }

  files.createDirectory = limitOperation(files.createDirectory);
  files.deletePath = limitOperation(files.deletePath);
  files.moveFile = limitOperation(files.moveFile);
  files.writeText = limitOperation(files.writeText);
  sqlite.renameDatabase = limitOperation(sqlite.renameDatabase);
  sqlite.openDatabase = limitOperation(async (fileName: string) => {
    const connection = await openDatabase(fileName);
    return { ...connection, runTransaction: limitOperation(connection.runTransaction) };
  });
  return () => operationCount;
}
