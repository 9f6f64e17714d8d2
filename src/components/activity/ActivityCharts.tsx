import { useTranslation } from 'react-i18next';
import { CASE_STATUS_APPEARANCE } from '../../constants/appearance';
import { useAssigneeName } from '../../hooks/useAssigneeName';
import { useFormatters } from '../../hooks/useFormatters';
import type { ActivitySummary } from '../../services/activity/activitySummary';
import type { ActivityScope, Measure } from '../../types/activity';
import { AppText, EmptyState } from '../common';
import { BarListCard } from './BarListCard';
import { ChartCard } from './ChartCard';
import { MeasureButton } from './MeasureButton';
import { TrendChart } from './TrendChart';

interface ActivityChartsProps {
  summary: ActivitySummary;
  onMeasureChange: (measure: Measure) => void;
  onSelect: (scope: ActivityScope) => void;
}

export function ActivityCharts({ summary, onMeasureChange, onSelect }: ActivityChartsProps) {
  const { t } = useTranslation(['activity', 'common']);
  const { formatDayRange } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const measureButton = <MeasureButton value={summary.measure} onChange={onMeasureChange} />;
  const emptyMessage = t(`emptyPeriod.${summary.measure}`);

  if (
    [...summary.totals, ...summary.trend, ...summary.statuses].every(({ count }) => count === 0)
  ) {
    return (
      <EmptyState
        compact
        icon="chart-box-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  return (
    <>
      <BarListCard
        title={t('byWeek')}
        headerRight={measureButton}
        emptyMessage={emptyMessage}
        counts={summary.weeks}
        getLabel={({ period }) => formatDayRange(period.firstDate, period.lastDate)}
        onSelect={onSelect}
      />
      <BarListCard
        title={t('byAssignee')}
        headerRight={measureButton}
        emptyMessage={emptyMessage}
        counts={summary.assignees}
        getLabel={({ assigneeId }) => getAssigneeName(assigneeId ?? null)}
        onSelect={onSelect}
      />
      <ChartCard
        title={t('trend')}
        headerRight={measureButton}
        emptyMessage={emptyMessage}
        counts={summary.trend}
      >
        <TrendChart measure={summary.measure} counts={summary.trend} onSelect={onSelect} />
      </ChartCard>
      <BarListCard
        title={t('byStatus')}
        headerRight={
          <AppText variant="secondary" tone="muted">
            {t('now')}
          </AppText>
        }
        emptyMessage={t('noOpenCases')}
        counts={summary.statuses}
        getLabel={({ status }) => t(`common:caseStatus.${status}`)}
        getTone={({ status }) => CASE_STATUS_APPEARANCE[status].colorVariant}
        onSelect={onSelect}
      />
    </>
  );
}
