import { copyUnsyncedRows } from '../../database/salvage';
import type { Platform } from '../../platform';
import type { SqliteConnection } from '../../platform/sqlite';
import { getFailureCode } from '../failureCode';
import type { StoreLocation } from '../localStore';

/**
 * Each quarantined database has an empty marker file of the same name. The marker moves from
 * `pending` to `salvaged` once the unsynced work has been copied, so an interrupted copy resumes.
 */
function getMarkerDirectory({ directory }: StoreLocation, stage: 'pending' | 'salvaged'): string {
  return `${directory}/quarantine/${stage}`;
}

/** Renames a closed database, so that a new one can replace it. */
export async function quarantineDatabase(
  { files, sqlite, createUuid }: Platform,
  location: StoreLocation,
): Promise<void> {
  const damagedFileName = `damaged-${createUuid()}.sqlite`;
  const pendingDirectory = getMarkerDirectory(location, 'pending');
  // The cache's index is in the damaged database.
  await files.deletePath(location.cacheDirectory);
  await files.createDirectory(pendingDirectory);
  await files.writeText(`${pendingDirectory}/${damagedFileName}`, '');
  await sqlite.renameDatabase(location.fileName, damagedFileName);
}

async function salvageDatabase(
  { sqlite }: Platform,
  damagedFileName: string,
  target: SqliteConnection,
): Promise<boolean> {
  let source: SqliteConnection;
  try {
    source = await sqlite.openDatabase(damagedFileName);
  } catch (error) {
    // A full disk says nothing about the file, which the next attempt may be able to read.
    if (getFailureCode(error) === 'device_storage_full') {
      throw error;
    }
    return false;
  }
  try {
    return await target.runTransaction(transaction => copyUnsyncedRows(source, transaction));
  } finally {
    await source.close();
  }
}

/** Completes each pending copy into `target`. Resolves `false` if some work could not be read. */
export async function salvageQuarantinedWork(
  platform: Platform,
  location: StoreLocation,
  target: SqliteConnection,
): Promise<boolean> {
  const { files } = platform;
  const pendingDirectory = getMarkerDirectory(location, 'pending');
  const salvagedDirectory = getMarkerDirectory(location, 'salvaged');
  const results: boolean[] = [];
  for (const fileName of await files.listDirectory(pendingDirectory)) {
    results.push(await salvageDatabase(platform, fileName, target));
    await files.createDirectory(salvagedDirectory);
    await files.moveFile(`${pendingDirectory}/${fileName}`, `${salvagedDirectory}/${fileName}`);
  }
  return results.every(Boolean);
}

export async function deleteSalvagedDatabases(
  { files, sqlite }: Platform,
  location: StoreLocation,
): Promise<void> {
  for (const fileName of await files.listDirectory(getMarkerDirectory(location, 'salvaged'))) {
    await sqlite.deleteDatabase(fileName);
  }
}
