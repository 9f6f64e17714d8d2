import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../context/queryClient';
import { useSession } from '../context/SessionContext';
import type { SqlExecutor } from '../platform/sqlite';

/**
 * Reads the local store in one transaction, and again after each write while the screen is
 * focused. Returns `undefined` until the first read, and the previous result while `key` changes.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: SqlExecutor) => Promise<Data>,
): Data | undefined {
  const { store } = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => store.database.runTransaction(readData),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    subscribed: isFocused,
    // An unreadable store is not a screen's problem: the crash screen offers Recover.
    throwOnError: true,
  }).data;
}
