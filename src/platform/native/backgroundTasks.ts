import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundTasks, CrashReporter } from '../system';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither OS allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

export function createBackgroundTasks(crashReporter: CrashReporter): BackgroundTasks {
  return {
    registerTask(task) {
      // The OS throttles an app that leaves a task unfinished.
      const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
      const runTask = async (taskId: string) => {
        await task().catch(error => crashReporter.recordError(error));
        finishTask(taskId);
      };

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
      BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask).catch(() => {
        // Background App Refresh is switched off. The app still syncs in the foreground.
      });
    },
  };
}
