import { useTranslation } from 'react-i18next';
import type { CaseFilter } from '../../database/caseList';
import type { FilterChoices } from '../../hooks/useCaseFilter';
import { EmptyState } from '../common';

interface NoResultsStateProps {
  filter: CaseFilter;
  onReplaceFilter: (choices: FilterChoices) => void;
  onClearSearch: () => void;
}

/** Fills the list when `filter` keeps none of the store's cases. */
export function NoResultsState({ filter, onReplaceFilter, onClearSearch }: NoResultsStateProps) {
  const { t } = useTranslation(['cases', 'common']);
  const isSearching = filter.searchTerms.length > 0;
  const hasFilters =
    filter.assigneeId !== undefined ||
    filter.overdueOn !== undefined ||
    filter.status !== (isSearching ? 'all' : 'open');

  if (hasFilters || isSearching) {
    const clearAction = hasFilters
      ? { label: t('noResults.clearFilters'), onPress: () => onReplaceFilter({}) }
      : { label: t('common:controls.clearSearch'), onPress: onClearSearch };
    return (
      <EmptyState
        compact
        icon="magnify"
        title={t('noResults.title')}
        message={t(hasFilters ? 'noResults.filterMessage' : 'noResults.searchMessage')}
        action={{ variant: 'tonal', ...clearAction }}
      />
    );
  }
  return (
    <EmptyState
      compact
      icon="check-all"
      colorVariant="green"
      title={t('noOpenCases.title')}
      message={t('noOpenCases.message')}
      action={{
        variant: 'tonal',
        label: t('noResults.showAll'),
        onPress: () => onReplaceFilter({ status: 'all' }),
      }}
    />
  );
}
