import type { Report } from '@jurat/domain/model/report';
import type { Payload } from '@jurat/domain/mutations/schemas';
import type { CitingText } from '@jurat/domain/reports/citationTracking';
import { findLatestReport, listConflictDrafts } from '@jurat/domain/reports/reportSelectors';
import { MAX_REPORT_BODY_LENGTH } from '@jurat/domain/validation/limits';
import { countCharacters } from '@jurat/domain/validation/text';
import { deleteTextDraft, findTextDraft, upsertTextDraft } from '../../database/textDrafts';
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

/** Prefers a text that was left over the length limit, which exists only on this phone. */
export async function loadDraft(
  session: Session,
  caseId: string,
  reports: Report[],
): Promise<Draft> {
  const oversizedDraft = await findTextDraft<Draft>(session.store.database, {
    caseId,
    kind: 'report',
  });
  return oversizedDraft ?? buildDraft(session, caseId, reports);
}

function isSameText(first: CitingText, second: CitingText): boolean {
  return (
    first.body === second.body &&
    JSON.stringify(first.photoIdsByNumber) === JSON.stringify(second.photoIdsByNumber)
  );
}

interface DraftWrite {
  draft: Draft;
  previousDraft: Draft;
  reports: Report[];
}

/** Stores `draft` and returns its new `baseRevision`. An unchanged text queues no mutation. */
export async function writeDraft(
  { store, writer }: Session,
  { draft, previousDraft, reports }: DraftWrite,
): Promise<string | null> {
  const textDraftKey = { caseId: draft.caseId, kind: 'report' } as const;
  if (countExcessCharacters(draft.body) > 0) {
    await store.runWrite(transaction => upsertTextDraft(transaction, textDraftKey, draft));
    return draft.baseRevision;
  }
  if (countExcessCharacters(previousDraft.body) > 0) {
    const baseText = findReportByRevision(reports, draft.baseRevision) ?? EMPTY_CONTENT;
    return writer.commitMutations(async (queueMutation, transaction) => {
      await deleteTextDraft(transaction, textDraftKey);
      return isSameText(draft, baseText)
        ? draft.baseRevision
        : (await queueMutation('report.save', draft)).mutationId;
    });
  }
  return isSameText(draft, previousDraft)
    ? draft.baseRevision
    : (await writer.commitMutation('report.save', draft)).mutationId;
}
