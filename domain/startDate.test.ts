import * as fc from 'fast-check';

import { CALENDAR, createCalendar } from '@/test/records';

import { addDays } from './calendarDate';
import { computeStartBy, findScheduledHoliday, listDueDatePresets, listScheduleDays } from './startDate';

const SCHEDULE = { dueDate: '2027-01-22', effortHours: 10, bufferDays: 1 };

test.each([
  ['Friday', '2027-01-22', '2027-01-18'],
  ['Saturday', '2027-01-23', '2027-01-19'],
  ['Sunday', '2027-01-24', '2027-01-19'],
  ['Monday', '2027-01-25', '2027-01-19'],
])('10 h and 1 buffer day due on a %s (%s) start on %s', (_weekday, dueDate, expected) => {
  expect(computeStartBy({ ...SCHEDULE, dueDate }, CALENDAR)).toBe(expected);
});

test('half an hour needs a whole work day', () => {
  expect(computeStartBy({ ...SCHEDULE, effortHours: 0.5, bufferDays: 0 }, CALENDAR)).toBe('2027-01-21');
});

test('weekends count when countWeekends is on', () => {
  expect(
    computeStartBy({ ...SCHEDULE, dueDate: '2027-01-25' }, createCalendar({ countWeekends: true })),
  ).toBe('2027-01-21');
});

test('the user’s days off are skipped', () => {
  const calendar = createCalendar({}, [{ startDate: '2027-01-19', endDate: '2027-01-20' }]);
  expect(computeStartBy(SCHEDULE, calendar)).toBe('2027-01-14');
});

test.each([
  [false, '2027-02-08'],
  [true, '2027-02-04'],
])('over Seollal with skipKoreanHolidays %s the start is %s', (skipKoreanHolidays, expected) => {
  expect(computeStartBy({ ...SCHEDULE, dueDate: '2027-02-12' }, createCalendar({ skipKoreanHolidays }))).toBe(
    expected,
  );
});

test('finds the holiday that a schedule counts as a work day', () => {
  expect(findScheduledHoliday({ ...SCHEDULE, dueDate: '2027-02-12' }, CALENDAR)).toBe('2027-02-08');
});

test('lists work days, then buffer days, then the due day', () => {
  expect(listScheduleDays({ dueDate: '2027-01-19', effortHours: 4, bufferDays: 1 }, CALENDAR)).toEqual([
    { date: '2027-01-15', kind: 'work' },
    { date: '2027-01-18', kind: 'buffer' },
    { date: '2027-01-19', kind: 'due' },
  ]);
});

test('the Friday preset is left out once Friday is tomorrow or past', () => {
  expect(listDueDatePresets('2027-01-14').map(({ date }) => date)).toEqual([
    '2027-01-15',
    '2027-01-22',
    '2027-02-14',
  ]);
});

test('equals a plain day-by-day count', () => {
  const input = fc.record({
    dueDate: fc.integer({ min: 0, max: 36_889 }).map((offset) => addDays('2000-01-01', offset)),
    effortHours: fc.integer({ min: 1, max: 1000 }).map((halfHours) => halfHours / 2),
    bufferDays: fc.integer({ min: 0, max: 60 }),
    focusHoursPerDay: fc.integer({ min: 1, max: 12 }),
    countWeekends: fc.boolean(),
  });
  fc.assert(
    fc.property(input, (values) => {
      const day = new Date(`${values.dueDate}T00:00:00Z`);
      let remainingHours = values.effortHours;
      let remainingBufferDays = values.bufferDays;
      while (remainingHours > 0) {
        day.setUTCDate(day.getUTCDate() - 1);
        if (!values.countWeekends && [0, 6].includes(day.getUTCDay())) continue;
        if (remainingBufferDays > 0) remainingBufferDays--;
        else remainingHours -= values.focusHoursPerDay;
      }
      expect(computeStartBy(values, createCalendar(values))).toBe(day.toISOString().slice(0, 10));
    }),
    { numRuns: 500 },
  );
});
