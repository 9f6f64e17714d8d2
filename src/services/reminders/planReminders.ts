import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import type { TFunction } from 'i18next';
import type { ScheduledCase } from '../../database/agenda';
import { MAX_SCHEDULED_NOTIFICATIONS, type ScheduledNotification } from '../../platform/system';
import { getCalendarDate, shiftDate } from '../calendar';
import type { ReminderSettings } from './reminderSettings';

type ReminderKind = 'dayBefore' | 'dueDay' | 'visit';

/** A day with more reminders of a kind gets one for all, which leaves capacity for later days. */
const MAX_UNGROUPED_COUNTS: Record<ReminderKind, number> = { dayBefore: 3, dueDay: 3, visit: 6 };

interface Reminder {
  kind: ReminderKind;
  /** The day of the deadline or the visit, `YYYY-MM-DD`. */
  date: string;
  timestamp: number;
  caseRow: ScheduledCase;
}

type ReminderGroup = [Reminder, ...Reminder[]];

function listCaseReminders(caseRow: ScheduledCase, settings: ReminderSettings): Reminder[] {
  const { dueDate, plannedVisitAt } = caseRow;
  const getTimestamp = (date: string) => parseISO(`${date}T${settings.reminderTime}`).getTime();
  const reminders: Reminder[] = [];
  if (settings.isDayBeforeReminderEnabled) {
    const timestamp = getTimestamp(shiftDate(dueDate, -1));
    reminders.push({ kind: 'dayBefore', date: dueDate, timestamp, caseRow });
  }
  if (settings.isDueDayReminderEnabled) {
    reminders.push({ kind: 'dueDay', date: dueDate, timestamp: getTimestamp(dueDate), caseRow });
  }
  if (settings.isVisitReminderEnabled && plannedVisitAt !== null) {
    const timestamp = subMinutes(plannedVisitAt, settings.visitLeadMinutes).getTime();
    reminders.push({ kind: 'visit', date: getCalendarDate(plannedVisitAt), timestamp, caseRow });
  }
  return reminders;
}

/** Returns one group per notification. */
function groupReminders(reminders: Reminder[]): ReminderGroup[] {
  const groupsByKey = new Map<string, ReminderGroup>();
  for (const reminder of reminders) {
    const key = `${reminder.kind}:${reminder.date}`;
    const group = groupsByKey.get(key);
    if (group) {
      group.push(reminder);
    } else {
      groupsByKey.set(key, [reminder]);
    }
  }
  return [...groupsByKey.values()].flatMap(group =>
    group.length > MAX_UNGROUPED_COUNTS[group[0].kind]
      ? [group]
      : group.map((reminder): ReminderGroup => [reminder]),
  );
}

/** The text shows on the lock screen, so it identifies a case by its reference alone. */
function buildNotification(group: ReminderGroup, t: TFunction<'reminders'>): ScheduledNotification {
  const [{ kind, timestamp, caseRow }] = group;
  const { reference, plannedVisitAt } = caseRow;
  const caseId = group.length === 1 ? caseRow.id : null;
  const caseBody = reference ? t('notification.case', { reference }) : t('notification.newCase');
  const visitTime = plannedVisitAt ? lightFormat(plannedVisitAt, 'HH:mm') : '';
  return {
    id: `${kind}:${timestamp}:${caseId ?? 'group'}`,
    timestamp,
    title: t(`notification.${kind}`, { count: group.length, visitTime }),
    body: caseId ? caseBody : t('notification.group'),
    caseId,
  };
}

function compareTimestamps(first: { timestamp: number }, second: { timestamp: number }): number {
  return first.timestamp - second.timestamp;
}

/** Returns the nearest notifications after `now`, in epoch milliseconds, that the OS can hold. */
export function planReminders(
  cases: ScheduledCase[],
  settings: ReminderSettings,
  now: number,
  t: TFunction<'reminders'>,
): ScheduledNotification[] {
  const reminders = cases
    .flatMap(caseRow => listCaseReminders(caseRow, settings))
    .filter(reminder => reminder.timestamp > now)
    .sort(compareTimestamps);
  return groupReminders(reminders)
    .sort(([first], [second]) => compareTimestamps(first, second))
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
    .map(group => buildNotification(group, t));
}
