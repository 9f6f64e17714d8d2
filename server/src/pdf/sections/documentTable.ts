import type { Language } from '@jurat/domain/model/firm';
import type { Block } from '../layout/pagination';
import { buildTitledTable } from '../layout/tables';
import type { RenderContext } from './renderContext';

function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  const [size, unit] = kilobytes < 1024 ? [kilobytes, 'kilobyte'] : [kilobytes / 1024, 'megabyte'];
  return size.toLocaleString(language, { style: 'unit', unit, maximumFractionDigits: 1 });
}

export function buildDocumentTable({ pdf, snapshot, labels }: RenderContext): Promise<Block[]> {
  return buildTitledTable(pdf, {
    title: labels.documents,
    columns: [
      { title: labels.rowNumber, share: 0.04 },
      { title: labels.document, share: 0.76 },
      { title: labels.fileType, share: 0.08 },
      { title: labels.fileSize, share: 0.12, align: 'right' },
    ],
    rows: snapshot.documents.map((caseDocument, index) => [
      { text: String(index + 1) },
      { text: caseDocument.label, hash: `SHA-256 ${caseDocument.sha256}` },
      { text: caseDocument.mimeType.replace(/^.*\//, '').toUpperCase() },
      { text: formatFileSize(caseDocument.sizeBytes, snapshot.letterhead.language) },
    ]),
  });
}
