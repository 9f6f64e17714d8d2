import { Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundTasks, CrashReporter, Lifecycle } from '../system';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither OS allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function runWhenActive(lifecycle: Lifecycle, callback: () => void): void {
  if (lifecycle.getState() === 'active') {
    callback();
    return;
  }
  const unsubscribe = lifecycle.subscribe(state => {
    if (state === 'active') {
      unsubscribe();
      callback();
    }
  });
}

export function createBackgroundTasks(
  crashReporter: CrashReporter,
  lifecycle: Lifecycle,
): BackgroundTasks {
  return {
    registerTask(task) {
      // The OS throttles an app that leaves a task unfinished.
      const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
      const runTask = async (taskId: string) => {
        await task().catch(error => crashReporter.recordError(error));
        finishTask(taskId);
      };
      const scheduleTask = () => {
        BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask).catch(() => {
          // Background App Refresh is switched off. The app still syncs in the foreground.
        });
      };

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
      if (Platform.OS === 'android') {
        // `configure` cancels a running job, so a headless launch must not call it.
        runWhenActive(lifecycle, scheduleTask);
      } else {
        scheduleTask();
      }
    },
  };
}
