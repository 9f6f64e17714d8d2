import type { Firm } from '../model/firm';
import type { RowSet } from '../model/rowSet';
import type { AppliedMutation } from '../mutations/applyMutation';
import type { Payload } from '../mutations/schemas';
import { buildReportSnapshot } from '../reports/reportSnapshot';
import type { PushState, StoredSnapshot } from './pushState';

/** Constructing a format takes about a millisecond, which a push would spend under the firm's lock. */
const yearFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** A reference belongs to the year in which the server received the case, in the firm's zone. */
export function getReferenceYear({ timeZone }: Firm, receivedAt: string): number {
  const yearFormat =
    yearFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en', { year: 'numeric', timeZone });
  yearFormatsByTimeZone.set(timeZone, yearFormat);
  return Number(yearFormat.format(new Date(receivedAt)));
}

export function formatReference(year: number, referenceNumber: number): string {
  return `${year}-${String(referenceNumber).padStart(4, '0')}`;
}

export function addReference(applied: AppliedMutation, reference: string): AppliedMutation {
  const cases = applied.changes.cases?.map(caseRow => ({ ...caseRow, reference }));
  return { ...applied, changes: { ...applied.changes, cases } };
}

/** Returns the snapshot of the report that `applied` made final, or `null` if it made none. */
export function createStoredSnapshot(
  state: PushState,
  rows: RowSet,
  applied: AppliedMutation,
  approved: Payload<'report.finalise'>,
): StoredSnapshot | null {
  const report = applied.changes.reports?.find(({ status }) => status === 'final');
  const caseRow = rows.cases[0];
  if (!report || !caseRow) {
    return null;
  }
  const { firm, members, receivedAt } = state;
  // The body's times are text in the signer's locale, and the firm's may have changed since.
  const letterhead = { ...firm, ...approved.locale };
  const snapshotJson = JSON.stringify(
    buildReportSnapshot({ report, approved, caseRow, rows, letterhead, members, receivedAt }),
  );
  return { reportId: report.id, snapshotJson, snapshotSha256: state.computeSha256(snapshotJson) };
}

export function addSnapshotHash(applied: AppliedMutation, snapshotSha256: string): AppliedMutation {
  const reports = applied.changes.reports?.map(report => ({ ...report, snapshotSha256 }));
  const auditEntries = applied.auditEntries.map(entry =>
    entry.action === 'report.finalised' ? { ...entry, snapshotSha256 } : entry,
  );
  return { ...applied, changes: { ...applied.changes, reports }, auditEntries };
}
