import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { useSession } from '../context/SessionContext';
import { useIsOnline } from './useIsOnline';

/** Fetches data that is not synced: on mount, when the screen regains focus and on reconnection. */
export function useServerQuery<Data>(key: string, fetchData: (api: ApiClient) => Promise<Data>) {
  const { api } = useSession();
  return useQuery({
    queryKey: [key],
    queryFn: () => fetchData(api),
    enabled: useIsOnline(),
    subscribed: useIsFocused(),
  });
}
