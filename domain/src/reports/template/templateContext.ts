import type { Case } from '../../model/case';
import type { Language, Letterhead, Member } from '../../model/firm';
import { findById, type RowSet } from '../../model/rowSet';
import { selectReportableRows, type ReportableRows } from '../reportableRows';
import { englishPhrases, type TemplatePhrases } from './englishPhrases';
import { frenchPhrases } from './frenchPhrases';

const PHRASES: Record<Language, TemplatePhrases> = { en: englishPhrases, fr: frenchPhrases };

export interface ReportTemplateInput {
  caseRow: Case;
  rows: RowSet;
  firm: Pick<Letterhead, 'language' | 'timeZone' | 'currency'>;
  members: Member[];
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

/** Names the author of a visit or note, unless it is the officer, for whom it returns ''. */
export function describeOtherAuthor(context: TemplateContext, authorId: string): string {
  const { members, officerId, phrases } = context;
  if (authorId === officerId) {
    return '';
  }
  return phrases.recordedBy(findById(members, authorId)?.displayName || phrases.formerMember);
}
