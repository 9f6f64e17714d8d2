import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaCalendar } from '../components/agenda/AgendaCalendar';
import { AgendaList } from '../components/agenda/AgendaList';
import { NoEntriesState } from '../components/agenda/NoEntriesState';
import { ReminderPrompt } from '../components/agenda/ReminderPrompt';
import { AssigneeFilterPill } from '../components/cases/AssigneeFilterPill';
import { FirstSyncBanner } from '../components/cases/FirstSyncBanner';
import { Screen, ScrollScreen, SkeletonRows, TabHeader } from '../components/common';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useAgenda } from '../hooks/useAgenda';
import { useToday } from '../hooks/useToday';
import type { TabParams } from '../types/navigation';

export function AgendaScreen() {
  const { t } = useTranslation(['navigation', 'cases']);
  const { params } = useRoute<RouteProp<TabParams, 'Agenda'>>();
  const today = useToday();
  // Undefined while today is selected, so that the selection follows it past midnight.
  const [chosenDate, setChosenDate] = useState<string>();
  const [assigneeId, setAssigneeId] = useState<string | null>();
  const startDate = chosenDate ?? today;
  const { page, loadNextPage, loadMoreOverdue } = useAgenda({ today, startDate, assigneeId });

  useEffect(() => {
    if (params) {
      setAssigneeId(params.assigneeId);
      setChosenDate(undefined);
    }
  }, [params]);

  const header = (
    <TabHeader
      title={t('Agenda')}
      right={
        <AssigneeFilterPill
          value={assigneeId}
          placeholder={t('cases:assignee.anyone')}
          onChange={setAssigneeId}
        />
      }
    />
  );
  if (!page) {
    return (
      <ScrollScreen header={header}>
        <SkeletonRows rowCount={7} />
      </ScrollScreen>
    );
  }

  const listHeader = (
    <>
      <SyncBanner />
      <FirstSyncBanner />
      <AgendaCalendar
        today={today}
        selectedDate={startDate}
        assigneeId={assigneeId}
        onSelectDate={date => setChosenDate(date === today ? undefined : date)}
      />
      <ReminderPrompt />
    </>
  );
  const emptyState = (
    <NoEntriesState
      isFiltered={assigneeId !== undefined}
      onClearFilter={() => setAssigneeId(undefined)}
    />
  );
  return (
    <Screen header={header}>
      <AgendaList
        page={page}
        header={listHeader}
        emptyState={emptyState}
        onEndReached={loadNextPage}
        onShowMoreOverdue={loadMoreOverdue}
      />
    </Screen>
  );
}
