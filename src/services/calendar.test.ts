/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import {
  getMonthPeriod,
  getTimestampRange,
  getWeekPeriod,
  listDates,
  listWeeksOfMonth,
  shiftMonth,
} from './calendar';

it.each([
  ['Europe/Paris', '2026-03', '2026-02-28T23:00:00.000Z', '2026-03-31T22:00:00.000Z'],
  ['America/Los_Angeles', '2026-11', '2026-11-01T07:00:00.000Z', '2026-12-01T08:00:00.000Z'],
  ['Pacific/Noumea', '2027-01', '2026-12-31T13:00:00.000Z', '2027-01-31T13:00:00.000Z'],
])('bounds a month by local midnights in %s for %s', (timeZone, month, startAt, endAt) => {
  setTimeZone(timeZone);

  expect(getTimestampRange(getMonthPeriod(month))).toEqual({ startAt, endAt });
});

it('bounds a day whose midnight is skipped by daylight saving', () => {
  setTimeZone('America/Santiago');

  expect(getTimestampRange({ firstDate: '2026-09-06', lastDate: '2026-09-06' })).toEqual({
    startAt: '2026-09-06T04:00:00.000Z',
    endAt: '2026-09-07T03:00:00.000Z',
  });
});

describe.each(['Europe/Paris', 'America/Los_Angeles', 'Pacific/Noumea'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('displays a due date as the same day', () => {
    const { formatFullDate } = createFormatters(createI18n('en'));

    expect(formatFullDate('2027-01-01')).toBe('1 January 2027');
  });

  it('cuts the first and last weeks at the ends of the month', () => {
    expect(listWeeksOfMonth('2026-03')).toEqual([
      { firstDate: '2026-03-01', lastDate: '2026-03-01' },
      { firstDate: '2026-03-02', lastDate: '2026-03-08' },
      { firstDate: '2026-03-09', lastDate: '2026-03-15' },
      { firstDate: '2026-03-16', lastDate: '2026-03-22' },
      { firstDate: '2026-03-23', lastDate: '2026-03-29' },
      { firstDate: '2026-03-30', lastDate: '2026-03-31' },
    ]);
  });

  it('lists seven dates in a week with a daylight saving change', () => {
    expect(listDates(getWeekPeriod('2026-10-25'))).toHaveLength(7);
  });

  it('steps back from January to the previous December', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});
