import type { ReportSnapshot } from '@jurat/domain/reports/reportSnapshot';
import type { PdfLabels } from '../labels';
import type { PdfDocument } from '../layout/textLines';

export interface RenderContext {
  pdf: PdfDocument;
  snapshot: ReportSnapshot;
  /** `null` for a draft. */
  snapshotSha256: string | null;
  labels: PdfLabels;
}
