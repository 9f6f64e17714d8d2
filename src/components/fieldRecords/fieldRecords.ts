import type { Case } from '@jurat/domain/model/case';
import type { RowSet } from '@jurat/domain/model/rowSet';
import type { QueueState } from '../../database/queuedItems';

export interface FieldRecords {
  caseRow: Case;
  rows: RowSet;
  queueStates: Record<string, QueueState>;
}

export function isCaseEditable(caseRow: Case): boolean {
  return caseRow.status !== 'archived';
}

/** Returns the group of texts for the case's visits, which a service of documents calls attempts. */
export function getVisitTextGroup(caseRow: Case): 'attempts' | 'visits' {
  return caseRow.type === 'service' ? 'attempts' : 'visits';
}
