import type { DocumentMimeType } from '@jurat/domain/model/media';
import type { Platform } from '../../platform';
import type { Session } from '../session/session';
import { FILE_EXTENSIONS, getMediaMimeType, type MediaFile } from './mediaFile';

/** Reserved in a file name on some system, or in a URI. */
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|%#]+/g;
/** 60 code points are at most 240 bytes, and file systems allow 255. */
const MAX_BASE_NAME_LENGTH = 60;

/**
 * Returns a new temporary path whose file name, which the recipient sees, is made from `title`.
 * Another app can read it long after the share sheet closes, so it stays until the next launch.
 */
async function createSharePath(
  { files, createUuid }: Platform,
  title: string,
  mimeType: DocumentMimeType,
): Promise<string> {
  const safeTitle = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const baseName = Array.from(safeTitle).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  const directory = `${files.temporaryDirectory}/${createUuid()}`;
  await files.createDirectory(directory);
  return `${directory}/${baseName || 'document'}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Returns a temporary copy of `sourcePath`, named after `title`, that other apps can be given. */
export async function copyForSharing(
  platform: Platform,
  sourcePath: string,
  title: string,
  mimeType: DocumentMimeType,
): Promise<string> {
  const path = await createSharePath(platform, title, mimeType);
  await platform.files.copyFile(sourcePath, path);
  return path;
}

async function copyMedia({ platform, mediaFiles }: Session, media: MediaFile, title: string) {
  const mimeType = getMediaMimeType(media);
  const path = await createSharePath(platform, title, mimeType);
  // Fills the cache first, so that a file that was opened once also opens offline.
  await mediaFiles.getMediaPath(media, 'full');
  await mediaFiles.copyMediaFile(media, path);
  return { path, mimeType };
}

/** Records the export only once the copy exists, so that a failed download leaves no audit event. */
export async function shareMedia(session: Session, media: MediaFile, title: string): Promise<void> {
  const file = await copyMedia(session, media, title);
  await session.exportAudit.recordExport({ kind: 'media', caseId: media.caseId });
  await session.platform.sharing.shareFile(file);
}

/** Resolves `false` when no installed app can display the file. */
export async function openMedia(
  session: Session,
  media: MediaFile,
  title: string,
): Promise<boolean> {
  return session.platform.sharing.openFile({ ...(await copyMedia(session, media, title)), title });
}
