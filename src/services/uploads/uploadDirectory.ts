import { DOCUMENT_MIME_TYPES, MEDIA_KINDS } from '@jurat/domain/model/media';
import {
  insertUpload,
  listUploads,
  updateUploadProgress,
  type NewUpload,
} from '../../database/uploads';
import type { FileSystem } from '../../platform/storage';
import type { FailureCode } from '../failureCode';
import { UPLOAD_DIRECTORY, type LocalStore } from '../localStore';
import { FILE_EXTENSIONS } from '../media/mediaFile';

export type UploadIdentity = Pick<NewUpload, 'id' | 'caseId' | 'kind' | 'mimeType'>;

/** The name holds the whole identity, so that a file can be sent even if its row is lost. */
function getRelativePath({ id, caseId, kind, mimeType }: UploadIdentity): string {
  return `${UPLOAD_DIRECTORY}/${kind}_${caseId}_${id}.${FILE_EXTENSIONS[mimeType]}`;
}

function parseFileName(fileName: string): UploadIdentity | null {
  const [prefix, caseId, id, extension] = fileName.split(/[_.]/);
  const kind = MEDIA_KINDS.find(candidate => candidate === prefix);
  const mimeType = DOCUMENT_MIME_TYPES.find(candidate => FILE_EXTENSIONS[candidate] === extension);
  return kind && caseId && id && mimeType ? { id, caseId, kind, mimeType } : null;
}

export function getUploadPath(store: LocalStore, identity: UploadIdentity): string {
  return `${store.directory}/${getRelativePath(identity)}`;
}

async function buildUpload(
  files: FileSystem,
  path: string,
  identity: UploadIdentity,
): Promise<NewUpload> {
  return {
    ...identity,
    sizeBytes: await files.getFileSize(path),
    sha256: await files.hashFile(path),
    relativePath: getRelativePath(identity),
  };
}

/**
 * Moves `sourcePath` into the upload directory, then calls `commitRows`, so that a committed row
 * always has its file. If `commitRows` rejects, the file returns to `sourcePath`.
 */
export async function storeUploadFile<Result>(
  { files, store }: { files: FileSystem; store: LocalStore },
  sourcePath: string,
  identity: UploadIdentity,
  commitRows: (upload: NewUpload) => Promise<Result>,
): Promise<Result> {
  const upload = await buildUpload(files, sourcePath, identity);
  const uploadPath = getUploadPath(store, identity);
  await files.createDirectory(`${store.directory}/${UPLOAD_DIRECTORY}`);
  await files.moveFile(sourcePath, uploadPath);
  try {
    return await commitRows(upload);
  } catch (error) {
    await files.moveFile(uploadPath, sourcePath);
    throw error;
  }
}

/**
 * Queues each file that has no upload row, as after a crash or the replacement of a damaged
 * database. It must end before any import or upload starts.
 */
export async function requeueOrphanedFiles(files: FileSystem, store: LocalStore): Promise<void> {
  const queuedIds = new Set((await listUploads(store.database)).map(upload => upload.id));
  for (const fileName of await files.listDirectory(`${store.directory}/${UPLOAD_DIRECTORY}`)) {
    const identity = parseFileName(fileName);
    if (identity && !queuedIds.has(identity.id)) {
      const upload = await buildUpload(files, getUploadPath(store, identity), identity);
      await insertUpload(store.database, upload);
    }
  }
}

/** Returns `null` if the file of `upload` exists and has its recorded size. */
export async function findFileFailure(
  files: FileSystem,
  store: LocalStore,
  upload: NewUpload,
): Promise<FailureCode | null> {
  const path = getUploadPath(store, upload);
  if (!(await files.hasFile(path))) {
    return 'local_file_missing';
  }
  return (await files.getFileSize(path)) === upload.sizeBytes ? null : 'local_file_damaged';
}

/**
 * Fails each upload whose file is missing or has the wrong size. Doing so at launch, offline too,
 * tells the officer while the photo can still be taken again.
 */
export async function failDamagedUploads(files: FileSystem, store: LocalStore): Promise<void> {
  for (const upload of await listUploads(store.database)) {
    const errorCode = await findFileFailure(files, store, upload);
    if (errorCode) {
      await updateUploadProgress(store.database, upload.id, {
        ...upload,
        state: 'failed',
        errorCode,
      });
    }
  }
}
