import type { Case } from '@jurat/domain/model/case';
import type { RowSet } from '@jurat/domain/model/rowSet';
import type { ComponentType, ReactElement } from 'react';
import type { QueueState } from '../../database/queuedItems';
import type { CaseHistory } from '../../hooks/useCaseHistory';
import type { NoteDraft } from '../../services/noteDrafts';

export interface CaseContents {
  caseRow: Case;
  rows: RowSet;
  queueStates: Record<string, QueueState>;
  noteDraft?: NoteDraft | null;
  /** Read only while the History section is selected. */
  history?: CaseHistory;
}

export interface CaseSectionItem {
  key: string;
  /** The list recycles views between items of one type. */
  itemType: string;
  element: ReactElement;
}

/**
 * One tab of the case detail. All tabs share one virtualised list, so that the header scrolls away
 * with the content. The list supplies the side padding and the gap between items.
 */
export interface CaseSection {
  buildItems(contents: CaseContents): CaseSectionItem[];
  /** The buttons of the bottom bar, which an archived case does not have. */
  Actions: ComponentType<CaseContents>;
}
