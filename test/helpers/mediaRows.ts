import type { DocumentMimeType } from '@jurat/domain/model/media';
import {
  describeFile,
  pushAcceptedMutations,
  requireSuccess,
  uploadMedia,
  type ApiClient,
} from './apiClient';
import { buildDocumentCreate, buildPhotoCreate } from './mutationBuilders';

// Each function returns the argument of `uploadMedia` for the row that it pushed.

export async function pushPhotoRow(client: ApiClient, caseId: string, content: Uint8Array) {
  const mutation = buildPhotoCreate({ caseId, ...describeFile(content) });
  await pushAcceptedMutations(client, [mutation]);
  return { id: mutation.payload.id, caseId, kind: 'photo', content } as const;
}

export async function pushDocumentRow(
  client: ApiClient,
  caseId: string,
  content: Uint8Array,
  mimeType: DocumentMimeType = 'application/pdf',
) {
  const mutation = buildDocumentCreate({ caseId, mimeType, ...describeFile(content) });
  await pushAcceptedMutations(client, [mutation]);
  return { id: mutation.payload.id, caseId, kind: 'document', content } as const;
}

export async function pushUploadedPhoto(client: ApiClient, caseId: string, content: Uint8Array) {
  const upload = await pushPhotoRow(client, caseId, content);
  await requireSuccess(uploadMedia(client, upload));
  return upload;
}

export async function pushUploadedDocument(client: ApiClient, caseId: string, content: Uint8Array) {
  const upload = await pushDocumentRow(client, caseId, content);
  await requireSuccess(uploadMedia(client, upload));
  return upload;
}
