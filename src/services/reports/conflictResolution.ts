import type { Language } from '@jurat/domain/model/firm';
import type { Photo } from '@jurat/domain/model/media';
import type { Report } from '@jurat/domain/model/report';
import { correctPhotoCitations } from '@jurat/domain/reports/citationTracking';
import { combineTexts } from '@jurat/domain/reports/textDiff';
import type { Session } from '../session/session';
import { buildDraft } from './draftStorage';
import { hasRenumberedCitations } from './renumberedCitations';

export type ReportContent = Pick<Report, 'body' | 'photoIdsByNumber' | 'aiAssisted'>;

/** Returns both texts as one, in which each citation still means the photo that its writer saw. */
export function combineReports(
  firstReport: ReportContent,
  secondReport: ReportContent,
  photos: Photo[],
  language: Language,
): ReportContent {
  const renumberCitations = (text: ReportContent) =>
    hasRenumberedCitations(text, photos) ? correctPhotoCitations(text, photos, language) : text;
  const firstText = renumberCitations(firstReport);
  const secondText = renumberCitations(secondReport);
  return {
    body: combineTexts(firstText.body, secondText.body),
    photoIdsByNumber: { ...firstText.photoIdsByNumber, ...secondText.photoIdsByNumber },
    aiAssisted: firstReport.aiAssisted || secondReport.aiAssisted,
  };
}

interface TextChoice {
  /** The reports that the user compared. A revision that arrived since is never overwritten. */
  reports: Report[];
  /** The conflict draft that the choice settles, or the superseded draft that it restores. */
  competingDraft: Report;
  content: ReportContent;
}

/** Makes `content` the case's latest text. Each text that it replaces stays retrievable. */
export async function chooseReportText(
  session: Session,
  { reports, competingDraft, content }: TextChoice,
): Promise<void> {
  await session.writer.commitMutation('report.resolve', {
    ...buildDraft(session, competingDraft.caseId, reports),
    body: content.body,
    photoIdsByNumber: content.photoIdsByNumber,
    aiAssisted: content.aiAssisted,
    conflictReportId: competingDraft.id,
  });
}
