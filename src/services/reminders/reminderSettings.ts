export interface ReminderSettings {
  isDayBeforeReminderEnabled: boolean;
  isDueDayReminderEnabled: boolean;
  /** When both deadline reminders are shown: 24-hour `HH:mm` in the device's time zone. */
  reminderTime: string;
  isVisitReminderEnabled: boolean;
  visitLeadMinutes: number;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isDayBeforeReminderEnabled: true,
  isDueDayReminderEnabled: true,
  reminderTime: '08:00',
  isVisitReminderEnabled: true,
  visitLeadMinutes: 60,
};

export function hasDeadlineReminders(settings: ReminderSettings): boolean {
  return settings.isDayBeforeReminderEnabled || settings.isDueDayReminderEnabled;
}
