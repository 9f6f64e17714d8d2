import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import type { CaseFilter, CaseSort } from '../database/caseList';
import { CASE_PAGE_SIZE, loadCaseListPage } from '../database/caseListPage';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

/** Reads the list a page at a time. A new `filter` or `sort` starts from the first page again. */
export function useCaseList(filter: CaseFilter, sort: CaseSort) {
  const { memberId } = useSession().store;
  const today = useToday();
  const [paging, setPaging] = useState({ filter, sort, limit: CASE_PAGE_SIZE });
  const limit = paging.filter === filter && paging.sort === sort ? paging.limit : CASE_PAGE_SIZE;

  const request = { memberId, filter, sort, limit, today };
  const page = useLocalQuery(['caseList', request], database =>
    loadCaseListPage(database, request),
  );

  function loadNextPage() {
    if (page?.hasMore) {
      setPaging({ filter, sort, limit: page.items.length + CASE_PAGE_SIZE });
    }
  }

  return { page, loadNextPage };
}
