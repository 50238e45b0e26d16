import * as fc from 'fast-check';

import { addDays, addMonths } from '@/domain/calendarDate';
import type { TaskFormValues } from '@/domain/forms';
import { computeStartBy } from '@/domain/startDate';
import { sortByDueDate } from '@/domain/task';
import { toLocalDateTime } from '@/domain/timeZone';
import { buildTaskValues, CALENDAR, TODAY } from '@/test/records';
import { TestPhone } from '@/test/TestPhone';

import { selectPlan } from '../selectors';
import { addCheckpoints } from './checkpoints';
import { stopRecurrence, type EditScope } from './recurrences';
import { updateSettings } from './settings';
import { changeTaskStatus, deleteTasks, editTask } from './tasks';

const MONTHLY = { frequency: 'monthly', dueDate: '2027-01-31' } as const;

function listValues(phone: TestPhone, field: 'dueDate' | 'title' | 'id' = 'dueDate') {
  return sortByDueDate(phone.data.tasks.values()).map((task) => task[field]);
}

async function launchWithSeries(overrides: Partial<TaskFormValues> = MONTHLY) {
  const phone = await TestPhone.launch();
  await phone.addTask('s', overrides);
  return phone;
}

function editOccurrence(
  phone: TestPhone,
  id: string,
  overrides: Partial<TaskFormValues>,
  scope: EditScope = 'following',
) {
  const values = buildTaskValues({ frequency: 'monthly', dueDate: phone.getTask(id).dueDate, ...overrides });
  return phone.execute(editTask(id, values, scope));
}

async function launchCopyOf(source: TestPhone) {
  const phone = await TestPhone.launch();
  phone.services.clock.setTime(source.services.clock.getTime() + 60_000);
  await phone.importBytes(source.exportBytes(), 'replace');
  return phone;
}

describe('storing occurrences', () => {
  test('stores those that start within 12 weeks, with ids from the series and index', async () => {
    expect(listValues(await launchWithSeries(), 'id')).toEqual(['s', 's:1', 's:2']);
  });

  test('stores the next one although it is further away', async () => {
    const phone = await launchWithSeries({ frequency: 'yearly', dueDate: '2027-01-12' });
    expect(listValues(phone)).toEqual(['2027-01-12', '2028-01-12']);
  });

  test('finishing the only upcoming one stores the one after', async () => {
    const phone = await launchWithSeries({ frequency: 'yearly', dueDate: '2027-06-01' });
    await phone.execute(changeTaskStatus('s', 'complete'));
    expect(listValues(phone)).toEqual(['2027-06-01', '2028-06-01']);
  });

  test('stops at the end date', async () => {
    expect(listValues(await launchWithSeries({ ...MONTHLY, endDate: '2027-02-28' }))).toEqual([
      '2027-01-31',
      '2027-02-28',
    ]);
  });

  test('tops up on foreground, missed ones included', async () => {
    const phone = await launchWithSeries();
    await phone.resumeAt('2027-05-15');
    expect(listValues(phone).slice(3)).toEqual(['2027-04-30', '2027-05-31', '2027-06-30', '2027-07-31']);
  });

  test('an occurrence takes the fields of the task and has its own start date', async () => {
    const fields = { title: '청구서', notes: 'PO 7', dueTime: '15:00', effortHours: 3, bufferDays: 2 };
    const phone = await launchWithSeries({ ...MONTHLY, ...fields, newProjectName: 'Client' });
    expect(phone.getTask('s:1')).toMatchObject({
      ...fields,
      projectId: phone.getTask('s').projectId,
      startBy: '2027-02-24',
    });
  });

  test('an occurrence takes the checkpoints in the same relative positions', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await phone.execute(
      addCheckpoints('s', [{ date: '2027-01-20', label: 'Draft', targetPercent: 50 }], 'following'),
    );
    await phone.resumeAt('2027-02-11');
    const dates = ['s:1/0', 's:15/0'].map((id) => phone.data.checkpoints.get(id)?.date);
    expect(dates).toEqual(['2027-01-27', '2027-05-05']);
  });

  test('the workload plan sees hidden occurrences', async () => {
    expect(selectPlan((await launchWithSeries()).state).entries).toHaveLength(3);
  });

  test('finishing late does not shift the series', async () => {
    const phone = await launchWithSeries();
    await phone.resumeAt('2027-02-10');
    await phone.execute(changeTaskStatus('s', 'complete'));
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });
});

describe('editing', () => {
  test.each([
    ['single', ['Report', 'Invoice', 'Report', 'Report']],
    ['following', ['Report', 'Invoice', 'Invoice', 'Invoice']],
  ] as const)('the second occurrence with scope %s gives the titles %j', async (scope, expected) => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { title: 'Invoice' }, scope);
    await phone.resumeAt('2027-02-11');
    expect(listValues(phone, 'title')).toEqual(expected);
  });

  test('a title from 28 February keeps the series on the 31st', async () => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { title: 'Invoice' });
    await phone.resumeAt('2027-03-11');
    expect(listValues(phone).slice(2)).toEqual(['2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('a due date moves the later occurrences', async () => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { dueDate: '2027-02-25' });
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-25', '2027-03-25']);
  });

  test('a frequency replaces the later occurrences', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await editOccurrence(phone, 's:1', { frequency: 'monthly' });
    expect(listValues(phone)).toEqual(['2027-01-22', '2027-01-29', '2027-02-28', '2027-03-29']);
  });

  test('a due date after a frequency change leaves no gap', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await editOccurrence(phone, 's', { frequency: 'monthly' });
    await editOccurrence(phone, 's', { dueDate: '2027-01-25' });
    expect(listValues(phone)).toEqual(['2027-01-25', '2027-02-25', '2027-03-25']);
  });

  test('a skipped occurrence is not generated again', async () => {
    const phone = await launchWithSeries();
    await phone.execute(deleteTasks([phone.getTask('s:1')]));
    await phone.relaunch();
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-03-31']);
  });

  test('stopping keeps this occurrence and ends the series', async () => {
    const phone = await launchWithSeries();
    await phone.execute(stopRecurrence(phone.getTask('s:1')));
    await phone.resumeAt('2027-12-01');
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-28']);
  });
});

describe('backups', () => {
  test('a series continues after Replace', async () => {
    const phone = await launchCopyOf(await launchWithSeries());
    await phone.resumeAt('2027-02-11');
    expect(listValues(phone).at(-1)).toBe('2027-04-30');
  });

  test('merging two phones doubles no occurrence', async () => {
    const first = await launchWithSeries();
    const second = await launchCopyOf(first);
    await Promise.all([first.resumeAt('2027-02-11'), second.resumeAt('2027-02-12')]);
    await first.importBytes(second.exportBytes(), 'merge');
    expect(listValues(first, 'id')).toEqual(['s', 's:1', 's:2', 's:3']);
  });

  test('an occurrence generated later on another phone does not replace an edit', async () => {
    const first = await launchWithSeries();
    const second = await launchCopyOf(first);
    await first.resumeAt('2027-02-11');
    await first.execute(changeTaskStatus('s:3', 'complete'));
    await second.resumeAt('2027-02-20');
    await first.importBytes(second.exportBytes(), 'merge');
    expect(first.getTask('s:3').status).toBe('done');
  });

  test.each<[string, (phone: TestPhone) => Promise<unknown>, string[]]>([
    ['a skip', (phone) => phone.execute(deleteTasks([phone.getTask('s:1')])), ['2027-01-31', '2027-03-31']],
    ['a stop', (phone) => phone.execute(stopRecurrence(phone.getTask('s'))), ['2027-01-31']],
    ['a frequency change', (phone) => editOccurrence(phone, 's', { frequency: 'yearly' }), ['2027-01-31']],
  ])('%s wins when the backups are merged in either direction', async (_name, change, expected) => {
    const unchanged = await launchWithSeries();
    const changed = await launchCopyOf(unchanged);
    await change(changed);
    const olderBytes = unchanged.exportBytes();
    await unchanged.importBytes(changed.exportBytes(), 'merge');
    await changed.importBytes(olderBytes, 'merge');
    expect([listValues(unchanged), listValues(changed)]).toEqual([expected, expected]);
  });
});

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
