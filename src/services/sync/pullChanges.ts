import type { PullResponse } from '@jurat/domain/api/sync';
import { hasAcknowledgedEntries } from '../../database/outbox';
import type { SyncState } from '../../database/syncState';
import type { LocalStore } from '../localStore';
import { applyPullPage } from './applyPullPage';
import type { DownloadPage } from './pageDownloader';
import { waitForBoth } from './waitForBoth';

interface PullOptions {
  /** `null` pulls everything. The stored cursor then stays until the first page replaces it. */
  since: SyncState | null;
  onPageApplied(page: PullResponse): void;
}

/** Pulls and commits every page after `since`. */
export async function pullChanges(
  store: LocalStore,
  downloadPage: DownloadPage,
  { since, onPageApplied }: PullOptions,
): Promise<void> {
  async function commitPage(page: PullResponse): Promise<void> {
    await store.runWrite(transaction => applyPullPage(transaction, store.memberId, page));
    onPageApplied(page);
  }

  let page = since
    ? await downloadPage(since.cursor)
    : { ...(await downloadPage(null)), resetRequired: true };
  const isUpToDate = since?.isPullComplete && !page.resetRequired && page.cursor === since.cursor;
  if (isUpToDate && !(await hasAcknowledgedEntries(store.database))) {
    return;
  }
  while (page.hasMore) {
    // The next page downloads while this one is written.
    const download = downloadPage(page.cursor);
    [, page] = await waitForBoth(commitPage(page), download);
  }
  await commitPage(page);
}
