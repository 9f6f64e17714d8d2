import type { Case } from '@jurat/domain/model/case';
import type { CaseDocument, Photo } from '@jurat/domain/model/media';
import type { Report } from '@jurat/domain/model/report';
import { findById, type RowSet } from '@jurat/domain/model/rowSet';
import { buildApprovedContent } from '@jurat/domain/reports/approvedContent';
import type { ApprovedContent } from '@jurat/domain/reports/reportSnapshot';
import { sortByPhotoNumber } from '../media/photoOrder';

export type ReportMediaItem = Photo | CaseDocument;

export interface ReportMedia {
  photos: Photo[];
  documents: CaseDocument[];
}

function selectMedia(rows: RowSet, mediaIds: string[]): ReportMedia {
  const includedIds = new Set(mediaIds);
  return {
    photos: sortByPhotoNumber(rows.photos.filter(({ id }) => includedIds.has(id))),
    documents: rows.documents.filter(({ id }) => includedIds.has(id)),
  };
}

export function listApprovedMediaIds(content: ApprovedContent): string[] {
  return [...content.photos.map(({ id }) => id), ...content.documentIds];
}

export function selectApprovedMedia(rows: RowSet, content: ApprovedContent): ReportMedia {
  return selectMedia(rows, listApprovedMediaIds(content));
}

/** Returns what a final report includes, as signed off, or what a draft would include by default. */
export function selectReportMedia(caseRow: Case, rows: RowSet, report: Report): ReportMedia {
  const { body, approvedLabels, includedMediaIds } = report;
  if (report.status === 'draft') {
    return selectApprovedMedia(rows, buildApprovedContent({ caseRow, rows, body }));
  }
  const { photos, documents } = selectMedia(rows, includedMediaIds);
  const approvedPhotos = approvedLabels?.photos ?? [];
  return {
    photos: photos.map(photo => ({ ...photo, ...findById(approvedPhotos, photo.id) })),
    documents,
  };
}

/** Returns the numbers of the photos without which the server issues no final PDF. */
export function listAwaitedPhotoNumbers({ photos }: ReportMedia): number[] {
  return photos.filter(photo => photo.mediaUrl === null).map(photo => photo.photoNumber);
}

/** Like `selectReportMedia`, as one list in the order of the PDF. */
export function listReportMedia(caseRow: Case, rows: RowSet, report: Report): ReportMediaItem[] {
  const { photos, documents } = selectReportMedia(caseRow, rows, report);
  return [...photos, ...documents];
}
