import type { Notifications, ScheduledNotification } from '../../src/platform/system';
import { createListenerSet } from './listenerSet';

interface TestNotifications extends Notifications {
  scheduledNotifications: ScheduledNotification[];
  channelName: string | null;
  pressNotification(caseId: string | null): void;
}

export function createTestNotifications(): TestNotifications {
  const { subscribe, notifyListeners } = createListenerSet<string | null>();
  const notifications: TestNotifications = {
    async replaceScheduledNotifications(scheduledNotifications, channelName) {
      notifications.scheduledNotifications = scheduledNotifications;
      notifications.channelName = channelName;
    },
    async cancelAllNotifications() {
      notifications.scheduledNotifications = [];
    },
    subscribeToPresses: subscribe,
    scheduledNotifications: [],
    channelName: null,
    pressNotification: notifyListeners,
  };
  return notifications;
}
