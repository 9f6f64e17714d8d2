import type { Locator, Page } from '@playwright/test';
import type {
  Credentials,
  DeviceState,
  PasscodeMode,
} from '../../../dev/preview/device/deviceControls';
import type {
  LifecycleState,
  PermissionName,
  PermissionStatus,
} from '../../../src/platform/system';

interface InMemoryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A Playwright page that shows the app, with the controls of its simulated phone. */
export type Device = Page & ReturnType<typeof createDeviceControls>;

export function createDeviceControls(page: Page) {
  function waitForControls() {
    return page.waitForFunction(() => window.deviceControls);
  }

  async function getState(): Promise<DeviceState> {
    const handle = await waitForControls();
    return handle.evaluate(controls => controls.getState());
  }

  async function updateState(changes: Partial<DeviceState>): Promise<void> {
    const handle = await waitForControls();
    await handle.evaluate((controls, argument) => controls.updateState(argument), changes);
  }

  return {
    setAirplaneMode: (isAirplaneMode: boolean) => updateState({ isAirplaneMode }),
    setAssistantTimeout: (isAssistantTimingOut: boolean) => updateState({ isAssistantTimingOut }),
    setLifecycleState: (lifecycleState: LifecycleState) => updateState({ lifecycleState }),
    setPasscodeMode: (passcodeMode: PasscodeMode) => updateState({ passcodeMode }),
    setStorageFull: (isStorageFull: boolean) => updateState({ isStorageFull }),
    getNotifications: async () => (await getState()).notifications,
    getSystemRequests: async () => (await getState()).systemRequests,

    async setPermission(name: PermissionName, status: PermissionStatus) {
      const handle = await waitForControls();
      await handle.evaluate(
        (controls, permission) => controls.setPermission(permission.name, permission.status),
        { name, status },
      );
    },

    async pressNotification(notificationId: string) {
      const handle = await waitForControls();
      await handle.evaluate((controls, id) => controls.pressNotification(id), notificationId);
    },

    async runBackgroundTask() {
      const handle = await waitForControls();
      await handle.evaluate(controls => controls.runBackgroundTask());
    },

    /** Signs in without the form, and waits for the first sync. */
    async signIn({ email, password }: Credentials) {
      const handle = await waitForControls();
      await handle.evaluate((controls, credentials) => controls.signIn(credentials), {
        email,
        password,
      });
    },

    /** Presses `trigger`, then answers the picker that it opens with paths or in-memory files. */
    async pickFiles(trigger: Locator, files: string[] | InMemoryFile[]) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
      await fileChooser.setFiles(files);
    },

    /** Presses `trigger`, then returns the file that the app shares or opens. */
    async receiveSharedFile(trigger: Locator) {
      const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
      return { fileName: download.suggestedFilename(), path: await download.path() };
    },
  };
}
