import { listWorkloads, type Workload } from '../database/workloads';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

const EMPTY_WORKLOAD: Workload = { openCount: 0, overdueCount: 0 };

/** Returns a function that gets a member's workload; `undefined` until the first read. */
export function useWorkloads(): ((memberId: string) => Workload) | undefined {
  const today = useToday();
  const workloads = useLocalQuery(['workloads', today], database => listWorkloads(database, today));
  if (!workloads) {
    return undefined;
  }
  return memberId => workloads.find(workload => workload.memberId === memberId) ?? EMPTY_WORKLOAD;
}
