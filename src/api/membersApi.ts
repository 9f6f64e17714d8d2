import type { IssuedResetCode, MemberStatus, UpdateMemberRequest } from '@jurat/domain/api/account';
import type { Member } from '@jurat/domain/model/firm';
import type { ApiClient } from './apiClient';

export function fetchMemberStatuses(api: ApiClient): Promise<{ members: MemberStatus[] }> {
  return api.sendRequest({ method: 'GET', url: '/members' });
}

export function updateMember(
  api: ApiClient,
  memberId: string,
  data: UpdateMemberRequest,
): Promise<{ member: Member }> {
  return api.sendRequest({ method: 'PATCH', url: `/members/${memberId}`, data });
}

export function issueResetCode(api: ApiClient, memberId: string): Promise<IssuedResetCode> {
  return api.sendRequest({ method: 'POST', url: `/members/${memberId}/reset-code` });
}

export function completeDeletion(api: ApiClient, memberId: string): Promise<void> {
  return api.sendRequest({ method: 'POST', url: `/members/${memberId}/deletion` });
}
