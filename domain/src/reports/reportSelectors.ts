import type { CaseStatus } from '../model/case';
import type { Report } from '../model/report';

export function findCurrentDraft(reports: Report[]): Report | undefined {
  return reports.find(report => report.draftState === 'current');
}

export function listConflictDrafts(reports: Report[]): Report[] {
  return reports.filter(report => report.draftState === 'conflict');
}

/** Returns the final reports, latest version first. */
export function listFinalReports(reports: Report[]): Report[] {
  return reports
    .filter(report => report.status === 'final')
    .sort((first, second) => second.version - first.version);
}

/** Returns the report that a conflict draft competes with, and that an edit starts from. */
export function findLatestReport(reports: Report[]): Report | undefined {
  return findCurrentDraft(reports) ?? listFinalReports(reports)[0];
}

export function isLatestBody(reports: Report[], body: string): boolean {
  return body === (findLatestReport(reports)?.body ?? '');
}

export function getNextVersion(reports: Report[]): number {
  return (listFinalReports(reports)[0]?.version ?? 0) + 1;
}

/** A failed finalisation does not count on an archived case, where it cannot be repeated. */
export function hasReportConflict(reports: Report[], caseStatus: CaseStatus): boolean {
  const hasFinaliseFailure = Boolean(findCurrentDraft(reports)?.finaliseFailure);
  return (
    listConflictDrafts(reports).length > 0 || (hasFinaliseFailure && caseStatus !== 'archived')
  );
}

export function isMediaInFinalReport(reports: Report[], mediaId: string): boolean {
  return reports.some(report => report.includedMediaIds.includes(mediaId));
}
