import type { CaseStatus } from '@jurat/domain/model/case';
import type { Period } from './period';

export const MEASURES = ['opened', 'closed', 'reports', 'photos'] as const;
export type Measure = (typeof MEASURES)[number];

export interface MeasureScope {
  measure: Measure;
  period: Period;
  /** `null` keeps the items of unassigned cases, and undefined keeps all. */
  assigneeId?: string | null;
}

export interface StatusScope {
  status: CaseStatus;
}

/** What a card or a bar counts, and what the list that it opens contains. */
export type ActivityScope = MeasureScope | StatusScope;
