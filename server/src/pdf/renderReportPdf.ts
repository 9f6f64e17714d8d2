import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { getReportTitle } from '@jurat/domain/reports/reportSections';
import type { ReportSnapshot } from '@jurat/domain/reports/reportSnapshot';
import PDFDocument from 'pdfkit';
import { PDF_LABELS } from './labels';
import { keepLastWithNext } from './layout/blocks';
import { paginateBlocks, type Page } from './layout/pagination';
import { CONTENT_HEIGHT, CONTENT_TOP } from './layout/styles';
import type { PdfDocument } from './layout/textLines';
import type { PhotoImages } from './photoImages';
import { buildBodyText } from './sections/bodyText';
import { buildDocumentTable } from './sections/documentTable';
import { buildFrontMatter } from './sections/frontMatter';
import { buildInventoryTable } from './sections/inventoryTable';
import { drawFooter, drawRunningHeader, drawWatermark } from './sections/pageDecorations';
import { buildPartyTable } from './sections/partyTable';
import { buildPhotoAnnex } from './sections/photoAnnex';
import type { RenderContext } from './sections/renderContext';
import { buildSignOff } from './sections/signOff';
import { buildVisitTable } from './sections/visitTable';

interface ReportPdfInput extends Pick<RenderContext, 'snapshot' | 'snapshotSha256'> {
  /** A photo without an image is printed as not uploaded yet. */
  images: PhotoImages;
}

function createDocument({ caseType, reference, letterhead, signOff }: ReportSnapshot): PdfDocument {
  return new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: letterhead.language,
    displayTitle: true,
    info: {
      Title: [getReportTitle(caseType, letterhead.language), reference].filter(Boolean).join(' '),
      Author: letterhead.name,
      Creator: 'Jurat',
      // With a fixed date, every download of a final report has the same bytes.
      CreationDate: signOff ? new Date(signOff.receivedAt) : new Date(),
    },
  });
}

async function layOutPages(context: RenderContext, images: PhotoImages): Promise<Page[]> {
  const content = [
    ...buildFrontMatter(context),
    ...(await buildBodyText(context)),
    ...(await buildPartyTable(context)),
    ...(await buildVisitTable(context)),
    ...(await buildInventoryTable(context)),
    ...(await buildDocumentTable(context)),
  ];
  // The sign-off always shares its page with some of what it approves.
  const reportBlocks = [...keepLastWithNext(content), ...buildSignOff(context)];
  return [
    ...paginateBlocks(reportBlocks, CONTENT_HEIGHT),
    ...paginateBlocks(await buildPhotoAnnex(context, images), CONTENT_HEIGHT),
  ];
}

export async function renderReportPdf(input: ReportPdfInput): Promise<Buffer> {
  const { snapshot, snapshotSha256, images } = input;
  const pdf = createDocument(snapshot);
  const labels = PDF_LABELS[snapshot.letterhead.language];
  const context = { pdf, snapshot, snapshotSha256, labels };
  const pages = await layOutPages(context, images);

  for (const [pageIndex, page] of pages.entries()) {
    pdf.addPage();
    if (pageIndex > 0) {
      drawRunningHeader(context);
    }
    page.forEach(({ block, top }) => block.draw?.(CONTENT_TOP + top));
    drawFooter(context, pageIndex + 1, pages.length);
    if (!snapshot.signOff) {
      drawWatermark(context);
    }
    // Drawing is synchronous, so other requests are served between pages.
    await setImmediate();
  }
  pdf.end();
  return buffer(pdf);
}
