import type { ReportSnapshot } from '@jurat/domain/reports/reportSnapshot';
import type { Queryable } from '../database/pool';
import { listFinalReportRecords, type FinalReportRecord } from '../queries/integrity';
import { computeSha256 } from '../sha256';
import { iterateRows } from './iterateRows';
import type { ExpectedState, RecordedHash } from './verifyChain';

const REPORT_PAGE_SIZE = 200;

function findReportViolation(report: FinalReportRecord, recorded?: RecordedHash): string | null {
  if (!recorded) {
    return 'no event records its finalisation';
  }
  if (report.snapshotJson === null) {
    return 'snapshot removed';
  }
  const hashes = [computeSha256(report.snapshotJson), ...report.storedHashes];
  if (hashes.some(hash => hash !== recorded.sha256)) {
    return `snapshot does not match the hash in event ${recorded.eventIndex}`;
  }
  const snapshot: ReportSnapshot = JSON.parse(report.snapshotJson);
  const changedFields = [
    report.body !== snapshot.body && 'body',
    report.caseId !== snapshot.caseId && 'case_id',
    report.version !== snapshot.version && 'version',
    report.aiAssisted !== snapshot.aiAssisted && 'ai_assisted',
    report.finalisedBy !== snapshot.signOff?.memberId && 'finalised_by',
    report.finalisedAt !== snapshot.signOff?.finalisedAt && 'finalised_at',
  ].filter(Boolean);
  return changedFields.length > 0
    ? `differs from its snapshot in ${changedFields.join(', ')}`
    : null;
}

/** Checks each final report against its snapshot, and each snapshot against the chain. */
export async function verifyReports(
  database: Queryable,
  firmId: string,
  { snapshotHashesByReportId }: ExpectedState,
): Promise<string[]> {
  const violations: string[] = [];
  const unmatchedHashes = new Map(snapshotHashesByReportId);
  const reports = iterateRows<FinalReportRecord>(lastReport =>
    listFinalReportRecords(database, firmId, lastReport?.id, REPORT_PAGE_SIZE),
  );

  for await (const report of reports) {
    const { id, version, caseReference } = report;
    const violation = findReportViolation(report, unmatchedHashes.get(id));
    if (violation) {
      violations.push(`report v${version} of case ${caseReference} (${id}): ${violation}`);
    }
    unmatchedHashes.delete(id);
  }
  for (const [id, { eventIndex }] of unmatchedHashes) {
    violations.push(`report ${id}: finalised in event ${eventIndex}, now removed or not final`);
  }
  return violations;
}
