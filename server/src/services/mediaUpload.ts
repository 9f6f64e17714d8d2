import { getWriteAccess } from '@jurat/domain/cases/access';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import type { DocumentMimeType, MediaKind } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { getRemovedAtByCaseId } from '../queries/caseRemovals';
import { listCases } from '../queries/cases';
import { listDocuments } from '../queries/documents';
import { listPhotos } from '../queries/photos';
import { getMediaKey } from '../storage/mediaStorage';
import { verifyFile } from '../storage/verifyFile';
import { appendAuditEntry } from './auditChain';
import { saveCaseRows } from './caseRows';
import { runMemberTransaction, type MemberTransaction } from './firmTransaction';
import { getMediaUrl, markUpload } from './uploadMarkers';

interface UploadFields {
  id: string;
  caseId: string;
  kind: MediaKind;
  sha256: string;
}

/** Returns the row that an upload belongs to, or throws if `actor` may not upload its file. */
async function authorizeUpload(
  database: Queryable,
  actor: Member,
  { id, caseId, kind }: UploadFields,
  receivedAt: string,
) {
  const listRows = kind === 'photo' ? listPhotos : listDocuments;
  const [row] = await listRows(database, actor.firmId, [id]);
  const [caseRow] = await listCases(database, actor.firmId, [caseId]);
  if (!caseRow || row?.caseId !== caseId) {
    throw new CatalogueError('item_not_found');
  }
  const removedAtByCaseId = await getRemovedAtByCaseId(database, actor, [caseId]);
  const removedAt = removedAtByCaseId.get(caseId) ?? null;
  const hasAccessEnded = getWriteAccess({ actor, caseRow, removedAt, receivedAt }) !== 'full';
  // The accepted row fixes the file's hash, so its author can deliver the file at any later time.
  if (hasAccessEnded && row.authorId !== actor.id) {
    throw new CatalogueError('case_forbidden');
  }
  return { row, hasAccessEnded };
}

/** Reads the row again under the lock: a push or a second upload may have changed it. */
async function recordUpload(
  transaction: MemberTransaction,
  fields: UploadFields,
  mimeType: DocumentMimeType,
): Promise<void> {
  const { client, actor, receivedAt } = transaction;
  const { row, hasAccessEnded } = await authorizeUpload(client, actor, fields, receivedAt);
  if (row.mediaUrl !== null) {
    return;
  }
  const mediaUrl = getMediaUrl(row.id);
  // A document takes the detected `mimeType`, because its file may have had the wrong extension.
  await saveCaseRows(
    transaction,
    'mimeType' in row
      ? { documents: [{ ...row, mediaUrl, mimeType }] }
      : { photos: [{ ...row, mediaUrl }] },
  );
  await appendAuditEntry(
    transaction,
    actor.id,
    { action: 'media.uploaded', mediaId: row.id, kind: fields.kind, sha256: row.sha256 },
    { caseId: row.caseId, receivedAfterAccessEnded: hasAccessEnded },
  );
}

/** Verifies and stores the file at `temporaryPath`. A repeated upload changes no row. */
export async function storeUpload(
  dependencies: AppDependencies,
  member: Member,
  fields: UploadFields,
  temporaryPath: string,
): Promise<{ id: string; mediaUrl: string }> {
  const { pool, mediaStorage, getCurrentTime } = dependencies;
  const { row } = await authorizeUpload(pool, member, fields, getCurrentTime().toISOString());
  if (fields.sha256 !== row.sha256) {
    throw new CatalogueError('file_hash_mismatch');
  }
  const mimeType = await verifyFile(temporaryPath, fields.kind, row);
  await mediaStorage.storeFile(getMediaKey(member.firmId, row.sha256), temporaryPath);
  await markUpload(mediaStorage, member.firmId, row);
  await runMemberTransaction(dependencies, member, transaction =>
    recordUpload(transaction, fields, mimeType),
  );
  return { id: row.id, mediaUrl: getMediaUrl(row.id) };
}
