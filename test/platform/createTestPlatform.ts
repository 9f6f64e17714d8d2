import type { Platform, ServerPolicy } from '../../src/platform';
import { createTestCamera, createTestCameraView } from './testCamera';
import { createTestFileSystem } from './testFileSystem';
import { createTestImageResizer } from './testImageResizer';
import { createTestBackgroundTasks, createTestLifecycle } from './testLifecycle';
import { createTestLocation } from './testLocation';
import { createTestConnectivity, createTestNetwork } from './testNetwork';
import { createTestNotifications } from './testNotifications';
import { createTestPermissions } from './testPermissions';
import { createTestPickers } from './testPickers';
import { createTestDeviceAuthentication, createTestSecureStorage } from './testSecurity';
import { createTestSharing } from './testSharing';
import { createTestSqlite } from './testSqlite';
import { createTestStorage, type TestStorage } from './testStorage';
import { TestTimePicker } from './TestTimePicker';
import { createUuid } from './testUuid';
import { createTestZipArchiver } from './testZipArchiver';

function createTestCrashReporter() {
  const recordedErrors: unknown[] = [];
  return {
    recordedErrors,
    recordError(error: unknown) {
      recordedErrors.push(error);
    },
  };
}

/**
 * Returns a `Platform` that runs in Node, and whose members also have controls for tests.
 * To simulate an app restart, pass the `storage` of an earlier platform.
 */
export function createTestPlatform(
  overrides: Partial<Platform> = {},
  storage: TestStorage = createTestStorage(),
) {
  const camera = createTestCamera();
  const connectivity = createTestConnectivity();
  const files = createTestFileSystem(storage);
  const permissions = createTestPermissions();
  const serverPolicy: ServerPolicy = { defaultServerUrl: null, requiresHttps: false };

  const platform = {
    backgroundTasks: createTestBackgroundTasks(),
    CameraView: createTestCameraView(camera, files),
    connectivity,
    crashReporter: createTestCrashReporter(),
    createUuid,
    deviceAuthentication: createTestDeviceAuthentication(),
    deviceInfo: {
      deviceName: 'Test phone',
      getLanguageTags: () => ['en-GB'],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    files,
    imageResizer: createTestImageResizer(files),
    lifecycle: createTestLifecycle(),
    location: createTestLocation(permissions),
    network: createTestNetwork(connectivity, files),
    notifications: createTestNotifications(),
    permissions,
    pickers: createTestPickers(files),
    secureStorage: createTestSecureStorage(storage),
    serverPolicy,
    sharing: createTestSharing(files),
    sqlite: createTestSqlite(storage),
    TimePicker: TestTimePicker,
    zipArchiver: createTestZipArchiver(files),
  } satisfies Platform;

  return Object.assign(platform, overrides, { camera, storage });
}
