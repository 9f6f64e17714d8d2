import type { AppDependencies } from './dependencies';
import { completeDueDeletionRequests } from './services/accountDeletion';
import { deleteExpiredRows } from './services/expiredRows';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Every instance of the server runs every job, so a job must be safe to run concurrently. */
const MAINTENANCE_JOBS: Record<string, (dependencies: AppDependencies) => Promise<void>> = {
  completeDueDeletionRequests,
  deleteExpiredRows,
};

/** Runs each job once. A job that fails is logged, and is tried again at the next run. */
export async function runMaintenance(dependencies: AppDependencies): Promise<void> {
  for (const [jobName, runJob] of Object.entries(MAINTENANCE_JOBS)) {
    try {
      await runJob(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, jobName }, 'Maintenance job failed');
    }
  }
}

/** Runs the jobs now and then hourly. Returns a function that cancels further runs. */
export function startMaintenance(dependencies: AppDependencies): () => void {
  void runMaintenance(dependencies);
  const timer = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS, dependencies);
  return () => clearInterval(timer);
}
