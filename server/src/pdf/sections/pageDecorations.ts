import { getReportTitle } from '@jurat/domain/reports/reportSections';
import { FULL_WIDTH } from '../layout/blocks';
import { PAGE_HEIGHT, PAGE_WIDTH, TEXT_STYLES } from '../layout/styles';
import { drawLine, type Column } from '../layout/textLines';
import type { RenderContext } from './renderContext';

const HEADER_MIDDLE = 42;
const FOOTER_MIDDLE = PAGE_HEIGHT - 40;
const RIGHT_ALIGNED: Column = { ...FULL_WIDTH, align: 'right' };

export function drawRunningHeader({ pdf, snapshot, labels }: RenderContext) {
  const style = TEXT_STYLES.detail;
  const title = getReportTitle(snapshot.caseType, snapshot.letterhead.language);
  const identifiers = [snapshot.reference, `${labels.version} ${snapshot.version}`].filter(Boolean);
  drawLine(pdf, { text: title, style }, FULL_WIDTH, HEADER_MIDDLE);
  drawLine(pdf, { text: identifiers.join(' · '), style }, RIGHT_ALIGNED, HEADER_MIDDLE);
}

export function drawFooter(context: RenderContext, pageNumber: number, pageCount: number) {
  const { pdf, snapshotSha256, labels } = context;
  const status = snapshotSha256 ? `SHA-256 ${snapshotSha256}` : labels.draft;
  const page = labels.page(pageNumber, pageCount);
  drawLine(pdf, { text: status, style: TEXT_STYLES.hash }, FULL_WIDTH, FOOTER_MIDDLE);
  drawLine(pdf, { text: page, style: TEXT_STYLES.detail }, RIGHT_ALIGNED, FOOTER_MIDDLE);
}

export function drawWatermark({ pdf, labels }: RenderContext) {
  const line = { text: labels.draft.toUpperCase(), style: TEXT_STYLES.watermark };
  pdf.save();
  pdf.rotate(-45, { origin: [PAGE_WIDTH / 2, PAGE_HEIGHT / 2] }).opacity(0.12);
  drawLine(pdf, line, { ...FULL_WIDTH, align: 'center' }, PAGE_HEIGHT / 2);
  pdf.restore();
}
