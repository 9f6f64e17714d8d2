import type {
  CreateFirmRequest,
  JoinFirmRequest,
  Membership,
  UpdateFirmRequest,
} from '@jurat/domain/api/account';
import type { Firm } from '@jurat/domain/model/firm';
import type { ApiClient } from './apiClient';

export function createFirm(api: ApiClient, data: CreateFirmRequest): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/firms', data });
}

export function joinFirm(api: ApiClient, data: JoinFirmRequest): Promise<Membership> {
  return api.sendRequest({ method: 'POST', url: '/firms/join', data });
}

export function updateFirm(api: ApiClient, data: UpdateFirmRequest): Promise<{ firm: Firm }> {
  return api.sendRequest({ method: 'PATCH', url: '/firm', data });
}

export function renewInviteCode(api: ApiClient): Promise<{ firm: Firm }> {
  return api.sendRequest({ method: 'POST', url: '/firm/invite-code' });
}
