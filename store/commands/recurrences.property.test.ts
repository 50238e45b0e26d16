import * as fc from 'fast-check';

import { addDays, addMonths } from '@/domain/calendarDate';
import { computeStartBy } from '@/domain/startDate';
import { toLocalDateTime } from '@/domain/timeZone';
import { buildTaskValues, CALENDAR, TODAY } from '@/test/records';
import { launchWithSeries } from '@/test/recurrences';

import { updateSettings } from './settings';

describe('a year of a weekly and a monthly series, with launches up to two months apart', () => {
  const LAST_DATE = '2028-01-10';
  const START_DATES = [
    ...Array.from({ length: 60 }, (_, index) => addDays('2027-01-22', 7 * index)),
    ...Array.from({ length: 14 }, (_, index) => addMonths('2027-01-31', index)),
  ]
    .map((dueDate) => computeStartBy(buildTaskValues({ dueDate }), CALENDAR))
    .filter((date) => date <= LAST_DATE)
    .sort();
  const intervals = fc.array(fc.integer({ min: 1, max: 62 }), { minLength: 5, maxLength: 20 });
  const getDate = ({ fireAt }: { fireAt: number }) => toLocalDateTime(fireAt, 'Asia/Seoul').date;

  /** Returns the dates of the start reminders that fired, and the dates that the limit of 60 left uncovered. */
  async function simulateYear(dayCounts: number[], dailySummary: boolean) {
    const phone = await launchWithSeries();
    await phone.addTask('weekly', { frequency: 'weekly' });
    await phone.execute(updateSettings({ dailySummary }));
    const uncoveredDates = new Set<string>();
    for (let date = TODAY, index = 0; date <= LAST_DATE; index++) {
      phone.setClock(date, '08:30');
      await phone.relaunch();
      const nextDate = addDays(date, dayCounts[index] ?? 62);
      const lastScheduled = phone.services.reminders.listPending()[59];
      const cutoffDate = lastScheduled ? getDate(lastScheduled) : nextDate;
      for (let day = cutoffDate; day < nextDate; day = addDays(day, 1)) uncoveredDates.add(day);
      date = nextDate;
    }
    phone.setClock(LAST_DATE, '23:00');
    await phone.dispose();
    return {
      firedDates: phone.services.reminders.fired.filter(({ id }) => id.startsWith('start:')).map(getDate),
      uncoveredDates,
    };
  }

  test('without summaries, every start reminder fires once', () =>
    fc.assert(
      fc.asyncProperty(intervals, async (dayCounts) => {
        expect((await simulateYear(dayCounts, false)).firedDates).toEqual(START_DATES);
      }),
      { numRuns: 10 },
    ));

  test('with summaries, every start reminder within the limit of 60 fires once', () =>
    fc.assert(
      fc.asyncProperty(intervals, async (dayCounts) => {
        const { firedDates, uncoveredDates } = await simulateYear(dayCounts, true);
        const isCovered = (date: string) => !uncoveredDates.has(date);
        expect(firedDates.filter(isCovered)).toEqual(START_DATES.filter(isCovered));
      }),
      { numRuns: 10 },
    ));
});
