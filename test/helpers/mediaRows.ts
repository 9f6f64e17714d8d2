import type { DocumentMimeType } from '@jurat/domain/model/media';
import { describeFile, pushAcceptedMutations, type ApiClient } from './apiClient';
import { buildDocumentCreate, buildPhotoCreate } from './mutationBuilders';

// Each function pushes the row of a file and returns the argument for `uploadMedia`.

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
