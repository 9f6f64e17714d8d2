import type { CaseDocument, Photo } from '@jurat/domain/model/media';
import { findById } from '@jurat/domain/model/rowSet';
import type { CameraImport } from '../../src/services/capture/cameraImporter';
import { createJpeg, createPdf } from './sampleFiles';
import { readCaseRows, syncDevice, type TestDevice } from './testDevice';

/** Imports a generated JPEG as the camera screen does, and returns its row. */
export async function takePhoto(
  device: TestDevice,
  caseId: string,
  overrides: Partial<CameraImport> = {},
): Promise<Photo | undefined> {
  const { files } = device.platform;
  const { id } = await device.session.mediaImporter.importCameraPhoto({
    caseId,
    takenAt: new Date(),
    locationFix: null,
    ...overrides,
    capture: overrides.capture ?? createJpeg().then(jpeg => files.writeTemporaryFile(jpeg)),
  });
  return findById((await readCaseRows(device, caseId)).photos, id);
}

/** Imports a file for which the picker reports no name or type, and returns its row. */
export async function addDocument(
  device: TestDevice,
  caseId: string,
  content: Uint8Array = createPdf(),
): Promise<CaseDocument | undefined> {
  const { mediaImporter } = device.session;
  const path = await device.platform.files.writeTemporaryFile(content);
  const document = await mediaImporter.inspectDocument({ path, fileName: null, mimeType: null });
  const id = await mediaImporter.importDocument({ caseId, document, label: 'Lease' });
  return findById((await readCaseRows(device, caseId)).documents, id);
}

/** Pushes, uploads, then pulls the `mediaUrl` of the uploaded files. */
export async function syncAndUpload(device: TestDevice): Promise<void> {
  await device.session.runBackgroundTasks();
  await syncDevice(device);
}

export function listUploadFiles({ platform, session }: TestDevice): Promise<string[]> {
  return platform.files.listDirectory(`${session.store.directory}/uploads`);
}

export function listCacheFiles({ platform, session }: TestDevice): Promise<string[]> {
  return platform.files.listDirectory(session.store.cacheDirectory);
}
