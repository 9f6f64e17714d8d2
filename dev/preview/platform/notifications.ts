import type { Notifications } from '../../../src/platform/system';
import { getDeviceState, updateDeviceState } from '../device/deviceState';

const pressListeners = new Set<(caseId: string | null) => void>();

/** The `caseId` of each press that happened while the app had no listener. */
const undeliveredPresses: (string | null)[] = [];

/** Brings the app to the foreground, as a press on a delivered notification does. */
export function pressNotification(notificationId: string): void {
  const scheduledNotifications = getDeviceState().notifications;
  const notification = scheduledNotifications.find(({ id }) => id === notificationId);
  if (!notification) {
    throw new Error(`No scheduled notification has notificationId=${notificationId}`);
  }
  updateDeviceState({
    lifecycleState: 'active',
    notifications: scheduledNotifications.filter(({ id }) => id !== notificationId),
  });
  if (pressListeners.size === 0) {
    undeliveredPresses.push(notification.caseId);
  }
  pressListeners.forEach(listener => listener(notification.caseId));
}

export const notifications: Notifications = {
  replaceScheduledNotifications: async scheduledNotifications =>
    updateDeviceState({ notifications: scheduledNotifications }),

  cancelAllNotifications: async () => updateDeviceState({ notifications: [] }),

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    undeliveredPresses.splice(0).forEach(caseId => listener(caseId));
    return () => {
      pressListeners.delete(listener);
    };
  },
};
