import { replaceQueuedAssignee, requeueAcceptedEntries } from '../../database/outbox';
import { isCorruptionError } from '../../database/salvage';
import type { Platform } from '../../platform';
import {
  getStoreLocation,
  listStoreMemberIds,
  openLocalStore,
  UPLOAD_DIRECTORY,
  type StoreOwner,
} from '../localStore';
import type { Account } from '../session/session';
import { deleteSalvagedDatabases, quarantineDatabase } from './quarantine';

// A restore of the server loses the accounts created after the backup. Such a user signs up again
// and gets a new member id, and so a new store, while their work is still in the former one.

/** Returns the owners of the other stores whose identity file equals that of `owner`. */
async function listFormerOwners(platform: Platform, owner: StoreOwner): Promise<StoreOwner[]> {
  const { files } = platform;
  const identityHash = await files.hashFile(getStoreLocation(platform, owner).identityPath);
  const formerOwners: StoreOwner[] = [];
  for (const memberId of await listStoreMemberIds(platform)) {
    const candidate = { serverUrl: owner.serverUrl, memberId };
    const { identityPath } = getStoreLocation(platform, candidate);
    if (
      memberId !== owner.memberId &&
      (await files.hasFile(identityPath)) &&
      (await files.hashFile(identityPath)) === identityHash
    ) {
      formerOwners.push(candidate);
    }
  }
  return formerOwners;
}

/** Runs in the former database, because only its case rows hold the references to claim. */
async function requeueFormerMutations(
  platform: Platform,
  formerOwner: StoreOwner,
  newMemberId: string,
): Promise<void> {
  const { database } = await openLocalStore(platform, formerOwner);
  try {
    await requeueAcceptedEntries(database);
    await replaceQueuedAssignee(database, formerOwner.memberId, newMemberId);
  } finally {
    await database.close();
  }
}

/** The former directory goes last, so that an interrupted transfer is repeated. */
async function transferStore(
  platform: Platform,
  formerOwner: StoreOwner,
  owner: StoreOwner,
): Promise<void> {
  const { files } = platform;
  const source = getStoreLocation(platform, formerOwner);
  const target = getStoreLocation(platform, owner);
  await requeueFormerMutations(platform, formerOwner, owner.memberId).catch(error => {
    // The readable rows of a corrupt database are still salvaged.
    if (!isCorruptionError(error)) {
      throw error;
    }
  });
  await files.createDirectory(`${target.directory}/${UPLOAD_DIRECTORY}`);
  for (const fileName of await files.listDirectory(`${source.directory}/${UPLOAD_DIRECTORY}`)) {
    const relativePath = `${UPLOAD_DIRECTORY}/${fileName}`;
    await files.moveFile(
      `${source.directory}/${relativePath}`,
      `${target.directory}/${relativePath}`,
    );
  }
  // The new store copies a quarantined database's unsynced rows, and no others, when it opens.
  await quarantineDatabase(platform, { ...target, fileName: source.fileName });
  await deleteSalvagedDatabases(platform, source);
  await files.deletePath(source.directory);
}

/**
 * Writes the identity file of the closed store of `account`, then moves into that store the work
 * that the same e-mail address did in the same firm under another member id.
 */
export async function transferFormerStores(
  platform: Platform,
  account: Account,
  firmId: string,
): Promise<void> {
  const { directory, identityPath } = getStoreLocation(platform, account);
  await platform.files.createDirectory(directory);
  await platform.files.writeText(identityPath, JSON.stringify({ email: account.email, firmId }));
  for (const formerOwner of await listFormerOwners(platform, account)) {
    await transferStore(platform, formerOwner, account);
  }
}
