import { useTranslation } from 'react-i18next';
import { useAssigneeName } from '../../hooks/useAssigneeName';
import { useFormatters } from '../../hooks/useFormatters';
import { getMonthOfDate, getMonthPeriod } from '../../services/calendar';
import type { ActivityScope } from '../../types/activity';

const COUNT_KEYS = {
  opened: 'common:caseCount',
  closed: 'common:caseCount',
  reports: 'list.reportCount',
  photos: 'common:photoCount',
} as const;

/** Describes the list of `scope`, which has `count` items. */
export function useScopeLabels(scope: ActivityScope, count: number) {
  const { t } = useTranslation(['activity', 'common']);
  const { formatDayRange, formatMonthYear, formatPattern } = useFormatters();
  const getAssigneeName = useAssigneeName();

  if ('status' in scope) {
    return {
      title: t(`common:caseStatus.${scope.status}`),
      subtitle: t('list.openCases'),
      countLabel: t('common:caseCount', { count }),
    };
  }

  const { measure, assigneeId } = scope;
  const { firstDate, lastDate } = scope.period;
  const monthPeriod = getMonthPeriod(getMonthOfDate(firstDate));
  const isWholeMonth = firstDate === monthPeriod.firstDate && lastDate === monthPeriod.lastDate;
  const periodLabel = isWholeMonth
    ? formatMonthYear(firstDate)
    : `${formatDayRange(firstDate, lastDate)} ${formatPattern(lastDate, 'yyyy')}`;
  return {
    title: t(`measure.${measure}`),
    subtitle:
      assigneeId === undefined ? periodLabel : `${periodLabel} · ${getAssigneeName(assigneeId)}`,
    countLabel: t(COUNT_KEYS[measure], { count }),
  };
}
