import { hasErrorCode } from '@jurat/domain/errors';
import type { ExportKind } from '@jurat/domain/model/audit';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../api/apiClient';
import { postExport } from '../api/auditApi';
import {
  deletePendingExport,
  insertPendingExport,
  listSendableExports,
  type PendingExport,
} from '../database/pendingExports';
import type { Platform } from '../platform';
import type { Unsubscribe } from '../platform/subscription';
import { recordUnexpectedError } from './failureCode';
import type { LocalStore } from './localStore';
import { getLocalTimestamp } from './sync/mutationWriter';
import { subscribeToSyncEnd } from './sync/subscribeToSyncEnd';
import type { SyncEngine } from './sync/syncEngine';

interface ExportDetails {
  kind: ExportKind;
  caseId?: string;
  caseCount?: number;
  version?: number;
}

export interface ExportAudit {
  /** Queues the audit event, offline too. Call it before the data leaves the app. */
  recordExport(details: ExportDetails): Promise<void>;
  /** Never rejects: what cannot be sent stays queued. */
  sendPendingExports(): Promise<void>;
  /** Sends the queue after each successful sync. */
  start(): Unsubscribe;
  /** Prevents further requests, and resolves when the current one has ended. */
  stop(): Promise<void>;
}

interface ExportAuditOptions {
  platform: Platform;
  store: LocalStore;
  api: ApiClient;
  syncEngine: SyncEngine;
  requestSync(): void;
}

export function createExportAudit(options: ExportAuditOptions): ExportAudit {
  const { platform, store, api, syncEngine, requestSync } = options;
  const sendLock = new Mutex();
  let isStopped = false;

  // The server records an `id` once, so repeating a request whose response was lost is harmless.
  async function sendExport(pendingExport: PendingExport): Promise<void> {
    try {
      await postExport(api, pendingExport);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      // The case was rejected or discarded, but the export still took place.
      await postExport(api, { ...pendingExport, caseId: null });
    }
    await store.runWrite(transaction => deletePendingExport(transaction, pendingExport.id));
  }

  async function sendQueue(): Promise<void> {
    if (isStopped || syncEngine.status.getState().error) {
      return;
    }
    try {
      for (const pendingExport of await listSendableExports(store.database)) {
        await sendExport(pendingExport);
      }
    } catch (error) {
      recordUnexpectedError(platform.crashReporter, error);
    }
  }

  const sendPendingExports = () => sendLock.runExclusive(sendQueue);

  return {
    sendPendingExports,
    async recordExport(details) {
      const pendingExport: PendingExport = {
        ...details,
        id: platform.createUuid(),
        action: 'export',
        occurredAt: getLocalTimestamp(),
      };
      await store.runWrite(transaction => insertPendingExport(transaction, pendingExport));
      requestSync();
    },
    start: () => subscribeToSyncEnd(syncEngine, sendPendingExports),
    async stop() {
      isStopped = true;
      await sendLock.waitForUnlock();
    },
  };
}
