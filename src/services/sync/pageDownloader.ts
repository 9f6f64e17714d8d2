import type { PullResponse } from '@jurat/domain/api/sync';
import type { ApiClient } from '../../api/apiClient';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { fetchPullPage } from '../../api/syncApi';
import { getFailureCode } from '../failureCode';
import { ResendRequiredError } from './resendRequired';

/** Half the server's limit: larger pages take more memory and time, and smaller ones more commits. */
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;
const MIN_PAGE_BYTES = 64 * 1024;
const PAGE_SIZE_FACTOR = 4;

/** At this speed, a page of the next size still arrives in half the request timeout. */
const FAST_PAGE_DURATION_MS = REQUEST_TIMEOUT_MS / PAGE_SIZE_FACTOR / 2;

/** A `null` cursor requests the first page of everything. */
export type DownloadPage = (cursor: string | null) => Promise<PullResponse>;

/**
 * The request timeout covers a whole page, so the page size follows the connection's speed: it
 * shrinks after a timeout, and grows after a full page that arrived quickly.
 */
export function createPageDownloader(api: ApiClient): DownloadPage {
  let maxBytes = MAX_PAGE_BYTES;

  return async function downloadPage(cursor) {
    const startedAtMs = Date.now();
    const page = await fetchPullPage(api, cursor, maxBytes).catch(error => {
      if (getFailureCode(error) === 'request_timeout') {
        maxBytes = Math.max(maxBytes / PAGE_SIZE_FACTOR, MIN_PAGE_BYTES);
      }
      throw error;
    });
    if (page.resendRequired) {
      throw new ResendRequiredError();
    }
    if (page.hasMore && Date.now() - startedAtMs < FAST_PAGE_DURATION_MS) {
      maxBytes = Math.min(maxBytes * PAGE_SIZE_FACTOR, MAX_PAGE_BYTES);
    }
    return page;
  };
}
