import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import { CASE_PAGE_SIZE } from '../database/caseListPage';
import { loadAgendaPage, type AgendaRequest } from '../services/agenda/agendaPage';
import { useLocalQuery } from './useLocalQuery';

/** A long backlog must not push today's entries far down the list. */
const INITIAL_OVERDUE_LIMIT = 3;

type AgendaFilter = Pick<AgendaRequest, 'today' | 'startDate' | 'assigneeId'>;

/** Reads the Agenda a page at a time. A different `filter` starts from the first page again. */
export function useAgenda(filter: AgendaFilter) {
  const { memberId } = useSession().store;
  const initialPaging = {
    filterKey: JSON.stringify(filter),
    limit: CASE_PAGE_SIZE,
    overdueLimit: filter.startDate === filter.today ? INITIAL_OVERDUE_LIMIT : 0,
  };
  const [storedPaging, setPaging] = useState(initialPaging);
  const paging = storedPaging.filterKey === initialPaging.filterKey ? storedPaging : initialPaging;
  const { limit, overdueLimit } = paging;

  const request = { ...filter, memberId, limit, overdueLimit };
  const page = useLocalQuery(['agenda', request], database => loadAgendaPage(database, request));

  function loadNextPage() {
    if (page?.nextDate) {
      setPaging({ ...paging, limit: page.entries.length + CASE_PAGE_SIZE });
    }
  }

  function loadMoreOverdue() {
    setPaging({ ...paging, overdueLimit: overdueLimit + CASE_PAGE_SIZE });
  }

  return { page, loadNextPage, loadMoreOverdue };
}
