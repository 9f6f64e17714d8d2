import type { Case } from '@jurat/domain/model/case';
import type { Firm } from '@jurat/domain/model/firm';
import type { Report } from '@jurat/domain/model/report';
import type { RowSet } from '@jurat/domain/model/rowSet';
import { buildApprovedContent } from '@jurat/domain/reports/approvedContent';
import { buildReportSnapshot, type ReportSnapshot } from '@jurat/domain/reports/reportSnapshot';
import {
  buildCase,
  buildFinalReport,
  buildFirm,
  buildMember,
  buildRowSet,
  CREATED_AT,
} from './rowBuilders';

interface SnapshotRows extends Partial<RowSet> {
  report?: Report;
  caseRow?: Case;
  firm?: Firm;
}

/** Builds the snapshot of a report, final by default, with its default approved content. */
export function buildSnapshot({
  report = buildFinalReport(),
  caseRow = buildCase(),
  firm = buildFirm(),
  ...childRows
}: SnapshotRows = {}): ReportSnapshot {
  const rows = buildRowSet(childRows);
  return buildReportSnapshot({
    report,
    approved: buildApprovedContent({ caseRow, rows, body: report.body }),
    caseRow,
    rows,
    letterhead: firm,
    members: [buildMember()],
    receivedAt: CREATED_AT,
  });
}
