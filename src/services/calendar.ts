import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Period, TimestampRange } from '../types/period';

// Dates are `YYYY-MM-DD` and months are `YYYY-MM`, in the device's time zone.

export function getCalendarDate(instant: Date | string): string {
  return formatISO(instant, { representation: 'date' });
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftDate(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonthOfDate(getCalendarDate(addMonths(parseISO(month), monthCount)));
}

function createPeriod(start: Date, end: Date): Period {
  return { firstDate: getCalendarDate(start), lastDate: getCalendarDate(end) };
}

function parsePeriod({ firstDate, lastDate }: Period) {
  return { start: parseISO(firstDate), end: parseISO(lastDate) };
}

export function getMonthPeriod(month: string): Period {
  return createPeriod(parseISO(month), endOfMonth(parseISO(month)));
}

/** Returns the week, Monday to Sunday, that contains `date`. */
export function getWeekPeriod(date: string): Period {
  return createPeriod(startOfISOWeek(parseISO(date)), endOfISOWeek(parseISO(date)));
}

/** The first and last weeks are cut at the month's ends, so that the weeks add up to the month. */
export function listWeeksOfMonth(month: string): Period[] {
  const interval = parsePeriod(getMonthPeriod(month));
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map(monday =>
    createPeriod(clamp(monday, interval), clamp(endOfISOWeek(monday), interval)),
  );
}

export function listDates(period: Period): string[] {
  return eachDayOfInterval(parsePeriod(period)).map(getCalendarDate);
}

export function getTimestampRange(period: Period): TimestampRange {
  const { start, end } = parsePeriod(period);
  return { startAt: start.toISOString(), endAt: startOfDay(addDays(end, 1)).toISOString() };
}
