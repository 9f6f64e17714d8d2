/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { buildCase } from '../../../test/helpers/rowBuilders';
import { createI18n } from '../../i18n/createI18n';
import { shiftDate } from '../calendar';
import { planReminders } from './planReminders';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

const NOW = Date.parse('2026-03-01T12:00:00Z');
const t = createI18n('en').getFixedT('en', 'reminders');

beforeEach(() => setTimeZone('Europe/Paris'));

function planSchedule(cases, settings = {}) {
  return planReminders(cases, { ...DEFAULT_REMINDER_SETTINGS, ...settings }, NOW, t);
}

function buildCases(caseCount, getFields) {
  return Array.from({ length: caseCount }, (_, index) =>
    buildCase({ id: `case${index}`, ...getFields(index) }),
  );
}

const getTimes = schedule => schedule.map(({ timestamp }) => new Date(timestamp).toISOString());

it.each([
  ['Europe/Paris', '2026-03-29', ['2026-03-28T07:00:00.000Z', '2026-03-29T06:00:00.000Z']],
  ['America/Los_Angeles', '2026-11-01', ['2026-10-31T15:00:00.000Z', '2026-11-01T16:00:00.000Z']],
  ['Pacific/Noumea', '2026-04-01', ['2026-03-30T21:00:00.000Z', '2026-03-31T21:00:00.000Z']],
])('reminds at 08:00 in %s on %s and the day before', (timeZone, dueDate, expectedTimes) => {
  setTimeZone(timeZone);

  expect(getTimes(planSchedule([buildCase({ dueDate })]))).toEqual(expectedTimes);
});

it('omits a reminder whose time has passed', () => {
  expect(planSchedule([buildCase({ dueDate: '2026-03-02' })])).toMatchObject([
    { title: 'A case is due today' },
  ]);
});

it('reminds the chosen number of minutes before a planned visit', () => {
  const cases = [buildCase({ plannedVisitAt: '2026-03-05T08:30:00.000Z' })];

  const [notification] = planSchedule(cases, { visitLeadMinutes: 30 });

  expect(notification).toMatchObject({
    title: 'Visit planned at 09:30',
    timestamp: Date.parse('2026-03-05T08:00:00Z'),
  });
});

it('identifies a case by its reference alone', () => {
  const [notification] = planSchedule([buildCase()]);

  expect(notification).toMatchObject({ title: 'A case is due tomorrow', body: 'Case 2026-0001' });
});

it('plans nothing when every reminder is turned off', () => {
  const cases = [buildCase({ plannedVisitAt: '2026-03-05T08:30:00.000Z' })];
  const settings = {
    isDayBeforeReminderEnabled: false,
    isDueDayReminderEnabled: false,
    isVisitReminderEnabled: false,
  };

  expect(planSchedule(cases, settings)).toEqual([]);
});

it('groups a day with many deadlines and keeps the later reminders', () => {
  const cases = [
    ...buildCases(60, () => ({ dueDate: '2026-03-10' })),
    buildCase({ id: 'later', dueDate: '2026-03-20' }),
  ];

  expect(planSchedule(cases)).toMatchObject([
    { title: '60 cases are due tomorrow', caseId: null },
    { title: '60 cases are due today', caseId: null },
    { caseId: 'later' },
    { caseId: 'later' },
  ]);
});

it('groups a day with many visits before the earliest', () => {
  const cases = buildCases(7, index => ({ plannedVisitAt: `2026-03-05T${16 - index}:00:00.000Z` }));

  expect(planSchedule(cases)[0].title).toBe('7 visits planned from 11:00');
});

it('keeps the 50 nearest reminders', () => {
  const cases = buildCases(40, index => ({ dueDate: shiftDate('2026-05-10', -index) }));

  const times = getTimes(planSchedule(cases));

  expect(times).toHaveLength(50);
  expect(times.at(-1)).toBe('2026-04-25T06:00:00.000Z');
});
