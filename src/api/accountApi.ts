import type {
  AccountResponse,
  ChangePasswordRequest,
  DeletionRequest,
  SignedInDevice,
  UpdateAccountRequest,
} from '@jurat/domain/api/account';
import type { Member } from '@jurat/domain/model/firm';
import type { ApiClient } from './apiClient';
import type { HttpClient } from './httpClient';

export function fetchAccount(api: HttpClient): Promise<AccountResponse> {
  return api.sendRequest({ method: 'GET', url: '/account' });
}

export function updateAccount(
  api: ApiClient,
  data: UpdateAccountRequest,
): Promise<{ member: Member }> {
  return api.sendRequest({ method: 'PATCH', url: '/account', data });
}

export function changePassword(api: ApiClient, data: ChangePasswordRequest): Promise<void> {
  return api.sendRequest({ method: 'POST', url: '/account/password', data });
}

export function fetchDevices(api: ApiClient): Promise<{ devices: SignedInDevice[] }> {
  return api.sendRequest({ method: 'GET', url: '/account/devices' });
}

export function revokeDevice(api: ApiClient, deviceId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: `/account/devices/${deviceId}` });
}

export function fetchDeletionRequest(
  api: ApiClient,
): Promise<{ deletionRequest: DeletionRequest | null }> {
  return api.sendRequest({ method: 'GET', url: '/account/deletion-request' });
}

export function requestDeletion(
  api: ApiClient,
  password: string,
): Promise<{ deletionRequest: DeletionRequest }> {
  return api.sendRequest({ method: 'POST', url: '/account/deletion-request', data: { password } });
}
