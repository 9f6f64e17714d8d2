import type { DocumentMimeType } from '@jurat/domain/model/media';
import { FILE_EXTENSIONS } from '../../../services/media/mediaFile';

/** "PDF", "JPG". */
export function formatDocumentType(mimeType: DocumentMimeType): string {
  return FILE_EXTENSIONS[mimeType].toUpperCase();
}
