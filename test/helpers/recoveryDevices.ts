import type { TestUser } from './apiClient';
import { takePhoto } from './deviceMedia';
import { overwritePagesWith, restartWithDamage } from './storeDamage';
import { addNote, addSyncedCase, createSignedInDevice, type TestDevice } from './testDevice';

export const PENDING_NOTE = 'The door was locked';

export async function runRecovery({ runtime: { recovery } }: TestDevice) {
  await recovery.runRecovery();
  return recovery.state.getState();
}

/** Returns a phone of `member` with a synced case, in which a note and a photo are pending. */
export async function createDeviceWithPendingWork(member: TestUser) {
  const device = await createSignedInDevice(member);
  const caseId = await addSyncedCase(device);
  await addNote(device, caseId, PENDING_NOTE);
  const photo = await takePhoto(device, caseId);
  return { device, caseId, photo };
}

/** Damages a table that holds no unsynced work, and that opening the store does not read. */
export async function restartWithCorruptTable(device: TestDevice): Promise<TestDevice> {
  await device.session.store.database.execute("INSERT INTO stale_rows VALUES ('damage marker')");
  return restartWithDamage(device, overwritePagesWith('damage marker'));
}

export async function createCorruptDevice(member: TestUser) {
  const { device, ...pendingWork } = await createDeviceWithPendingWork(member);
  return { device: await restartWithCorruptTable(device), ...pendingWork };
}
