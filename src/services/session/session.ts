import type { Membership } from '@jurat/domain/api/account';
import type { Firm, Member } from '@jurat/domain/model/firm';
import type { ApiClient } from '../../api/apiClient';
import { listFirms, upsertFirms } from '../../database/firms';
import { upsertMembers } from '../../database/members';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/sqlite';
import { combineSubscriptions, type Unsubscribe } from '../../platform/subscription';
import { createBackupExporter, type BackupExporter } from '../backup/backupExporter';
import { createExportAudit, type ExportAudit } from '../exportAudit';
import { loadTeam, openLocalStore, type LocalStore, type StoreOwner } from '../localStore';
import { openMediaServices, type MediaServices } from '../media/mediaServices';
import type { Preferences } from '../preferences';
import { transferFormerStores } from '../recovery/formerStores';
import { createReminderScheduler, type ReminderScheduler } from '../reminders/reminderScheduler';
import { createMutationWriter, type MutationWriter } from '../sync/mutationWriter';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { createSyncScheduler, type SyncScheduler } from '../sync/syncScheduler';

export interface Account extends StoreOwner {
  email: string;
}

export interface FirmContext {
  firm: Firm;
  /** The signed-in member. */
  actor: Member;
  /** Deactivated and deleted members too. */
  members: Member[];
}

/** The store and services of one signed-in member. */
export interface Session extends MediaServices {
  account: Account;
  /** As it was when the session opened; screens follow later changes through `useFirmContext`. */
  initialFirmContext: FirmContext;
  platform: Platform;
  api: ApiClient;
  store: LocalStore;
  writer: MutationWriter;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
  exportAudit: ExportAudit;
  backupExporter: BackupExporter;
  reminderScheduler: ReminderScheduler;
  /** Starts the work that runs unprompted while the app is open. */
  startAutomaticTasks(): Unsubscribe;
  /** Sends what is queued, once; for the OS's background task. */
  runBackgroundTasks(): Promise<void>;
  close(): Promise<void>;
}

export async function loadFirmContext(
  database: SqlExecutor,
  memberId: string,
): Promise<FirmContext> {
  const [firm] = await listFirms(database);
  if (!firm) {
    throw new Error('Table firms has no row');
  }
  return { firm, ...(await loadTeam(database, memberId)) };
}

async function createSession(
  platform: Platform,
  preferences: Preferences,
  api: ApiClient,
  account: Account,
  store: LocalStore,
): Promise<Session> {
  const initialFirmContext = await loadFirmContext(store.database, account.memberId);
  const syncEngine = await createSyncEngine(platform, store, api);
  const syncScheduler = createSyncScheduler(platform, syncEngine);
  const writer = createMutationWriter({
    store,
    createUuid: platform.createUuid,
    requestSync: syncScheduler.requestSync,
  });
  const media = await openMediaServices({
    platform,
    store,
    api,
    writer,
    syncEngine,
    requestSync: syncScheduler.requestSync,
  });
  const exportAudit = createExportAudit({
    platform,
    store,
    api,
    syncEngine,
    requestSync: syncScheduler.requestSync,
  });
  const { mediaFiles } = media.services;
  const backupExporter = createBackupExporter({ platform, store, mediaFiles, exportAudit });
  const reminderScheduler = createReminderScheduler(platform, preferences, store);

  return {
    account,
    initialFirmContext,
    platform,
    api,
    store,
    writer,
    syncEngine,
    syncScheduler,
    exportAudit,
    backupExporter,
    reminderScheduler,
    ...media.services,
    startAutomaticTasks() {
      return combineSubscriptions(
        media.start(),
        exportAudit.start(),
        reminderScheduler.start(),
        syncScheduler.start(),
      );
    },
    async runBackgroundTasks() {
      await media.retryUnsavedPhotos();
      await syncEngine.runSync();
      await reminderScheduler.updateSchedule();
      await exportAudit.sendPendingExports();
      await media.runBackgroundTasks();
    },
    async close() {
      const shutdown = Promise.all([
        syncEngine.stop(),
        media.stop(),
        exportAudit.stop(),
        reminderScheduler.stop(),
        backupExporter.cancelExport(),
      ]);
      api.abortRequests();
      await shutdown;
      await store.database.close();
    },
  };
}

/** `membership` seeds the store after a sign-in, so that the app works before the first pull. */
export async function openSession(
  platform: Platform,
  preferences: Preferences,
  api: ApiClient,
  account: Account,
  membership?: Membership,
): Promise<Session> {
  if (membership) {
    await transferFormerStores(platform, account, membership.firm.id);
  }
  const store = await openLocalStore(platform, account);
  try {
    if (membership) {
      await store.runWrite(async transaction => {
        await upsertFirms(transaction, [membership.firm]);
        await upsertMembers(transaction, [membership.member]);
      });
    }
    return await createSession(platform, preferences, api, account, store);
  } catch (error) {
    await store.database.close();
    throw error;
  }
}
