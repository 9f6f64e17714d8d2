import type { Platform } from '../platform';
import { createAppLock, type AppLock } from './appLock';
import { createPreferences, type Preferences } from './preferences';
import { createRecovery, type Recovery } from './recovery/recovery';
import { createSessionManager, type SessionManager } from './session/sessionManager';

/** The app without its screens. The UI and the OS's background task share one instance. */
export interface Runtime {
  platform: Platform;
  preferences: Preferences;
  sessionManager: SessionManager;
  appLock: AppLock;
  recovery: Recovery;
  runBackgroundTask(): Promise<void>;
}

export function createRuntime(platform: Platform): Runtime {
  const preferences = createPreferences(platform);
  const sessionManager = createSessionManager(platform, preferences);
  return {
    platform,
    preferences,
    sessionManager,
    appLock: createAppLock(platform, preferences, sessionManager.state),
    recovery: createRecovery(platform, sessionManager),
    async runBackgroundTask() {
      await sessionManager.start();
      const sessionState = sessionManager.state.getState();
      if (sessionState.status === 'ready') {
        await sessionState.session.runBackgroundTasks();
      } else if (sessionState.status === 'signed_out') {
        await sessionManager.checkExpiredSession();
      }
    },
  };
}
