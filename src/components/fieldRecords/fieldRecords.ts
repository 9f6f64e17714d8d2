import type { Case } from '@jurat/domain/model/case';
import type { CaseContents } from '../caseDetail/caseSectionTypes';

export type FieldRecords = Pick<CaseContents, 'caseRow' | 'rows' | 'queueStates'>;

/** Returns the group of texts for the case's visits, which a service of documents calls attempts. */
export function getVisitTextGroup(caseRow: Case): 'attempts' | 'visits' {
  return caseRow.type === 'service' ? 'attempts' : 'visits';
}
