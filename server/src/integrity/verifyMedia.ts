import type { MediaRecord } from '../queries/integrity';
import { hashStream } from '../storage/hashStream';
import { getMediaKey, type MediaStorage } from '../storage/mediaStorage';
import type { ExpectedState } from './verifyChain';

function findRowViolation(media: MediaRecord, expected: ExpectedState): string | null {
  const recorded = expected.mediaHashesById.get(media.id);
  if (!recorded) {
    return 'no event records its creation';
  }
  const changedFields = [
    media.sha256 !== recorded.sha256 && 'sha256',
    media.caseId !== recorded.caseId && 'case_id',
    media.isUploaded !== expected.uploadedMediaIds.has(media.id) && 'media_url',
    media.isDeleted !== expected.deletedMediaIds.has(media.id) && 'deleted_at',
  ].filter(Boolean);
  return changedFields.length > 0 ? `differs from the chain in ${changedFields.join(', ')}` : null;
}

async function findFileViolation(
  mediaStorage: MediaStorage,
  firmId: string,
  { isUploaded, sha256 }: MediaRecord,
): Promise<string | null> {
  if (!isUploaded) {
    return null;
  }
  const key = getMediaKey(firmId, sha256);
  const file = await mediaStorage.openFile(key);
  if (!file) {
    return `file removed: ${key}`;
  }
  return (await hashStream(file.stream)) === sha256 ? null : `file content changed: ${key}`;
}

/** Checks each photo's and document's row against the chain, then its file against the row. */
export async function verifyMedia(
  mediaStorage: MediaStorage,
  firmId: string,
  mediaRecords: MediaRecord[],
  expected: ExpectedState,
): Promise<string[]> {
  const violations: string[] = [];
  const unmatchedHashes = new Map(expected.mediaHashesById);

  for (const media of mediaRecords) {
    const violation =
      findRowViolation(media, expected) ?? (await findFileViolation(mediaStorage, firmId, media));
    if (violation) {
      const name = media.photoNumber === null ? 'document' : `photo ${media.photoNumber}`;
      violations.push(`${name} of case ${media.caseReference} (${media.id}): ${violation}`);
    }
    unmatchedHashes.delete(media.id);
  }
  for (const [id, { eventIndex }] of unmatchedHashes) {
    violations.push(`media ${id}: created in event ${eventIndex}, row removed`);
  }
  return violations;
}
