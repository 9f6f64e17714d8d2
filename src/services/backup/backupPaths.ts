import type { Case } from '@jurat/domain/model/case';
import type { CaseDocument, Photo } from '@jurat/domain/model/media';
import { foldText } from '@jurat/domain/text/foldText';
import type { Upload } from '../../database/uploads';
import { FILE_EXTENSIONS } from '../media/mediaFile';

const MAX_SLUG_LENGTH = 50;

/** Lower-case ASCII survives every ZIP tool and file system, and needs no escaping in SHA256SUMS. */
function createSlug(text: string): string {
  const words = foldText(text).match(/[a-z\d]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
}

/** `identifier` makes the name unique, and `description` makes it readable. */
function buildName(identifier: string, description: string): string {
  return [identifier, description].map(createSlug).filter(Boolean).join('_');
}

function formatIdentifier(prefix: string, number: number): string {
  return `${prefix}-${String(number).padStart(3, '0')}`;
}

export function getCaseDirectory({ reference, title }: Case, caseIndex: number): string {
  return `media/${buildName(reference ?? formatIdentifier('pending', caseIndex + 1), title)}`;
}

export function getPhotoFileName({ photoNumber, caption }: Photo): string {
  return `${buildName(formatIdentifier('photo', photoNumber), caption)}.jpg`;
}

export function getDocumentFileName({ label, mimeType }: CaseDocument, index: number): string {
  return `${buildName(formatIdentifier('document', index + 1), label)}.${FILE_EXTENSIONS[mimeType]}`;
}

export function getUnsyncedFilePath({ kind, mimeType }: Upload, index: number): string {
  return `media/unsynced/${formatIdentifier(kind, index + 1)}.${FILE_EXTENSIONS[mimeType]}`;
}
