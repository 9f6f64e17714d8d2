import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { NetworkError } from '../api/errors';
import { useSession } from '../context/SessionContext';
import { downloadCaseEvents } from '../services/history/downloadCaseEvents';
import { listHistoryEvents, type HistoryEvent } from '../services/history/historyEvents';
import { subscribeToSyncEnd } from '../services/sync/subscribeToSyncEnd';
import { useCaseRows } from './useCaseRows';
import { useIsOnline } from './useIsOnline';
import { useLocalQuery } from './useLocalQuery';

export interface CaseHistory {
  events: HistoryEvent[];
  /** Whether the server has events for the case, and none is on this phone. */
  isAwaitingDownload: boolean;
  /** Whether the phone has no connection, or the server did not answer the last download. */
  isOffline: boolean;
  /** Why the last download failed; `null` if it did not. */
  error: unknown;
  retry(): void;
}

/** While `isShown`, returns the case's history and downloads its new events after each sync. */
export function useCaseHistory(caseId: string, isShown: boolean): CaseHistory | undefined {
  const { store, api, syncEngine } = useSession();
  const isCaseOnServer = Boolean(useCaseRows(caseId)?.cases[0]?.reference);
  const isOnline = useIsOnline();
  const shouldDownload = useIsFocused() && isShown && isCaseOnServer && isOnline;

  const events = useLocalQuery(['historyEvents', caseId, isShown], async database =>
    isShown ? listHistoryEvents(database, store.memberId, caseId) : null,
  );
  const { error, refetch } = useQuery({
    queryKey: ['downloadCaseEvents', caseId],
    queryFn: () => downloadCaseEvents(store, api, caseId).then(() => null),
    // A query without data clears its error at each refetch, which would make the banner flicker.
    initialData: null,
    enabled: shouldDownload,
  });
  useEffect(
    () => (shouldDownload ? subscribeToSyncEnd(syncEngine, refetch) : undefined),
    [shouldDownload, syncEngine, refetch],
  );

  if (!events) {
    return undefined;
  }
  return {
    events,
    isAwaitingDownload: isCaseOnServer && events.every(event => event.receivedAt === null),
    isOffline: !isOnline || error instanceof NetworkError,
    error,
    retry: () => refetch(),
  };
}
