import type { RecordExportRequest } from '@jurat/domain/api/audit';
import type { ApiClient } from './apiClient';

export async function postExport(api: ApiClient, data: RecordExportRequest): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/audit', data });
}
