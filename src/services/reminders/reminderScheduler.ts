import { Mutex } from 'async-mutex';
import { listScheduledCases } from '../../database/agenda';
import { createI18n } from '../../i18n/createI18n';
import { DEFAULT_LANGUAGE, resolveLanguage } from '../../i18n/selectLanguage';
import type { Platform } from '../../platform';
import { combineSubscriptions, type Unsubscribe } from '../../platform/subscription';
import type { ScheduledNotification } from '../../platform/system';
import type { LocalStore } from '../localStore';
import type { Preferences } from '../preferences';
import { planReminders } from './planReminders';

/** A sync or a burst of photos writes many times in a row. */
const UPDATE_THROTTLE_MS = 500;

export interface ReminderScheduler {
  /** Makes the OS's schedule match the member's open cases. Never rejects. */
  updateSchedule(): Promise<void>;
  /** Updates the schedule after each change to the store, the preferences or the app's state. */
  start(): Unsubscribe;
  /** Prevents further updates, and resolves when the current one has ended. */
  stop(): Promise<void>;
}

export function createReminderScheduler(
  platform: Platform,
  preferences: Preferences,
  store: LocalStore,
): ReminderScheduler {
  const { crashReporter, deviceInfo, lifecycle, notifications, permissions } = platform;
  // A background task has no React tree to provide an instance.
  const i18n = createI18n(DEFAULT_LANGUAGE);
  const updateLock = new Mutex();
  let currentSchedule: ScheduledNotification[] | undefined;
  let isStopped = false;

  async function replaceScheduleIfChanged(): Promise<void> {
    if (isStopped) {
      return;
    }
    const settings = preferences.values.getState();
    const language = resolveLanguage(settings.language, deviceInfo.getLanguageTags());
    const t = i18n.getFixedT(language, 'reminders');
    const isPermitted = (await permissions.getPermissionStatus('notifications')) === 'granted';
    const cases = isPermitted ? await listScheduledCases(store.database, store.memberId) : [];

    const now = Date.now();
    const schedule = planReminders(cases, settings, now, t);
    const undeliveredSchedule = currentSchedule?.filter(({ timestamp }) => timestamp > now);
    if (JSON.stringify(schedule) !== JSON.stringify(undeliveredSchedule)) {
      // A replacement that fails halfway leaves the OS's schedule unknown.
      currentSchedule = undefined;
      await notifications.replaceScheduledNotifications(schedule, t('title'));
      currentSchedule = schedule;
    }
  }

  function updateSchedule(): Promise<void> {
    return updateLock.runExclusive(replaceScheduleIfChanged).catch(crashReporter.recordError);
  }

  return {
    updateSchedule,
    start() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function requestUpdate(): void {
        timer ??= setTimeout(() => {
          timer = undefined;
          void updateSchedule();
        }, UPDATE_THROTTLE_MS);
      }
      requestUpdate();
      return combineSubscriptions(
        store.subscribe(requestUpdate),
        preferences.values.subscribe(requestUpdate),
        // Timers pause in the background, where the time zone and the permission can also change.
        lifecycle.subscribe(updateSchedule),
        () => clearTimeout(timer),
      );
    },
    async stop() {
      isStopped = true;
      await updateLock.waitForUnlock();
    },
  };
}
