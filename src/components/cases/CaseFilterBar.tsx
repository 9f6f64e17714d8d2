import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CASE_STATUS_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import type { CaseFilter, CaseSort } from '../../database/caseList';
import type { FilterCounts } from '../../database/caseListPage';
import type { FilterChoices } from '../../hooks/useCaseFilter';
import { FilterPill, PillRow } from '../common';
import { AssigneeFilterPill } from './AssigneeFilterPill';
import { formatFilterLabel } from './filterLabels';
import { QuickFilterTile } from './QuickFilterTile';
import { SortPill } from './SortPill';
import { StatusFilterSheet } from './StatusFilterSheet';
import { useStatusFilterLabel } from './useStatusFilterLabel';

interface CaseFilterBarProps {
  filter: CaseFilter;
  counts: FilterCounts | null;
  sort: CaseSort;
  onFilterChange: (changes: FilterChoices) => void;
  onSortChange: (sort: CaseSort) => void;
}

export function CaseFilterBar({
  filter,
  counts,
  sort,
  onFilterChange,
  onSortChange,
}: CaseFilterBarProps) {
  const { t } = useTranslation('cases');
  const getStatusLabel = useStatusFilterLabel();
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const isOverdue = filter.overdueOn !== undefined;
  const isUnassigned = filter.assigneeId === null;
  const isInReview = filter.status === 'review';

  /** Quick filters replace one another and the status, and keep the chosen member. */
  function toggleQuickFilter(isSelected: boolean, choices: FilterChoices) {
    const defaults = {
      status: undefined,
      isOverdue: false,
      assigneeId: filter.assigneeId ?? undefined,
    };
    onFilterChange(isSelected ? defaults : { ...defaults, ...choices });
  }

  return (
    <View>
      <View style={styles.tiles}>
        <QuickFilterTile
          icon="clock-alert-outline"
          colorVariant="red"
          label={t('filter.overdue')}
          count={counts?.overdue}
          selected={isOverdue}
          onPress={() => toggleQuickFilter(isOverdue, { isOverdue: true })}
        />
        <QuickFilterTile
          icon="account-question-outline"
          colorVariant="amber"
          label={t('filter.unassigned')}
          count={counts?.unassigned}
          selected={isUnassigned}
          onPress={() => toggleQuickFilter(isUnassigned, { assigneeId: null })}
        />
        <QuickFilterTile
          {...CASE_STATUS_APPEARANCE.review}
          label={t('filter.review')}
          count={counts?.review}
          selected={isInReview}
          onPress={() => toggleQuickFilter(isInReview, { status: 'review' })}
        />
      </View>
      <PillRow>
        <FilterPill
          label={formatFilterLabel(getStatusLabel(filter.status), counts?.current)}
          selected={filter.status !== 'all'}
          onPress={() => setIsStatusSheetVisible(true)}
        />
        <AssigneeFilterPill
          value={filter.assigneeId}
          onChange={assigneeId => onFilterChange({ assigneeId })}
        />
        <SortPill value={sort} onChange={onSortChange} />
      </PillRow>
      {isStatusSheetVisible && (
        <StatusFilterSheet
          filter={filter}
          onSelect={status => onFilterChange({ status })}
          onClose={() => setIsStatusSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
});
