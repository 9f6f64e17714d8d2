import type { Language } from '@jurat/domain/model/firm';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { i18n } from 'i18next';
import { selectLanguage } from './selectLanguage';
import { getTimeZoneName } from './timeZoneNames';

const LOCALES: Record<Language, Locale> = { en: enGB, fr };
/** With a month, the French `do` writes "1er" for the first day and plain numbers for the others. */
const DAY_TOKENS: Record<Language, string> = { en: 'd', fr: 'do' };
// Shared, because constructing an Intl formatter is slow on Hermes and every list row needs one.
const NUMBER_FORMATS: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat(enGB.code, { maximumFractionDigits: 1 }),
  fr: new Intl.NumberFormat(fr.code, { maximumFractionDigits: 1 }),
};
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);
/** About one metre. */
const COORDINATE_DECIMALS = 5;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** A `Date`, epoch milliseconds, an ISO timestamp, `YYYY-MM-DD` or `YYYY-MM`. */
type DateInput = Date | number | string;

/** `parseISO` reads a calendar date as local midnight, where `new Date` would read it as UTC. */
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function countDaysFromToday(input: DateInput): number {
  return differenceInCalendarDays(parseDate(input), new Date());
}

function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "48.85661, 2.35222", with decimal points in every language, as maps expect. */
function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** Returns formatters for `languageTag`. Timestamps are displayed in the device's time zone. */
export function createFormatters(instance: i18n, languageTag: string = instance.language) {
  const language = selectLanguage([languageTag]);
  const locale = LOCALES[language];
  const t = instance.getFixedT(language, 'formats');
  const dayToken = DAY_TOKENS[language];
  const numberFormat = NUMBER_FORMATS[language];

  /** `pattern` uses the tokens of date-fns's `format`. */
  function formatPattern(input: DateInput, pattern: string): string {
    return format(parseDate(input), pattern, { locale });
  }

  function formatWithYearIfNeeded(input: DateInput, pattern: string): string {
    return formatPattern(input, isThisYear(parseDate(input)) ? pattern : `${pattern} yyyy`);
  }

  /** "Fri 15 Jan", followed by the year when it is not the current one. */
  function formatShortDate(input: DateInput): string {
    return formatWithYearIfNeeded(input, `EEE ${dayToken} MMM`);
  }

  /** "Tuesday 12 January", followed by the year when it is not the current one. */
  function formatLongDate(input: DateInput): string {
    return formatWithYearIfNeeded(input, `EEEE ${dayToken} MMMM`);
  }

  /** "8 January 2027". */
  function formatFullDate(input: DateInput): string {
    return formatPattern(input, `${dayToken} MMMM yyyy`);
  }

  /** "Yesterday", "Today", "Tomorrow" or "Tuesday 12 January". */
  function formatDayHeading(input: DateInput): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysFromToday(input));
    return relativeDayKey ? t(relativeDayKey) : capitaliseText(formatLongDate(input));
  }

  /** "7–13 Dec", or "31 Dec" for one day. Both dates are `YYYY-MM-DD` in the same month. */
  function formatDayRange(firstDate: string, lastDate: string): string {
    const lastDay = formatPattern(lastDate, 'd MMM');
    return firstDate === lastDate ? lastDay : `${formatPattern(firstDate, 'd')}–${lastDay}`;
  }

  /** "Mon". */
  function formatWeekday(input: DateInput): string {
    return formatPattern(input, 'EEE');
  }

  /** "December 2026". */
  function formatMonthYear(input: DateInput): string {
    return capitaliseText(formatPattern(input, 'LLLL yyyy'));
  }

  /** "09:02". */
  function formatTime(input: DateInput): string {
    return formatPattern(input, 'HH:mm');
  }

  /** "Today at 09:12" or "Wed 6 Jan, 07:40". */
  function formatDateTime(input: DateInput): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysFromToday(input));
    const time = formatTime(input);
    return relativeDayKey
      ? t('relativeDayAtTime', { day: t(relativeDayKey), time })
      : t('dateAtTime', { day: formatShortDate(input), time });
  }

  /** "today at 09:12" or "Wed 6 Jan, 07:40", for the middle of a sentence. */
  function formatInlineDateTime(input: DateInput): string {
    const text = formatDateTime(input);
    return RELATIVE_DAY_KEYS.has(countDaysFromToday(input)) ? text.toLowerCase() : text;
  }

  /** "Today, 09:02–10:15" or "Wed 6 Jan, 07:40–08:05". Both times are on the same day. */
  function formatTimeRange(start: DateInput, end: DateInput): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysFromToday(start));
    const day = relativeDayKey ? t(relativeDayKey) : formatShortDate(start);
    return `${day}, ${formatTime(start)}–${formatTime(end)}`;
  }

  /** "2 days overdue", "Due today", "Due tomorrow" or "Due Tue 12 Jan". */
  function formatDueDate(dueDate: string): string {
    const dayCount = countDaysFromToday(dueDate);
    if (dayCount < 0) {
      return t('overdue', { count: -dayCount });
    }
    if (dayCount > 1) {
      return t('dueOn', { date: formatShortDate(dueDate) });
    }
    return t(dayCount === 0 ? 'dueToday' : 'dueTomorrow');
  }

  /** "12,500". */
  function formatCount(count: number): string {
    return numberFormat.format(count);
  }

  /** "340 KB", "2.4 MB" or "1.2 GB". */
  function formatFileSize(byteCount: number): string {
    if (byteCount >= GIGABYTE) {
      return t('gigabytes', { size: numberFormat.format(byteCount / GIGABYTE) });
    }
    if (byteCount >= MEGABYTE) {
      return t('megabytes', { size: numberFormat.format(byteCount / MEGABYTE) });
    }
    return t('kilobytes', { size: numberFormat.format(Math.ceil(byteCount / KILOBYTE)) });
  }

  /** "Europe / London", for an IANA identifier. */
  function formatTimeZone(timeZone: string): string {
    return getTimeZoneName(timeZone, language);
  }

  return {
    formatCoordinates,
    formatCount,
    formatDateTime,
    formatDayHeading,
    formatDayRange,
    formatDueDate,
    formatFileSize,
    formatFullDate,
    formatInlineDateTime,
    formatLongDate,
    formatMonthYear,
    formatPattern,
    formatShortDate,
    formatTime,
    formatTimeRange,
    formatTimeZone,
    formatWeekday,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
