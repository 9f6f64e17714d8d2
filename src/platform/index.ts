import type { CameraView, ImageResizer, LocationProvider, Pickers } from './capture';
import type { Connectivity, Network } from './network';
import type { Sqlite } from './sqlite';
import type { FileSystem, SecureStorage, ZipArchiver } from './storage';
import type {
  BackgroundTasks,
  CrashReporter,
  DeviceAuthentication,
  DeviceInfo,
  Lifecycle,
  Notifications,
  Permissions,
  Sharing,
  TimePicker,
} from './system';

export interface ServerPolicy {
  /** The address offered before the user has entered one. */
  defaultServerUrl: string | null;
  /** `true` in release builds. */
  requiresHttps: boolean;
}

/** Everything that the app needs from the device. Each entry point injects an implementation. */
export interface Platform {
  backgroundTasks: BackgroundTasks;
  CameraView: CameraView;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** Returns a version 7 UUID: the time, then bits from a cryptographic random source. */
  createUuid(): string;
  deviceAuthentication: DeviceAuthentication;
  deviceInfo: DeviceInfo;
  files: FileSystem;
  imageResizer: ImageResizer;
  lifecycle: Lifecycle;
  location: LocationProvider;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  pickers: Pickers;
  secureStorage: SecureStorage;
  serverPolicy: ServerPolicy;
  sharing: Sharing;
  sqlite: Sqlite;
  TimePicker: TimePicker;
  zipArchiver: ZipArchiver;
}
