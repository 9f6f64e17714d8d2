import type { AuditPage, AuditQuery, RecordExportRequest } from '@jurat/domain/api/audit';
import type { ApiClient } from './apiClient';

export async function postExport(api: ApiClient, data: RecordExportRequest): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/audit', data });
}

/** Without `caseId` it returns the whole firm's events, and without `cursor` the newest ones. */
export function fetchAuditPage(
  api: ApiClient,
  params: Omit<AuditQuery, 'cursor'> & { cursor?: string },
): Promise<AuditPage> {
  return api.sendRequest({ method: 'GET', url: '/audit', params });
}
