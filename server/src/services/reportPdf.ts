import { CatalogueError } from '@jurat/domain/errors';
import type { Case } from '@jurat/domain/model/case';
import type { Member } from '@jurat/domain/model/firm';
import type { Report } from '@jurat/domain/model/report';
import { findById } from '@jurat/domain/model/rowSet';
import { buildApprovedContent } from '@jurat/domain/reports/approvedContent';
import {
  correctPhotoCitations,
  findCitationProblems,
} from '@jurat/domain/reports/citationTracking';
import { buildReportSnapshot, type ReportSnapshot } from '@jurat/domain/reports/reportSnapshot';
import type { Queryable } from '../database/pool';
import { runReadTransaction } from '../database/transaction';
import type { AppDependencies } from '../dependencies';
import { loadPhotoImages } from '../pdf/photoImages';
import { renderReportPdf } from '../pdf/renderReportPdf';
import { getFirm } from '../queries/firms';
import { listPhotos } from '../queries/photos';
import { listReports } from '../queries/reports';
import { getReportSnapshotJson } from '../queries/reportSnapshots';
import { listRowKeys } from '../queries/rowChanges';
import { computeSha256 } from '../sha256';
import { appendAuditEntry } from './auditChain';
import { getVisibleCase } from './authorization';
import { loadCaseRows } from './caseRows';
import { runMemberTransaction } from './firmTransaction';

async function loadFinalSnapshot(database: Queryable, firmId: string, report: Report) {
  const snapshotJson = await getReportSnapshotJson(database, firmId, report.id);
  if (computeSha256(snapshotJson) !== report.snapshotSha256) {
    throw new Error(`The snapshot of report ${report.id} does not match its snapshotSha256`);
  }
  return JSON.parse(snapshotJson) as ReportSnapshot;
}

async function buildDraftSnapshot(
  database: Queryable,
  firmId: string,
  caseRow: Case,
  report: Report,
) {
  const firm = await getFirm(database, firmId);
  const rowKeys = await listRowKeys(database, firmId, { caseIds: [caseRow.id], rowIds: [] });
  const rows = await loadCaseRows(database, firmId, rowKeys);
  // Printed as saved, the citation of a renumbered photo would point at a different one.
  const hasRenumberedPhoto = findCitationProblems(report, rows.photos).some(
    problem => problem.kind === 'renumbered',
  );
  const { body } = hasRenumberedPhoto
    ? correctPhotoCitations(report, rows.photos, firm.language)
    : report;
  return buildReportSnapshot({
    report,
    approved: buildApprovedContent({ caseRow, rows, body }),
    caseRow,
    rows,
    letterhead: firm,
    // Only a sign-off uses these two.
    members: [],
    receivedAt: report.updatedAt,
  });
}

async function loadReportContent(database: Queryable, member: Member, reportId: string) {
  const [report] = await listReports(database, member.firmId, [reportId]);
  if (!report) {
    throw new CatalogueError('not_found');
  }
  const caseRow = await getVisibleCase(database, member, report.caseId);
  const isFinal = report.status === 'final';
  const snapshot = isFinal
    ? await loadFinalSnapshot(database, member.firmId, report)
    : await buildDraftSnapshot(database, member.firmId, caseRow, report);

  const photoIds = snapshot.photos.map(photo => photo.id);
  const photoRows = await listPhotos(database, member.firmId, photoIds);
  const uploadedPhotos = snapshot.photos.filter(photo => findById(photoRows, photo.id)?.mediaUrl);
  if (isFinal && uploadedPhotos.length < snapshot.photos.length) {
    throw new CatalogueError('report_uploads_pending');
  }
  return { snapshot, snapshotSha256: report.snapshotSha256, uploadedPhotos };
}

/** Renders the whole PDF before returning, so that a failure is never a truncated download. */
export async function exportReportPdf(
  dependencies: AppDependencies,
  member: Member,
  reportId: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const { snapshot, snapshotSha256, uploadedPhotos } = await runReadTransaction(
    dependencies.pool,
    client => loadReportContent(client, member, reportId),
  );
  const images = await loadPhotoImages(dependencies.mediaStorage, member.firmId, uploadedPhotos);
  const bytes = await renderReportPdf({ snapshot, snapshotSha256, images });

  const { caseId, reference, version, signOff } = snapshot;
  await runMemberTransaction(dependencies, member, async transaction => {
    // The member may have lost the case while the PDF was being rendered.
    await getVisibleCase(transaction.client, transaction.actor, caseId);
    const entry = { action: 'export', kind: 'report_pdf', version } as const;
    await appendAuditEntry(transaction, member.id, entry, { caseId });
  });
  return { fileName: `${reference}-v${version}${signOff ? '' : '-draft'}.pdf`, bytes };
}
