import type { AuditEvent } from '@jurat/domain/model/audit';
import type { ApiClient } from '../../api/apiClient';
import { fetchAuditPage } from '../../api/auditApi';
import {
  deleteAuditEvents,
  deleteOrphanedAuditEvents,
  findLatestEventHash,
  insertAuditEvents,
} from '../../database/auditEvents';
import type { LocalStore } from '../localStore';

/** Returns the events after the one with `knownHash`, or all of them if no event has that hash. */
async function fetchEventsAfter(
  api: ApiClient,
  caseId: string,
  knownHash: string | null,
): Promise<{ events: AuditEvent[]; isWholeHistory: boolean }> {
  const events: AuditEvent[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchAuditPage(api, { caseId, cursor });
    for (const event of page.auditEvents) {
      if (event.hash === knownHash) {
        return { events, isWholeHistory: false };
      }
      events.push(event);
    }
    cursor = page.hasMore ? page.cursor : undefined;
  } while (cursor);
  return { events, isWholeHistory: true };
}

/** Stores the case's new audit events, all or none, so that the stored history has no gap. */
export async function downloadCaseEvents(
  store: LocalStore,
  api: ApiClient,
  caseId: string,
): Promise<void> {
  // A hash, not an index: a server restored from a backup gives old indexes to new events.
  const knownHash = await findLatestEventHash(store.database, caseId);
  const { events, isWholeHistory } = await fetchEventsAfter(api, caseId, knownHash);
  if (events.length === 0) {
    return;
  }
  const wasStored = await store.runWrite(async transaction => {
    if ((await findLatestEventHash(transaction, caseId)) !== knownHash) {
      return false;
    }
    if (isWholeHistory) {
      await deleteAuditEvents(transaction, caseId);
    }
    await insertAuditEvents(transaction, events);
    // A sync can remove the case during the download.
    await deleteOrphanedAuditEvents(transaction);
    return true;
  });
  if (!wasStored) {
    // An overlapping download stored its events first, so this one resumes after them.
    await downloadCaseEvents(store, api, caseId);
  }
}
