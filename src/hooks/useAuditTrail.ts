import type { AuditCategory } from '@jurat/domain/api/audit';
import { useInfiniteQuery } from '@tanstack/react-query';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { fetchAuditPage } from '../api/auditApi';
import { useSession } from '../context/SessionContext';
import type { DateRange } from '../types/dateRange';
import { useIsOnline } from './useIsOnline';

export interface AuditTrailFilter extends DateRange {
  actorId?: string;
  category?: AuditCategory;
}

/** Pages through the firm's events, newest first. Dates are days in the phone's time zone. */
export function useAuditTrail({ fromDate, toDate, actorId, category }: AuditTrailFilter) {
  const { api } = useSession();
  const params = {
    actorId,
    category,
    from: fromDate === null ? undefined : parseISO(fromDate).toISOString(),
    to: toDate === null ? undefined : endOfDay(parseISO(toDate)).toISOString(),
  };
  return useInfiniteQuery({
    queryKey: ['auditTrail', params],
    queryFn: ({ pageParam }) => fetchAuditPage(api, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => (page.hasMore ? page.cursor : undefined),
    select: ({ pages }) => pages.flatMap(page => page.auditEvents),
    enabled: useIsOnline(),
    // A cached query would download all its pages again on the next visit.
    gcTime: 0,
  });
}
