import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createRuntime } from '../../src/services/runtime';
import type { SessionManager } from '../../src/services/session/sessionManager';
import { requireSync } from '../../src/services/sync/requireSync';
import { DEVICE_READY_MESSAGE, type Credentials } from './device/deviceControls';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './device/deviceState';
import { SystemOverlay } from './device/SystemOverlay';
import { runBackgroundTask } from './platform/backgroundTasks';
import { createBrowserPlatform } from './platform/createBrowserPlatform';
import { pressNotification } from './platform/notifications';
import { setPermission } from './platform/permissions';

async function switchAccount(sessionManager: SessionManager, credentials: Credentials) {
  await sessionManager.start();
  if (sessionManager.state.getState().status !== 'signed_out') {
    await sessionManager.signOut();
  }
  await sessionManager.signIn(credentials);
  const sessionState = sessionManager.state.getState();
  if (sessionState.status === 'ready') {
    await requireSync(sessionState.session.syncEngine);
  }
}

/** The browser's counterpart of index.js. */
export async function startApp(container: HTMLElement): Promise<void> {
  const platform = await createBrowserPlatform();
  const runtime = createRuntime(platform);
  platform.backgroundTasks.registerTask(runtime.runBackgroundTask);

  createRoot(container).render(
    <>
      <App runtime={runtime} />
      <SystemOverlay />
    </>,
  );

  window.deviceControls = {
    getState: getDeviceState,
    updateState: updateDeviceState,
    subscribe: subscribeToDeviceState,
    setPermission,
    pressNotification,
    runBackgroundTask,
    signIn: credentials => switchAccount(runtime.sessionManager, credentials),
  };
  window.parent.postMessage(DEVICE_READY_MESSAGE);
}
