import type { Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { listMembers } from '../database/members';
import { STORE_MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { isCorruptionError } from '../database/salvage';
import { deleteSyncedRows, hasUnsyncedWork } from '../database/storeContents';
import type { Platform } from '../platform';
import type { SqlExecutor, SqliteConnection } from '../platform/sqlite';
import type { Unsubscribe } from '../platform/subscription';
import {
  deleteSalvagedDatabases,
  quarantineDatabase,
  salvageQuarantinedWork,
} from './recovery/quarantine';

/** The part of a store's directory for files that the server has not confirmed. */
export const UPLOAD_DIRECTORY = 'uploads';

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

export interface StoreLocation extends Pick<LocalStore, 'directory' | 'cacheDirectory'> {
  fileName: string;
  /** A file that names the owner's e-mail address and firm, which outlast a member id. */
  identityPath: string;
}

export interface ReleaseOptions {
  /** A store that is kept loses what the server also has. */
  deletesSyncedData: boolean;
  /** A store that is kept can never be transferred to a new account with the same address. */
  deletesIdentity?: boolean;
}

/** Whether all of a damaged database's unsynced work could be read. */
export type StoreRepair = 'complete' | 'partial';

function getStoresDirectory({ files }: Platform): string {
  return `${files.dataDirectory}/stores`;
}

export function getStoreLocation(
  platform: Platform,
  { serverUrl, memberId }: StoreOwner,
): StoreLocation {
  const storeName = encodeURIComponent(`${memberId}@${serverUrl}`).replaceAll('%', '_');
  const directory = `${getStoresDirectory(platform)}/${storeName}`;
  return {
    fileName: `${storeName}.sqlite`,
    directory,
    cacheDirectory: `${directory}/cache`,
    identityPath: `${directory}/identity.json`,
  };
}

/** Returns the ids of the members who have a store on this phone, for any server. */
export async function listStoreMemberIds(platform: Platform): Promise<Set<string>> {
  const storeNames = await platform.files.listDirectory(getStoresDirectory(platform));
  return new Set(storeNames.map(storeName => storeName.slice(0, storeName.indexOf('_'))));
}

/** Also completes a rebuild that was interrupted. */
async function openStoreDatabase(platform: Platform, location: StoreLocation) {
  const database = await openDatabase(platform.sqlite, location.fileName, STORE_MIGRATIONS);
  try {
    const isSalvageComplete = await salvageQuarantinedWork(platform, location, database);
    return { database, isSalvageComplete };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openLocalStore(platform: Platform, owner: StoreOwner): Promise<LocalStore> {
  const location = getStoreLocation(platform, owner);
  const { directory, cacheDirectory } = location;
  const { database } = await openStoreDatabase(platform, location);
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

async function deleteReleasedData(
  platform: Platform,
  owner: StoreOwner,
  { deletesSyncedData, deletesIdentity }: ReleaseOptions,
): Promise<void> {
  const location = getStoreLocation(platform, owner);
  const { fileName, directory, cacheDirectory, identityPath } = location;
  if (deletesIdentity) {
    await platform.files.deletePath(identityPath);
  }
  if (deletesSyncedData) {
    await platform.files.deletePath(cacheDirectory);
  }
  // After a rebuild, a file that waits to be uploaded has no row until a session opens.
  const uploadFileNames = await platform.files.listDirectory(`${directory}/${UPLOAD_DIRECTORY}`);
  const { database } = await openStoreDatabase(platform, location);
  try {
    if (uploadFileNames.length > 0 || (await hasUnsyncedWork(database))) {
      if (deletesSyncedData) {
        await deleteSalvagedDatabases(platform, location);
        await database.runTransaction(deleteSyncedRows);
        // Deleted rows stay readable in the file's free pages until it is rewritten.
        await database.execute('VACUUM');
      }
      return;
    }
  } finally {
    await database.close();
  }
  await deleteSalvagedDatabases(platform, location);
  await platform.files.deletePath(directory);
  await platform.sqlite.deleteDatabase(fileName);
}

/** Replaces a closed, damaged database with a new one that holds only its unsynced work. */
export async function rebuildLocalStore(
  platform: Platform,
  owner: StoreOwner,
): Promise<StoreRepair> {
  const location = getStoreLocation(platform, owner);
  await quarantineDatabase(platform, location);
  const { database, isSalvageComplete } = await openStoreDatabase(platform, location);
  await database.close();
  return isSalvageComplete ? 'complete' : 'partial';
}

/** Deletes a closed store, unless it holds work that exists nowhere else. */
export async function releaseLocalStore(
  platform: Platform,
  owner: StoreOwner,
  options: ReleaseOptions,
): Promise<void> {
  try {
    await deleteReleasedData(platform, owner, options);
  } catch (error) {
    if (!options.deletesSyncedData || !isCorruptionError(error)) {
      throw error;
    }
    // Rows cannot be deleted from a corrupt file, so the unsynced work moves out of it instead.
    await rebuildLocalStore(platform, owner);
    await deleteReleasedData(platform, owner, options);
  }
}
