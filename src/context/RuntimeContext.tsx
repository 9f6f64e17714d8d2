import { createContext, useContext } from 'react';
import type { Platform } from '../platform';
import type { Runtime } from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function usePlatform(): Platform {
  return useRuntime().platform;
}
