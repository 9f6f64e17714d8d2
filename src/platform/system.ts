import type { ComponentType } from 'react';
import type { Unsubscribe } from './subscription';

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `requestable`: the OS can still prompt. `blocked`: only the phone's settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getPermissionStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}

export interface BackgroundTasks {
  /** Asks the OS to run `task` periodically, also headless. Call it once, from the entry point. */
  registerTask(task: () => Promise<void>): void;
}

/** Android's limit. iOS allows 64. */
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the Unix epoch; must be in the future. */
  timestamp: number;
  title: string;
  body: string;
  /** The case that a press opens, or `null` for the Agenda. */
  caseId: string | null;
}

export interface Notifications {
  /** `channelName` is the category that Android shows in the phone's settings. */
  replaceScheduledNotifications(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes displayed notifications as well as scheduled ones. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, the press that launched or resumed the app. */
  subscribeToPresses(listener: (caseId: string | null) => void): Unsubscribe;
}

export interface Sharing {
  /** `path` must be inside `FileSystem.temporaryDirectory`. Resolves on dismissal too. */
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves `false` when no installed app can display `mimeType`. */
  openFile(file: { path: string; mimeType: string; title: string }): Promise<boolean>;
  /** Passes `address` to the phone's maps app. Resolves `false` when there is none. */
  openDirections(address: string): Promise<boolean>;
}

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface DeviceAuthentication {
  /** Whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>;
  /** Resolves `false` when the user cancels or fails the prompt. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<boolean>;
}

export interface CrashReporter {
  /** Sends the error's class and stack frames, never its message. */
  recordError(error: unknown): void;
}

export interface DeviceInfo {
  /** Shown in the list of signed-in devices, such as "iPhone" or "Pixel 9". */
  deviceName: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** An IANA name, such as "Europe/Paris". */
  getTimeZone(): string;
}

export interface TimePickerProps {
  /** 24-hour `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  textColor: string;
}

/** A compact inline control that shows the time and opens the OS's picker when pressed. */
export type TimePicker = ComponentType<TimePickerProps>;
