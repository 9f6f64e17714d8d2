import { QueryClient } from '@tanstack/react-query';

/** Starts the key of every query that reads the local store. Any write invalidates them all. */
export const LOCAL_QUERY_KEY = 'local';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode would pause SQLite reads and writes while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation's variables can hold a password, so they are not cached.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
