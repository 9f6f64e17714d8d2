import type { Platform } from '../../../src/platform';
import { convertToTimeOrderedUuid } from '../../../src/platform/timeOrderedUuid';
import { API_PROXY_PATH } from '../../devApi';
import { backgroundTasks } from './backgroundTasks';
import { CameraView } from './CameraView';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { deviceAuthentication } from './deviceAuthentication';
import { deviceInfo } from './deviceInfo';
import { createFileSystem } from './files';
import { imageResizer } from './imageResizer';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSqlite } from './sqlite';
import { TimePicker } from './TimePicker';
import { zipArchiver } from './zipArchiver';

export async function createBrowserPlatform(): Promise<Platform> {
  const [files, sqlite] = await Promise.all([createFileSystem(), createSqlite()]);
  return {
    backgroundTasks,
    CameraView,
    connectivity,
    crashReporter,
    createUuid: () => convertToTimeOrderedUuid(crypto.randomUUID()),
    deviceAuthentication,
    deviceInfo,
    files,
    imageResizer,
    lifecycle,
    location,
    network,
    notifications,
    permissions,
    pickers,
    secureStorage,
    serverPolicy: {
      defaultServerUrl: window.location.origin + API_PROXY_PATH,
      requiresHttps: false,
    },
    sharing,
    sqlite,
    TimePicker,
    zipArchiver,
  };
}
