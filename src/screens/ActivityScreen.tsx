import { canManageCases } from '@jurat/domain/cases/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityCharts } from '../components/activity/ActivityCharts';
import { TotalCard } from '../components/activity/TotalCard';
import { FirstSyncBanner } from '../components/cases/FirstSyncBanner';
import {
  Banner,
  Card,
  Columns,
  IconButton,
  MonthStepper,
  ScrollScreen,
  SkeletonRows,
  TabHeader,
} from '../components/common';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useSyncRefreshControl } from '../components/sync/useSyncRefreshControl';
import { useFirmContext, useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { useAssigneeName } from '../hooks/useAssigneeName';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useToday } from '../hooks/useToday';
import { shareActivityCsv } from '../services/activity/activityExport';
import { loadActivitySummary } from '../services/activity/activitySummary';
import { getMonthOfDate } from '../services/calendar';
import type { ActivityScope, Measure } from '../types/activity';

export function ActivityScreen() {
  const { t, i18n } = useTranslation(['activity', 'navigation']);
  const navigation = useNavigation();
  const session = useSession();
  const { actor } = useFirmContext();
  const getAssigneeName = useAssigneeName();
  const refreshControl = useSyncRefreshControl();
  const currentMonth = getMonthOfDate(useToday());
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [measure, setMeasure] = useState<Measure>('closed');
  const month = chosenMonth ?? currentMonth;

  const summary = useLocalQuery(['activitySummary', month, measure], database =>
    loadActivitySummary(database, month, measure),
  );
  const share = useAction(() => shareActivityCsv(session, { month, i18n, getAssigneeName }));
  const openList = (scope: ActivityScope) => navigation.navigate('ActivityList', { scope });

  const shareButton = (
    <IconButton
      icon="tray-arrow-up"
      label={t('share')}
      disabled={share.isPending}
      onPress={() => share.mutate()}
    />
  );
  return (
    <ScrollScreen
      header={<TabHeader title={t('navigation:Activity')} right={shareButton} />}
      refreshControl={refreshControl}
    >
      <SyncBanner />
      <FirstSyncBanner />
      <Card padded={false}>
        <MonthStepper month={month} maxMonth={currentMonth} onChange={setChosenMonth} />
      </Card>
      {summary ? (
        <>
          <Columns>
            {summary.totals.map(total => (
              <TotalCard
                key={total.scope.measure}
                total={total}
                onPress={() => openList(total.scope)}
              />
            ))}
          </Columns>
          {!canManageCases(actor.role) && <Banner message={t('officerScope')} />}
          <ActivityCharts summary={summary} onMeasureChange={setMeasure} onSelect={openList} />
        </>
      ) : (
        <SkeletonRows rowCount={6} />
      )}
    </ScrollScreen>
  );
}
