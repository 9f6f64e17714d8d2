import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

export const DEMO_TIME_ZONE = 'Europe/London';

/** Returns `time` (`HH:mm`) in the firm's time zone, `day` working days after `now`. */
export function getOfficeTime(now: Date, day: number, time: string): TZDate {
  return parse(time, 'HH:mm', addBusinessDays(new TZDate(now, DEMO_TIME_ZONE), day));
}

export function getCalendarDate(now: Date, day: number): string {
  return format(getOfficeTime(now, day, '12:00'), 'yyyy-MM-dd');
}
