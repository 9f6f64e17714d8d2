import type { BackgroundTasks, Lifecycle, LifecycleState } from '../../src/platform/system';
import { createListenerSet } from './listenerSet';

interface TestLifecycle extends Lifecycle {
  /** Notifies subscribers. The initial state is `active`. */
  setState(state: LifecycleState): void;
  isSplashScreenVisible: boolean;
}

interface TestBackgroundTasks extends BackgroundTasks {
  /** Runs the registered task, as the OS does periodically. */
  runTask(): Promise<void>;
}

export function createTestLifecycle(): TestLifecycle {
  const { subscribe, notifyListeners } = createListenerSet<LifecycleState>();
  let currentState: LifecycleState = 'active';
  const lifecycle: TestLifecycle = {
    getState: () => currentState,
    subscribe,
    async hideSplashScreen() {
      lifecycle.isSplashScreenVisible = false;
    },
    setState(state) {
      currentState = state;
      notifyListeners(state);
    },
    isSplashScreenVisible: true,
  };
  return lifecycle;
}

export function createTestBackgroundTasks(): TestBackgroundTasks {
  let registeredTask: (() => Promise<void>) | undefined;
  return {
    registerTask(task) {
      registeredTask = task;
    },
    async runTask() {
      if (!registeredTask) {
        throw new Error('runTask was called before registerTask');
      }
      await registeredTask();
    },
  };
}
