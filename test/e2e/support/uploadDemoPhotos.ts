import { readFile } from 'node:fs/promises';
import type { ApiClient } from '../../helpers/apiClient';
import { pushUploadedPhoto } from '../../helpers/mediaRows';
import { getDemoPhotoPath } from './demoPhotos';

/** Adds the demo photos named by `fileNames` to a case through the API, in that order. */
export async function uploadDemoPhotos(client: ApiClient, caseId: string, fileNames: string[]) {
  for (const fileName of fileNames) {
    await pushUploadedPhoto(client, caseId, await readFile(getDemoPhotoPath(fileName)));
  }
}
