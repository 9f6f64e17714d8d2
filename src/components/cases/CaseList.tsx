import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { CaseListItem, CaseListPage } from '../../database/caseListPage';
import type { CaseSelection } from '../../hooks/useCaseSelection';
import { FAB_CLEARANCE } from '../common';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { CaseCard } from './CaseCard';
import { SearchMatchRow } from './SearchMatchRow';
import { useOpenCase } from './useOpenCase';

interface CaseListProps {
  page: CaseListPage;
  selection: CaseSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function CaseList({ page, selection, header, emptyState, onEndReached }: CaseListProps) {
  const openCase = useOpenCase();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<CaseListItem>>(null);
  useScrollToTop(listRef);

  const filterKey = JSON.stringify(page.filter);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderItem({ item: { summary, searchMatch } }: { item: CaseListItem }) {
    const toggleCase = () => selection.toggleCase(summary);
    return (
      <View style={styles.item}>
        <CaseCard
          summary={summary}
          selected={selection.isActive ? selection.caseIds.includes(summary.id) : undefined}
          onPress={selection.isActive ? toggleCase : () => openCase(summary)}
          onLongPress={selection.isAllowed ? toggleCase : undefined}
        >
          {searchMatch && (
            <SearchMatchRow match={searchMatch} searchTerms={page.filter.searchTerms} />
          )}
        </CaseCard>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={page.items}
      keyExtractor={item => item.summary.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // It would follow the top card to its new position when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: FAB_CLEARANCE },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.md },
});
