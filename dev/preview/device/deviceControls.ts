import type { Unsubscribe } from '../../../src/platform/subscription';
import type {
  LifecycleState,
  PermissionName,
  PermissionStatus,
  ScheduledNotification,
} from '../../../src/platform/system';

/** `none`: the phone has no passcode. Otherwise, the result of every authentication prompt. */
export type PasscodeMode = 'none' | 'accepts' | 'refuses';

/** A request that a phone would pass to the OS or to another app. */
export interface SystemRequest {
  kind: 'openDirections' | 'openFile' | 'openSettings' | 'shareFile' | 'shareText';
  /** The address, file name or text. */
  content: string;
}

export interface DeviceState {
  isAirplaneMode: boolean;
  isAssistantTimingOut: boolean;
  isStorageFull: boolean;
  lifecycleState: LifecycleState;
  notifications: ScheduledNotification[];
  passcodeMode: PasscodeMode;
  permissions: Record<PermissionName, PermissionStatus>;
  systemRequests: SystemRequest[];
}

export interface Credentials {
  email: string;
  password: string;
}

/** How the panel and the end-to-end tests operate the simulated phone. */
export interface DeviceControls {
  getState(): DeviceState;
  updateState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): Unsubscribe;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  pressNotification(notificationId: string): void;
  runBackgroundTask(): Promise<void>;
  /** Signs out any current user first, and resolves after the first sync. */
  signIn(credentials: Credentials): Promise<void>;
}

declare global {
  interface Window {
    /** Assigned once the app has started. */
    deviceControls: DeviceControls;
  }
}

/** Posted to the parent window once `window.deviceControls` is assigned. */
export const DEVICE_READY_MESSAGE = 'device-ready';
