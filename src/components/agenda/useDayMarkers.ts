import { useTranslation } from 'react-i18next';
import type { ColorVariant } from '../../constants/theme';
import type { DayCounts } from '../../database/agenda';
import type { CaseFilter } from '../../database/caseList';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadDayCounts } from '../../services/agenda/dayCounts';
import type { Period } from '../../types/period';
import { MAX_DOT_COUNT, type DayMarker } from '../common';

/** Returns the dots of each day of `period`, by date. */
export function useDayMarkers(
  period: Period,
  assigneeId: CaseFilter['assigneeId'],
  today: string,
): Record<string, DayMarker> {
  const { t } = useTranslation('agenda');
  const dayCounts = useLocalQuery(['agendaDayCounts', { period, assigneeId }], database =>
    loadDayCounts(database, assigneeId, period, MAX_DOT_COUNT),
  );

  function buildMarker({ date, deadlineCount, visitCount }: DayCounts): DayMarker {
    const isOverdue = date < today;
    const labels = [
      deadlineCount > 0 &&
        t(isOverdue ? 'marker.overdue' : 'marker.deadline', { count: deadlineCount }),
      visitCount > 0 && t('marker.visit', { count: visitCount }),
    ];
    return {
      dots: [
        ...Array<ColorVariant>(deadlineCount).fill(isOverdue ? 'red' : 'indigo'),
        ...Array<ColorVariant>(visitCount).fill('teal'),
      ],
      label: labels.filter(Boolean).join(', '),
    };
  }

  return Object.fromEntries((dayCounts ?? []).map(counts => [counts.date, buildMarker(counts)]));
}
