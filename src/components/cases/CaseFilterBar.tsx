import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CaseFilter, CaseSort } from '../../database/caseList';
import { MAX_FILTER_COUNT, type FilterCounts } from '../../database/caseListPage';
import type { FilterChoices } from '../../hooks/useCaseFilter';
import { FilterPill, PillRow } from '../common';
import { AssigneeFilterPill } from './AssigneeFilterPill';
import { SortPill } from './SortPill';
import { StatusFilterSheet } from './StatusFilterSheet';
import { useStatusFilterLabel } from './useStatusFilterLabel';

function getPillText(label: string, count: number | undefined) {
  return count !== undefined && count > MAX_FILTER_COUNT
    ? { label: `${label} ${MAX_FILTER_COUNT}+` }
    : { label, count };
}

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

  return (
    <View>
      <PillRow>
        <FilterPill
          {...getPillText(getStatusLabel(filter.status), counts?.current)}
          selected={filter.status !== 'all'}
          onPress={() => setIsStatusSheetVisible(true)}
        />
        <AssigneeFilterPill
          value={filter.assigneeId}
          onChange={assigneeId => onFilterChange({ assigneeId })}
        />
        <SortPill value={sort} onChange={onSortChange} />
      </PillRow>
      <PillRow>
        <FilterPill
          {...getPillText(t('filter.overdue'), counts?.overdue)}
          role="checkbox"
          selected={isOverdue}
          onPress={() => onFilterChange({ isOverdue: !isOverdue })}
        />
        <FilterPill
          {...getPillText(t('filter.unassigned'), counts?.unassigned)}
          role="checkbox"
          selected={isUnassigned}
          onPress={() => onFilterChange({ assigneeId: isUnassigned ? undefined : null })}
        />
        <FilterPill
          {...getPillText(t('filter.review'), counts?.review)}
          role="checkbox"
          selected={isInReview}
          onPress={() => onFilterChange({ status: isInReview ? undefined : 'review' })}
        />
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
