import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { HIGH: 4 },
  AndroidVisibility: { PRIVATE: 0 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TOMORROW = Date.now() + 86_400_000;
const REMINDER = { id: 'due', timestamp: TOMORROW, title: 'Due', body: '2026-0001', caseId: 'c1' };
const scheduledById = new Map();
const listener = jest.fn();
let notifications;

const replaceSchedule = reminders =>
  notifications.replaceScheduledNotifications(reminders, 'Échéances');

function emitEvent(registerHandler, type) {
  return registerHandler.mock.lastCall[0]({
    type,
    detail: { notification: scheduledById.get('due') },
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledById.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createTriggerNotification.mockImplementation(async notification =>
    scheduledById.set(notification.id, notification),
  );
  notifee.getTriggerNotifications.mockImplementation(async () =>
    [...scheduledById.values()].map(notification => ({ notification })),
  );
  notifee.cancelTriggerNotifications.mockImplementation(async ids =>
    ids.forEach(id => scheduledById.delete(id)),
  );
  notifee.cancelAllNotifications.mockImplementation(async () => scheduledById.clear());
  notifications = createNotifications();
});

describe('scheduling', () => {
  it('replaces the previous schedule', async () => {
    await replaceSchedule([REMINDER]);

    await replaceSchedule([{ ...REMINDER, id: 'overdue' }]);

    expect([...scheduledById.keys()]).toEqual(['overdue']);
  });

  it('keeps a notification that is due but not yet delivered', async () => {
    scheduledById.set('delayed', { id: 'delayed', data: { timestamp: Date.now() - 60_000 } });

    await replaceSchedule([REMINDER]);

    expect([...scheduledById.keys()]).toEqual(['delayed', 'due']);
  });

  it('posts to a channel with the given name', async () => {
    await replaceSchedule([REMINDER]);

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: scheduledById.get('due').android.channelId,
      name: 'Échéances',
    });
  });

  it('uses an inexact alarm that fires in Doze mode', async () => {
    await replaceSchedule([REMINDER]);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: TOMORROW,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('skips a notification whose time has passed', async () => {
    await replaceSchedule([{ ...REMINDER, id: 'past', timestamp: Date.now() - 1 }, REMINDER]);

    expect([...scheduledById.keys()]).toEqual(['due']);
  });

  it('keeps the 50 earliest notifications', async () => {
    const latest = { ...REMINDER, id: 'latest', timestamp: TOMORROW + 1 };
    const earliest = Array.from({ length: 50 }, (_, index) => ({ ...REMINDER, id: `${index}` }));

    await replaceSchedule([latest, ...earliest]);

    expect([...scheduledById.keys()]).toEqual(earliest.map(reminder => reminder.id));
  });

  it('leaves nothing scheduled when cancelled during a replacement', async () => {
    await Promise.all([replaceSchedule([REMINDER]), notifications.cancelAllNotifications()]);

    expect(scheduledById.size).toBe(0);
  });
});

describe('presses', () => {
  beforeEach(() => replaceSchedule([REMINDER]));

  it.each(['c1', null])('reports the caseId %s', async caseId => {
    await replaceSchedule([{ ...REMINDER, caseId }]);
    notifications.subscribeToPresses(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[caseId]]);
  });

  it('ignores a dismissal', async () => {
    notifications.subscribeToPresses(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('holds a background press for the first subscriber only', async () => {
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    const unsubscribe = notifications.subscribeToPresses(listener);
    unsubscribe();
    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['c1']]);
  });

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: scheduledById.get('due') });

    const caseId = await new Promise(notifications.subscribeToPresses);

    expect(caseId).toBe('c1');
  });

  it('reports a launch press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: scheduledById.get('due') });
    notifications.subscribeToPresses(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a later notification that reuses an id', async () => {
    notifications.subscribeToPresses(listener);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    await replaceSchedule([{ ...REMINDER, timestamp: TOMORROW + 1 }]);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
