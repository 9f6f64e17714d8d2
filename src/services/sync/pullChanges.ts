import type { PullResponse } from '@jurat/domain/api/sync';
import type { ApiClient } from '../../api/apiClient';
import { fetchPullPage } from '../../api/syncApi';
import { hasAcknowledgedEntries } from '../../database/outbox';
import { getSyncState } from '../../database/syncState';
import type { LocalStore } from '../localStore';
import { applyPullPage } from './applyPullPage';
import { ResendRequiredError } from './resendRequired';

interface PullOptions {
  /** Pulls everything. The stored cursor stays until the first page replaces it. */
  isFromZero: boolean;
  onPageApplied(page: PullResponse): void;
}

/** Pulls and commits every page after the stored cursor. */
export async function pullChanges(
  store: LocalStore,
  api: ApiClient,
  { isFromZero, onPageApplied }: PullOptions,
): Promise<void> {
  async function commitPage(page: PullResponse): Promise<void> {
    await store.runWrite(transaction => applyPullPage(transaction, store.memberId, page));
    onPageApplied(page);
  }

  const { cursor, isPullComplete } = await getSyncState(store.database);
  let page = isFromZero
    ? { ...(await fetchPullPage(api, null)), resetRequired: true }
    : await fetchPullPage(api, cursor);
  if (page.resendRequired) {
    throw new ResendRequiredError();
  }
  const isUpToDate = isPullComplete && !page.resetRequired && page.cursor === cursor;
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
