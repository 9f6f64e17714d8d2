import type { ApiClient } from './apiClient';

/** The server sends nothing until it has laid out every photo. */
const PDF_TIMEOUT_MS = 120_000;

export function downloadReportPdf(
  api: ApiClient,
  reportId: string,
  destinationPath: string,
  signal: AbortSignal,
): Promise<void> {
  const url = `/reports/${reportId}/pdf`;
  return api.downloadFile({ url, destinationPath, timeoutMs: PDF_TIMEOUT_MS, signal });
}
