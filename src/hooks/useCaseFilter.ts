import { useMemo, useState } from 'react';
import type { CaseFilter, StatusFilter } from '../database/caseList';
import { parseSearchTerms } from '../database/searchText';
import { useDebouncedValue } from './useDebouncedValue';
import { useToday } from './useToday';

const SEARCH_DEBOUNCE_MS = 120;

/** The filters that the user chose. An absent one has its default. */
export interface FilterChoices {
  status?: StatusFilter;
  assigneeId?: string | null;
  isOverdue?: boolean;
}

/** Holds the search text and the chosen filters, and derives the `CaseFilter` that they mean. */
export function useCaseFilter() {
  const today = useToday();
  const [choices, setChoices] = useState<FilterChoices>({});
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

  return { filter, setChoices, searchText, setSearchText };
}
