import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { millisecondsInHour } from 'date-fns/constants';
import { THEMES } from '../../constants/theme';
import {
  MAX_SCHEDULED_NOTIFICATIONS,
  type Notifications,
  type ScheduledNotification,
} from '../system';

const CHANNEL_ID = 'deadlines';

/** Android can deliver an inexact alarm this long after its time. */
const MAX_ALARM_DELAY_MS = millisecondsInHour;

type PressListener = (caseId: string | null) => void;

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, title, body, caseId, timestamp } = notification;
  // The library throws for a time that passed while earlier notifications were being scheduled.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: caseId === null ? { timestamp } : { timestamp, caseId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: THEMES.light.colors.accent,
        visibility: AndroidVisibility.PRIVATE,
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode too, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Keeps those that are due but delayed, because a new schedule holds only future ones. */
async function cancelScheduledNotifications(): Promise<void> {
  const triggers = await notifee.getTriggerNotifications();
  const notificationIds = triggers.flatMap(({ notification: { id, data } }) => {
    const delayMs = Date.now() - Number(data?.timestamp);
    const isDelayed = delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
    return id && !isDelayed ? [id] : [];
  });
  await notifee.cancelTriggerNotifications(notificationIds);
}

function registerPressHandlers(): Notifications['subscribeToPresses'] {
  const listeners = new Set<PressListener>();
  const reportedPressKeys = new Set<string>();
  let pendingPress: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    if (!notification) {
      return;
    }
    if (listeners.size === 0) {
      pendingPress = notification;
      return;
    }
    // The press that launches the app can arrive both as an event and as the initial notification.
    const pressKey = `${notification.id}:${notification.data?.timestamp}`;
    if (!reportedPressKeys.has(pressKey)) {
      reportedPressKeys.add(pressKey);
      const caseId = notification.data?.caseId;
      listeners.forEach(listener => listener(typeof caseId === 'string' ? caseId : null));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    reportPress(pendingPress);
    void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
    return () => listeners.delete(listener);
  };
}

/** Registers notifee's background handler, so it must be called while the entry point loads. */
export function createNotifications(): Notifications {
  // A replacement still in progress must not schedule anything after a cancellation.
  const mutex = new Mutex();

  return {
    subscribeToPresses: registerPressHandlers(),
    cancelAllNotifications: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),

    replaceScheduledNotifications: (notifications, channelName) =>
      mutex.runExclusive(async () => {
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        await cancelScheduledNotifications();
        const earliestFirst = [...notifications].sort((a, b) => a.timestamp - b.timestamp);
        for (const notification of earliestFirst.slice(0, MAX_SCHEDULED_NOTIFICATIONS)) {
          await scheduleNotification(notification);
        }
      }),
  };
}
