import type { Case } from '../../model/case';
import type { Language, Letterhead } from '../../model/firm';
import type { RowSet } from '../../model/rowSet';
import { selectReportableRows, type ReportableRows } from '../reportableRows';
import { englishPhrases, type TemplatePhrases } from './englishPhrases';
import { frenchPhrases } from './frenchPhrases';

const PHRASES: Record<Language, TemplatePhrases> = { en: englishPhrases, fr: frenchPhrases };

export interface ReportTemplateInput {
  caseRow: Case;
  rows: RowSet;
  firm: Pick<Letterhead, 'language' | 'timeZone'>;
  /** The member in whose first person the report is written. */
  officerId: string;
}

export interface TemplateContext extends Omit<ReportTemplateInput, 'rows'> {
  rows: ReportableRows;
  /** Includes deleted parties, because deleting one does not change who a visit records. */
  allParties: RowSet['caseParties'];
  phrases: TemplatePhrases;
}

export function createTemplateContext(input: ReportTemplateInput): TemplateContext {
  return {
    ...input,
    rows: selectReportableRows(input.rows),
    allParties: input.rows.caseParties,
    phrases: PHRASES[input.firm.language],
  };
}

/**
 * Marks a visit or note that the officer did not record; returns '' for their own. It omits the
 * author's name, which would stay in the body after the deletion of their account.
 */
export function describeOtherAuthor(
  { officerId, phrases }: TemplateContext,
  authorId: string,
): string {
  return authorId === officerId ? '' : phrases.recordedByColleague;
}
