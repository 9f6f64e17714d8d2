import type { Report } from '@jurat/domain/model/report';
import type { Payload } from '@jurat/domain/mutations/schemas';
import type { CitingText } from '@jurat/domain/reports/citationTracking';
import { findLatestReport, listConflictDrafts } from '@jurat/domain/reports/reportSelectors';
import { MAX_REPORT_BODY_LENGTH } from '@jurat/domain/validation/limits';
import { countCharacters } from '@jurat/domain/validation/text';
import { listReports } from '../../database/reports';
import { deleteTextDraft, findTextDraft, upsertTextDraft } from '../../database/textDrafts';
import type { SqlExecutor } from '../../platform/sqlite';
import type { Session } from '../session/session';

/** The editor's text, with the revision on which its next save builds. */
export type Draft = Payload<'report.save'>;

/**
 * What the editor's `baseRevision` is among the case's reports.
 * - `new`: the case has no report.
 * - `current`, `final`: the latest report, as a draft or as a final version.
 * - `conflict`: a conflict draft.
 * - `outdated`: a later revision exists, so the next save becomes a conflict draft.
 */
export type RevisionStatus = 'new' | 'current' | 'final' | 'conflict' | 'outdated';

export const EMPTY_CONTENT = { body: '', photoIdsByNumber: {}, aiAssisted: false };

export function getRevisionStatus(reports: Report[], { baseRevision }: Draft): RevisionStatus {
  if (listConflictDrafts(reports).some(report => report.revision === baseRevision)) {
    return 'conflict';
  }
  const latestReport = findLatestReport(reports);
  if (!latestReport) {
    return 'new';
  }
  if (latestReport.revision !== baseRevision) {
    return 'outdated';
  }
  return latestReport.status === 'final' ? 'final' : 'current';
}

export function findReportByRevision(reports: Report[], revision: string | null) {
  return reports.find(report => report.revision === revision);
}

export function countExcessCharacters(body: string): number {
  return body.length > MAX_REPORT_BODY_LENGTH
    ? Math.max(0, countCharacters(body) - MAX_REPORT_BODY_LENGTH)
    : 0;
}

/** Returns a draft that continues the current draft, or starts the next version. */
export function buildDraft({ platform }: Session, caseId: string, reports: Report[]): Draft {
  const latestReport = findLatestReport(reports);
  const { body, photoIdsByNumber, aiAssisted } = latestReport ?? EMPTY_CONTENT;
  return {
    id: latestReport?.status === 'draft' ? latestReport.id : platform.createUuid(),
    caseId,
    baseRevision: latestReport?.revision ?? null,
    body,
    photoIdsByNumber,
    aiAssisted,
  };
}

/** Returns text that exists only on this phone: it is too long, or the app closed before a save. */
export function findUnsavedDraft(database: SqlExecutor, caseId: string): Promise<Draft | null> {
  return findTextDraft(database, { caseId, kind: 'report' });
}

export function writeUnsavedDraft(database: SqlExecutor, draft: Draft): Promise<void> {
  return upsertTextDraft(database, { caseId: draft.caseId, kind: 'report' }, draft);
}

function isSameText(first: CitingText, second: CitingText): boolean {
  return (
    first.body === second.body &&
    JSON.stringify(first.photoIdsByNumber) === JSON.stringify(second.photoIdsByNumber)
  );
}

/** Stores `draft` and returns its new `baseRevision`. An unchanged text queues no mutation. */
export function writeDraft({ writer }: Session, draft: Draft): Promise<string | null> {
  const { caseId, baseRevision } = draft;
  return writer.commitMutations(
    async (queueMutation, transaction) => {
      if (countExcessCharacters(draft.body) > 0) {
        await writeUnsavedDraft(transaction, draft);
        return baseRevision;
      }
      await deleteTextDraft(transaction, { caseId, kind: 'report' });
      const reports = await listReports(transaction, [caseId]);
      return isSameText(draft, findReportByRevision(reports, baseRevision) ?? EMPTY_CONTENT)
        ? baseRevision
        : (await queueMutation('report.save', draft)).mutationId;
    },
    // Autosaves wait for the periodic sync, so that they coalesce.
    { requestsSync: false },
  );
}
