import type { Platform } from '..';
import { deleteAbandonedImports } from './abandonedImports';
import { createBackgroundTasks } from './backgroundTasks';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { deviceAuthentication } from './deviceAuthentication';
import { createDeviceInfo } from './deviceInfo';
import { pickDocument } from './documentPicker';
import { files } from './files';
import { imageResizer } from './imageResizer';
import { lifecycle } from './lifecycle';
import { createLocationProvider } from './location';
import { network } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { pickPhotos } from './photoPicker';
import { secureStorage } from './secureStorage';
import { getServerPolicy } from './serverPolicy';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';
import { createUuid } from './uuid';
import { zipArchiver } from './zipArchiver';

/** Installs global error and notification handlers, so call it once, while the entry point loads. */
export function createNativePlatform(): Platform {
  const crashReporter = createCrashReporter();
  deleteAbandonedImports().catch(crashReporter.recordError);
  return {
    backgroundTasks: createBackgroundTasks(crashReporter, lifecycle),
    CameraView,
    connectivity: createConnectivity(),
    crashReporter,
    createUuid,
    deviceAuthentication,
    deviceInfo: createDeviceInfo(),
    files,
    imageResizer,
    lifecycle,
    location: createLocationProvider(permissions),
    network,
    notifications: createNotifications(),
    permissions,
    pickers: { pickDocument, pickPhotos },
    secureStorage,
    serverPolicy: getServerPolicy(),
    sharing,
    sqlite,
    TimePicker,
    zipArchiver,
  };
}
