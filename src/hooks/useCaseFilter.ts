import { useMemo, useState } from 'react';
import type { CaseFilter, CaseSort, StatusFilter } from '../database/caseList';
import { parseSearchTerms } from '../database/searchText';
import { useDebouncedValue } from './useDebouncedValue';
import { useToday } from './useToday';

const SEARCH_DEBOUNCE_MS = 120;

/** By due date, these lists would start with the cases that were finished longest ago. */
const NEWEST_FIRST_STATUSES: StatusFilter[] = ['closed', 'archived', 'withdrawn', 'all'];

/** The filters that the user chose. An absent one has its default. */
export interface FilterChoices {
  status?: StatusFilter;
  assigneeId?: string | null;
  isOverdue?: boolean;
}

/** Holds the user's search text, filters and sort, and fills in the defaults. */
export function useCaseFilter() {
  const today = useToday();
  const [choices, setChoices] = useState<FilterChoices>({});
  const [chosenSort, setSort] = useState<CaseSort>();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);

  const filter = useMemo((): CaseFilter => {
    const searchTerms = parseSearchTerms(query);
    return {
      status: choices.status ?? (searchTerms.length > 0 ? 'all' : 'open'),
      assigneeId: choices.assigneeId,
      overdueOn: choices.isOverdue ? today : undefined,
      searchTerms,
    };
  }, [choices, query, today]);

  const defaultSort = NEWEST_FIRST_STATUSES.includes(filter.status) ? 'newest' : 'dueDate';

  return {
    filter,
    sort: chosenSort ?? defaultSort,
    setSort,
    setChoices,
    searchText,
    setSearchText,
  };
}
