import { CatalogueError } from '@jurat/domain/errors';
import type { ApiClient, FileDownload } from '../../api/apiClient';
import type { FileSystem } from '../../platform/storage';

/** Downloads a file. If its hash differs from `expectedSha256`, deletes it and rejects. */
export async function downloadVerifiedFile(
  files: FileSystem,
  api: ApiClient,
  download: FileDownload,
  expectedSha256?: string,
): Promise<void> {
  await api.downloadFile(download);
  if (expectedSha256 && (await files.hashFile(download.destinationPath)) !== expectedSha256) {
    await files.deletePath(download.destinationPath);
    throw new CatalogueError('file_truncated');
  }
}
