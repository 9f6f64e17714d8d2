import type { PullResponse } from '@jurat/domain/api/sync';
import type { ApiClient } from '../../api/apiClient';
import { fetchPullPage } from '../../api/syncApi';
import { hasAcknowledgedEntries } from '../../database/outbox';
import { getSyncState } from '../../database/syncState';
import type { LocalStore } from '../localStore';
import { applyPullPage } from './applyPullPage';

/** Pulls every page after the stored cursor, and calls `onPageApplied` after each commit. */
export async function pullChanges(
  store: LocalStore,
  api: ApiClient,
  onPageApplied: (page: PullResponse) => void,
): Promise<void> {
  async function commitPage(page: PullResponse): Promise<void> {
    await store.runWrite(transaction => applyPullPage(transaction, store.memberId, page));
    onPageApplied(page);
  }

  const { cursor, isPullComplete } = await getSyncState(store.database);
  let page = await fetchPullPage(api, cursor);
  const isUpToDate = isPullComplete && page.cursor === cursor;
  if (isUpToDate && !(await hasAcknowledgedEntries(store.database))) {
    return;
  }
  while (page.hasMore) {
    // The next page downloads while this one is written. Neither outlives the other's failure.
    const download = fetchPullPage(api, page.cursor);
    const commit = commitPage(page);
    await Promise.allSettled([download, commit]);
    await commit;
    page = await download;
  }
  await commitPage(page);
}
