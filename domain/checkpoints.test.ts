import * as fc from 'fast-check';

import { buildCheckpoint, buildTask, CALENDAR, createCalendar } from '@/test/records';

import { addDays, toDayIndex } from './calendarDate';
import { fitCheckpointDates, proposeCheckpoints } from './checkpoints';

test.each([
  [0.5, [50]],
  [12, [50]],
  [16, [33, 67]],
  [28, [25, 50, 75]],
  [500, [17, 33, 50, 67, 83]],
])('%d h proposes the targets %j', (effortHours, expected) => {
  const proposals = proposeCheckpoints(buildTask({ effortHours }), CALENDAR);
  expect(proposals.map(({ targetPercent }) => targetPercent)).toEqual(expected);
});

test('proposals are spaced over work days', () => {
  const proposals = proposeCheckpoints(buildTask({ effortHours: 24 }), CALENDAR);
  expect(proposals.map(({ date }) => date)).toEqual(['2027-01-14', '2027-01-18', '2027-01-20']);
});

test('no proposal has a day off or a repeated date', () => {
  const calendar = createCalendar({ skipKoreanHolidays: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.nat(10),
      fc.nat(300),
      (effortHours, bufferDays, offset) => {
        const task = buildTask({ effortHours, bufferDays, dueDate: addDays('2027-01-01', offset) }, calendar);
        const dates = proposeCheckpoints(task, calendar).map(({ date }) => date);
        expect([...new Set(dates)].filter((date) => calendar.isWorkDay(toDayIndex(date)))).toEqual(dates);
      },
    ),
  );
});

describe('fitting checkpoints into 01-18 to 01-22', () => {
  function fitDates(...checkpoints: [string, number | null][]) {
    const records = checkpoints.map(([date, actualPercent]) => buildCheckpoint({ date, actualPercent }));
    return fitCheckpointDates(records, buildTask(), CALENDAR);
  }

  test('re-spaces unreviewed ones that are outside', () => {
    expect(fitDates(['2027-02-01', null], ['2027-02-03', null])).toEqual(['2027-01-19', '2027-01-20']);
  });

  test('clamps a reviewed one', () => {
    expect(fitDates(['2027-01-05', 20])).toEqual(['2027-01-18']);
  });

  test('keeps one that is inside, and places a later one after it', () => {
    expect(fitDates(['2027-01-20', null], ['2027-02-03', null])).toEqual(['2027-01-20', '2027-01-21']);
  });

  test('re-spaces one that is inside when another would land on its day', () => {
    expect(fitDates(['2027-01-14', null], ['2027-01-18', null])).toEqual(['2027-01-19', '2027-01-20']);
  });

  test('always returns ordered dates inside the range', () => {
    const checkpoint = fc.tuple(fc.nat(30), fc.option(fc.nat(100)));
    fc.assert(
      fc.property(fc.array(checkpoint, { maxLength: 8 }), (items) => {
        const ordered = items.sort((first, second) => first[0] - second[0]);
        const dates = fitDates(...ordered.map(([offset, actual]) => [addDays('2027-01-05', offset), actual]));
        const bounded = ['2027-01-18', ...dates, '2027-01-22'];
        expect([...bounded].sort()).toEqual(bounded);
      }),
    );
  });
});
