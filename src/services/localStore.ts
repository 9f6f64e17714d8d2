import type { Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { listMembers } from '../database/members';
import { STORE_MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { deleteSyncedRows, hasUnsyncedWork } from '../database/storeContents';
import type { Platform } from '../platform';
import type { SqlExecutor, SqliteConnection } from '../platform/sqlite';
import type { Unsubscribe } from '../platform/subscription';

/** A phone has one store per member and server. */
export interface StoreOwner {
  serverUrl: string;
  memberId: string;
}

export interface LocalStore {
  memberId: string;
  database: SqliteConnection;
  /** Holds the store's files. Paths in the database are relative to it. */
  directory: string;
  /** The part of `directory` for files that the server also has. */
  cacheDirectory: string;
  /** Runs a transaction, then tells the subscribers, so that screens read the store again. */
  runWrite<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  subscribe(listener: () => void): Unsubscribe;
}

function getStoreLocation({ files }: Platform, { serverUrl, memberId }: StoreOwner) {
  const storeName = encodeURIComponent(`${memberId}@${serverUrl}`).replaceAll('%', '_');
  const directory = `${files.dataDirectory}/stores/${storeName}`;
  return { fileName: `${storeName}.sqlite`, directory, cacheDirectory: `${directory}/cache` };
}

export async function openLocalStore(platform: Platform, owner: StoreOwner): Promise<LocalStore> {
  const { fileName, directory, cacheDirectory } = getStoreLocation(platform, owner);
  const database = await openDatabase(platform.sqlite, fileName, STORE_MIGRATIONS);
  const listeners = new Set<() => void>();
  return {
    memberId: owner.memberId,
    database,
    directory,
    cacheDirectory,
    async runWrite(callback) {
      const result = await database.runTransaction(callback);
      listeners.forEach(listener => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the store's owner, as the actor of its mutations, and the firm's members. */
export async function loadTeam(
  database: SqlExecutor,
  memberId: string,
): Promise<{ actor: Member; members: Member[] }> {
  const members = await listMembers(database);
  const actor = findById(members, memberId);
  if (!actor) {
    throw new Error(`Table members has no row for the store's owner ${memberId}`);
  }
  return { actor, members };
}

/**
 * Deletes a closed store, unless it holds work that exists nowhere else. A store that is kept
 * still loses what the server also has if `deletesSyncedData` is set.
 */
export async function releaseLocalStore(
  platform: Platform,
  owner: StoreOwner,
  { deletesSyncedData }: { deletesSyncedData: boolean },
): Promise<void> {
  const { fileName, directory, cacheDirectory } = getStoreLocation(platform, owner);
  if (deletesSyncedData) {
    await platform.files.deletePath(cacheDirectory);
  }
  const database = await openDatabase(platform.sqlite, fileName, STORE_MIGRATIONS);
  try {
    if (await hasUnsyncedWork(database)) {
      if (deletesSyncedData) {
        await database.runTransaction(deleteSyncedRows);
        // Deleted rows stay readable in the file's free pages until it is rewritten.
        await database.execute('VACUUM');
      }
      return;
    }
  } finally {
    await database.close();
  }
  await platform.files.deletePath(directory);
  await platform.sqlite.deleteDatabase(fileName);
}

/** Renames a database that cannot be opened, so that a new one can replace it. */
export async function quarantineLocalStore(platform: Platform, owner: StoreOwner): Promise<void> {
  const { fileName } = getStoreLocation(platform, owner);
  await platform.sqlite.renameDatabase(fileName, `damaged-${Date.now()}-${fileName}`);
}
