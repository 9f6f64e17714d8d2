import type { PullResponse, PushResponse } from '@jurat/domain/api/sync';
import type { Mutation } from '@jurat/domain/mutations/schemas';
import type { ApiClient } from './apiClient';

/** `cursor` lets the server tell that it has lost mutations which must precede these. */
export function pushMutations(
  api: ApiClient,
  cursor: string | null,
  mutations: Mutation[],
): Promise<PushResponse> {
  return api.sendRequest({
    method: 'POST',
    url: '/sync/push',
    params: { since: cursor },
    data: { mutations },
  });
}

/** A `null` cursor requests the first page of everything. */
export function fetchPullPage(
  api: ApiClient,
  cursor: string | null,
  maxBytes: number,
): Promise<PullResponse> {
  return api.sendRequest({ method: 'GET', url: '/sync/pull', params: { since: cursor, maxBytes } });
}
