import type { AccountResponse } from '@jurat/domain/api/account';
import type { ApiClient } from './apiClient';

export function fetchAccount(api: ApiClient): Promise<AccountResponse> {
  return api.sendRequest({ method: 'GET', url: '/account' });
}
