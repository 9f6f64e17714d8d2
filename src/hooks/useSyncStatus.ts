import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';
import { countQueuedItems, type QueueCounts } from '../database/queuedItems';
import type { SyncStatus } from '../services/sync/syncEngine';
import { useLocalQuery } from './useLocalQuery';

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().syncEngine.status);
}

export function useQueueCounts(caseId?: string): QueueCounts | undefined {
  return useLocalQuery(['queueCounts', caseId], database => countQueuedItems(database, caseId));
}
