import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { AgendaPage } from '../../services/agenda/agendaPage';
import { formatFilterCount } from '../cases/filterLabels';
import { AppText, Button, SectionLabel } from '../common';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { buildAgendaItems, type AgendaItem } from './agendaItems';
import { AgendaRow } from './AgendaRow';

interface AgendaListProps {
  page: AgendaPage;
  header: ReactElement;
  /** Follows the overdue cases when no day has an entry. */
  emptyState: ReactElement;
  onEndReached: () => void;
  onShowMoreOverdue: () => void;
}

export function AgendaList({
  page,
  header,
  emptyState,
  onEndReached,
  onShowMoreOverdue,
}: AgendaListProps) {
  const { t } = useTranslation('agenda');
  const { formatDayHeading } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const items = useMemo(() => buildAgendaItems(page), [page]);
  const { startDate, today, assigneeId } = page.request;
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [assigneeId]);

  function renderItem({ item }: { item: AgendaItem }) {
    switch (item.kind) {
      case 'overdueHeading': {
        const title = t(startDate < today ? 'overdueEarlier' : 'overdue');
        const count = formatFilterCount(page.overdueCount);
        return (
          <View style={styles.heading}>
            <SectionLabel label={`${title} · ${count}`} tone="red" />
          </View>
        );
      }
      case 'moreOverdue':
        return (
          <Button
            size="small"
            variant="dangerText"
            icon="chevron-down"
            label={t(page.overdueEntries.length > 0 ? 'showMoreOverdue' : 'showOverdue')}
            onPress={onShowMoreOverdue}
            style={styles.moreButton}
          />
        );
      case 'dayHeading':
        return (
          <View style={styles.heading}>
            <SectionLabel label={formatDayHeading(item.date)} count={item.count} />
          </View>
        );
      case 'emptyDay':
        return (
          <AppText tone="muted" style={styles.emptyDay}>
            {t('emptyDay')}
          </AppText>
        );
      case 'entry':
        return (
          <AgendaRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} today={today} />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={page.entries.length === 0 ? emptyState : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // It would scroll the calendar away to follow a row when another day is chosen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.sm },
  heading: { paddingTop: SPACING.md },
  moreButton: { alignSelf: 'flex-start' },
  emptyDay: { paddingVertical: SPACING.sm },
});
