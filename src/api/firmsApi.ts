import type { CreateFirmRequest, JoinFirmRequest, Membership } from '@jurat/domain/api/account';
import type { ApiClient } from './apiClient';

export function createFirm(api: ApiClient, data: CreateFirmRequest): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/firms', data });
}

export function joinFirm(api: ApiClient, data: JoinFirmRequest): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/firms/join', data });
}
