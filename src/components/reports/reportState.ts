import type { Report } from '@jurat/domain/model/report';
import type { Appearance } from '../../constants/appearance';

/** `locked` is a report finalised on this phone, which the server has not confirmed. */
type ReportState = 'draft' | 'conflict' | 'superseded' | 'locked' | 'final';

export const REPORT_STATE_APPEARANCE: Record<ReportState, Appearance> = {
  draft: { icon: 'file-document-edit-outline', colorVariant: 'amber' },
  conflict: { icon: 'call-split', colorVariant: 'red' },
  superseded: { icon: 'history', colorVariant: 'grey' },
  locked: { icon: 'lock-clock', colorVariant: 'amber' },
  final: { icon: 'seal', colorVariant: 'green' },
};

export function getReportState({ draftState, snapshotSha256 }: Report): ReportState {
  if (draftState === null) {
    return snapshotSha256 === null ? 'locked' : 'final';
  }
  return draftState === 'current' ? 'draft' : draftState;
}
