import type { Report } from '@jurat/domain/model/report';
import { downloadReportPdf } from '../../api/reportsApi';
import { listReports } from '../../database/reports';
import { copyForSharing } from '../media/shareFile';
import type { Session } from '../session/session';
import { requireSync } from '../sync/requireSync';
import { findReportByRevision } from './draftStorage';

const PDF_MIME_TYPE = 'application/pdf';

interface PdfRequest {
  report: Report;
  /** Becomes the file name that the recipient sees. */
  title: string;
  signal: AbortSignal;
}

async function downloadTemporaryPdf(
  { api, platform }: Session,
  reportId: string,
  signal: AbortSignal,
): Promise<string> {
  const path = `${platform.files.temporaryDirectory}/${platform.createUuid()}`;
  await downloadReportPdf(api, reportId, path, signal);
  return path;
}

async function copyFinalPdf(session: Session, { report, title, signal }: PdfRequest) {
  const { fileCache, exportAudit, platform } = session;
  const { id, caseId, version } = report;
  const fileName = `${id}.pdf`;
  let path = await fileCache.findFile(fileName);
  if (path) {
    // The server audits a download, but cannot see the use of a cached copy.
    await exportAudit.recordExport({ kind: 'report_pdf', caseId, version });
  } else {
    const temporaryPath = await downloadTemporaryPdf(session, id, signal);
    path = await fileCache.addFile({ caseId, fileName }, temporaryPath);
  }
  return copyForSharing(platform, path, title, PDF_MIME_TYPE);
}

async function copyDraftPdf(session: Session, { report, title, signal }: PdfRequest) {
  const { store, platform } = session;
  await requireSync(session.syncEngine);
  // If the sync found a conflict, the text on screen now has another id.
  const reports = await listReports(store.database, [report.caseId]);
  const { id } = findReportByRevision(reports, report.revision) ?? report;
  const path = await downloadTemporaryPdf(session, id, signal);
  try {
    return await copyForSharing(platform, path, title, PDF_MIME_TYPE);
  } finally {
    await platform.files.deletePath(path);
  }
}

/** Returns the PDF as a file that other apps can be given. Only a final PDF is cached. */
export async function prepareReportPdf(session: Session, request: PdfRequest) {
  const copyPdf = request.report.status === 'final' ? copyFinalPdf : copyDraftPdf;
  return { path: await copyPdf(session, request), mimeType: PDF_MIME_TYPE };
}
