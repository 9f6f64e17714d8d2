import type { PullResponse } from '@jurat/domain/api/sync';
import { hasAcknowledgedEntries } from '../../database/outbox';
import { getSyncState } from '../../database/syncState';
import type { LocalStore } from '../localStore';
import { applyPullPage } from './applyPullPage';
import type { DownloadPage } from './pageDownloader';

interface PullOptions {
  /** Pulls everything. The stored cursor stays until the first page replaces it. */
  isFromZero: boolean;
  onPageApplied(page: PullResponse): void;
}

/** Pulls and commits every page after the stored cursor. */
export async function pullChanges(
  store: LocalStore,
  downloadPage: DownloadPage,
  { isFromZero, onPageApplied }: PullOptions,
): Promise<void> {
  async function commitPage(page: PullResponse): Promise<void> {
    await store.runWrite(transaction => applyPullPage(transaction, store.memberId, page));
    onPageApplied(page);
  }

  const { cursor, isPullComplete } = await getSyncState(store.database);
  let page = isFromZero
    ? { ...(await downloadPage(null)), resetRequired: true }
    : await downloadPage(cursor);
  const isUpToDate = isPullComplete && !page.resetRequired && page.cursor === cursor;
  if (isUpToDate && !(await hasAcknowledgedEntries(store.database))) {
    return;
  }
  while (page.hasMore) {
    // The next page downloads while this one is written. Neither outlives the other's failure.
    const download = downloadPage(page.cursor);
    const commit = commitPage(page);
    await Promise.allSettled([download, commit]);
    await commit;
    page = await download;
  }
  await commitPage(page);
}
