import type { BackgroundTasks } from '../../../src/platform/system';

let registeredTask: (() => Promise<void>) | null = null;

/** Runs the app's periodic task now, as the OS would from time to time. */
export async function runBackgroundTask(): Promise<void> {
  if (!registeredTask) {
    throw new Error('The app has not called backgroundTasks.registerTask');
  }
  await registeredTask();
}

export const backgroundTasks: BackgroundTasks = {
  registerTask(task) {
    registeredTask = task;
  },
};
