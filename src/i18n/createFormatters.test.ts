import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters(createI18n('en'));
const french = createFormatters(createI18n('fr'));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-06', '2 days overdue', '2 jours de retard'],
  ['2027-01-07', '1 day overdue', '1 jour de retard'],
  ['2027-01-08', 'Due today', 'Pour aujourd’hui'],
  ['2027-01-09', 'Due tomorrow', 'Pour demain'],
  ['2027-01-12', 'Due Tue 12 Jan', 'Pour mar. 12 janv.'],
])('describes the due date %s', (dueDate, expectedEnglish, expectedFrench) => {
  expect(english.formatDueDate(dueDate)).toBe(expectedEnglish);
  expect(french.formatDueDate(dueDate)).toBe(expectedFrench);
});

it.each([
  ['Europe/London', 'Europe / London', 'Europe / Londres'],
  ['America/Los_Angeles', 'America / Los Angeles', 'Amérique / Los Angeles'],
  ['UTC', 'UTC', 'UTC'],
])('names the time zone %s', (timeZone, expectedEnglish, expectedFrench) => {
  expect(english.formatTimeZone(timeZone)).toBe(expectedEnglish);
  expect(french.formatTimeZone(timeZone)).toBe(expectedFrench);
});

it.each([
  ['2027-02-01', '1 February 2027', '1er février 2027'],
  ['2027-02-21', '21 February 2027', '21 février 2027'],
])('writes the day of %s as each language does', (date, expectedEnglish, expectedFrench) => {
  expect(english.formatFullDate(date)).toBe(expectedEnglish);
  expect(french.formatFullDate(date)).toBe(expectedFrench);
});

it.each([
  ['2027-01-07T09:12', 'yesterday at 09:12'],
  ['2027-01-05T09:12', 'Tue 5 Jan, 09:12'],
])('writes %s for the middle of a sentence', (timestamp, expected) => {
  expect(english.formatInlineDateTime(timestamp)).toBe(expected);
});

it('adds the year to a date outside the current year', () => {
  expect(english.formatShortDate('2026-12-31')).toBe('Thu 31 Dec 2026');
});

it('reads a calendar date as local midnight', () => {
  expect(english.formatDateTime('2027-01-15')).toBe('Fri 15 Jan, 00:00');
});

it('names the day of a recent timestamp', () => {
  const timestamp = new Date(2027, 0, 8, 9, 12).toISOString();

  expect(english.formatDateTime(timestamp)).toBe('Today at 09:12');
});

it.each([
  [1, '1\u00A0KB', '1\u00A0Ko'],
  [2.5 * 1024 ** 2, '2.5\u00A0MB', '2,5\u00A0Mo'],
  [1024 ** 3, '1\u00A0GB', '1\u00A0Go'],
])('formats a size of %d bytes', (byteCount, expectedEnglish, expectedFrench) => {
  expect(english.formatFileSize(byteCount)).toBe(expectedEnglish);
  expect(french.formatFileSize(byteCount)).toBe(expectedFrench);
});
