import type { Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { listMembers } from '../database/members';
import { STORE_MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { requeueAcceptedEntries } from '../database/outbox';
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
  /** The accepted mutations become unsynced work again, in case a restore has lost them. */
  requeuesAcceptedMutations?: boolean;
}

/** Whether all of a damaged database's unsynced work could be read. */
export type StoreRepair = 'complete' | 'partial';

function getStoresDirectory({ files }: Platform): string {
  return `${files.dataDirectory}/stores`;
}

function getStoreName({ serverUrl, memberId }: StoreOwner): string {
  return encodeURIComponent(`${memberId}@${serverUrl}`).replaceAll('%', '_');
}

function getLocationByName(platform: Platform, storeName: string): StoreLocation {
  const directory = `${getStoresDirectory(platform)}/${storeName}`;
  return {
    fileName: `${storeName}.sqlite`,
    directory,
    cacheDirectory: `${directory}/cache`,
    identityPath: `${directory}/identity.json`,
  };
}

export function getStoreLocation(platform: Platform, owner: StoreOwner): StoreLocation {
  return getLocationByName(platform, getStoreName(owner));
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
  location: StoreLocation,
  { deletesSyncedData, deletesIdentity, requeuesAcceptedMutations }: ReleaseOptions,
): Promise<void> {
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
    if (requeuesAcceptedMutations) {
      // This copies each case's reference into its mutations, so it precedes the deletion.
      await requeueAcceptedEntries(database);
    }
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

async function rebuildDatabase(platform: Platform, location: StoreLocation): Promise<StoreRepair> {
  await quarantineDatabase(platform, location);
  const { database, isSalvageComplete } = await openStoreDatabase(platform, location);
  await database.close();
  return isSalvageComplete ? 'complete' : 'partial';
}

/** Replaces a closed, damaged database with a new one that holds only its unsynced work. */
export function rebuildLocalStore(platform: Platform, owner: StoreOwner): Promise<StoreRepair> {
  return rebuildDatabase(platform, getStoreLocation(platform, owner));
}

async function releaseLocation(
  platform: Platform,
  location: StoreLocation,
  options: ReleaseOptions,
): Promise<void> {
  try {
    await deleteReleasedData(platform, location, options);
  } catch (error) {
    if (!options.deletesSyncedData || !isCorruptionError(error)) {
      throw error;
    }
    // Rows cannot be deleted from a corrupt file, so the unsynced work moves out of it instead.
    await rebuildDatabase(platform, location);
    await deleteReleasedData(platform, location, options);
  }
}

/** Deletes a closed store, unless it holds work that exists nowhere else. */
export function releaseLocalStore(
  platform: Platform,
  owner: StoreOwner,
  options: ReleaseOptions,
): Promise<void> {
  return releaseLocation(platform, getStoreLocation(platform, owner), options);
}

/**
 * Deletes the downloaded data of every store but that of `currentOwner`. The phone has no token
 * for those stores, so no server can order their deletion. The next call repeats one that fails.
 */
export async function releaseOtherStores(
  platform: Platform,
  currentOwner: StoreOwner | null,
): Promise<void> {
  const currentStoreName = currentOwner && getStoreName(currentOwner);
  const storeNames = await platform.files.listDirectory(getStoresDirectory(platform));
  const options = { deletesSyncedData: true, requeuesAcceptedMutations: true };
  for (const storeName of storeNames.filter(name => name !== currentStoreName)) {
    const location = getLocationByName(platform, storeName);
    await releaseLocation(platform, location, options).catch(platform.crashReporter.recordError);
  }
}
