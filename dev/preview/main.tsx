import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createRuntime } from '../../src/services/runtime';
import { DEVICE_READY_MESSAGE } from './device/deviceControls';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './device/deviceState';
import { SystemOverlay } from './device/SystemOverlay';
import { runBackgroundTask } from './platform/backgroundTasks';
import { createBrowserPlatform } from './platform/createBrowserPlatform';
import { pressNotification } from './platform/notifications';
import { setPermission } from './platform/permissions';

/** The browser's counterpart of index.js. */
export async function startApp(container: HTMLElement): Promise<void> {
  const runtime = createRuntime(await createBrowserPlatform());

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
    signIn: credentials => runtime.sessionManager.signIn(credentials),
  };
  window.parent.postMessage(DEVICE_READY_MESSAGE);
}
