import type * as en from '../en';
import type { Translation } from '../translation';

export const formats: Translation<typeof en.formats> = {
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  yesterday: 'Hier',
  relativeDayAtTime: '{{day}} à {{time}}',
  dateAtTime: '{{day}} à {{time}}',
  dueToday: 'Pour aujourd’hui',
  dueTomorrow: 'Pour demain',
  dueOn: 'Pour {{date}}',
  overdue_one: '{{count, number}} jour de retard',
  overdue_other: '{{count, number}} jours de retard',
  kilobytes: '{{size}}\u00A0Ko',
  megabytes: '{{size}}\u00A0Mo',
  gigabytes: '{{size}}\u00A0Go',
};
