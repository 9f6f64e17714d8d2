import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { loadFirmContext, type FirmContext, type Session } from '../services/session/session';
import { createQueryClient, LOCAL_QUERY_KEY } from './queryClient';

const SessionContext = createContext<Session | null>(null);
const CurrentFirmContext = createContext<FirmContext | null>(null);

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Each session has its own query cache, so that no account can see another's cached data. */
export function SessionProvider({ session, children }: SessionProviderProps) {
  const { store } = session;
  const [queryClient] = useState(createQueryClient);
  const { data: firmContext } = useQuery(
    {
      queryKey: [LOCAL_QUERY_KEY, 'firmContext'],
      queryFn: () => loadFirmContext(store.database, store.memberId),
      initialData: session.initialFirmContext,
    },
    queryClient,
  );

  useEffect(
    () => store.subscribe(() => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] })),
    [store, queryClient],
  );
  useEffect(() => session.startAutomaticTasks(), [session]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        <CurrentFirmContext value={firmContext}>{children}</CurrentFirmContext>
      </SessionContext>
    </QueryClientProvider>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionProvider');
  }
  return session;
}

/** Returns the firm, the signed-in member and their colleagues, as of the last sync. */
export function useFirmContext(): FirmContext {
  const firmContext = useContext(CurrentFirmContext);
  if (!firmContext) {
    throw new Error('useFirmContext was called outside SessionProvider');
  }
  return firmContext;
}
