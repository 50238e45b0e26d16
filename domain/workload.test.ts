import { buildTask, CALENDAR, NOW } from '@/test/records';

import type { Task } from './records';
import { planWorkload } from './workload';
import { findLastFullDate, getTaskOutlook, listDeficits } from './workloadQueries';

function planOn(date: string, ...tasks: Task[]) {
  return planWorkload(tasks, CALENDAR, { date, time: '08:00' });
}

describe('three 8 h tasks due on Friday 01-29', () => {
  const tasks = ['a', 'b', 'c'].map((id) => buildTask({ id, dueDate: '2027-01-29', effortHours: 8 }));

  test('start on 01-20, 01-22 and 01-26', () => {
    const starts = planOn(NOW.date, ...tasks).entries.map((entry) => entry.recommendedStartDate);
    expect(starts).toEqual(['2027-01-20', '2027-01-22', '2027-01-26']);
  });

  test('the first is told which task needs its days', () => {
    expect(getTaskOutlook(planOn(NOW.date, ...tasks), 'a')).toMatchObject({
      type: 'earlyStart',
      earlyStart: { competingTask: { id: 'c' } },
    });
  });

  test('the days are full across the weekend until 01-27', () => {
    expect(findLastFullDate(planOn('2027-01-20', ...tasks), CALENDAR, '2027-01-20')).toBe('2027-01-27');
  });
});

describe('a started 40 h task with 2 buffer days, due on 03-26, without progress', () => {
  const task = buildTask({ dueDate: '2027-03-26', effortHours: 40, bufferDays: 2, status: 'in_progress' });

  test.each([
    ['2027-03-10', null],
    ['2027-03-11', { type: 'usingBuffer' }],
    ['2027-03-15', { type: 'usingBuffer' }],
    [
      '2027-03-16',
      {
        type: 'deficit',
        deficit: { deficitHours: 4, dueDate: '2027-03-26', hasUsableDay: true, entryCount: 1 },
      },
    ],
  ])('on %s has the outlook %j', (date, expected) => {
    expect(getTaskOutlook(planOn(date, task), task.id)).toEqual(expected);
  });
});

test.each([
  ['11:59', [{ deficitHours: 2, hasUsableDay: false }]],
  ['12:00', []],
])('2 h due today at %s have the deficits %j', (dueTime, expected) => {
  const task = buildTask({ dueDate: NOW.date, dueTime, effortHours: 2 });
  expect(listDeficits(planOn(NOW.date, task))).toMatchObject(expected);
});

test('a task that is past due is not planned', () => {
  expect(planOn('2027-01-23', buildTask()).entries).toEqual([]);
});

test('only the remaining hours are planned', () => {
  const { allocationsByDate } = planOn(NOW.date, buildTask({ progressPercent: 67 }));
  expect([...allocationsByDate].map(([date, [allocation]]) => [date, allocation.hours])).toEqual([
    ['2027-01-20', 3.3],
  ]);
});

test('due days are avoided before any buffer is kept', () => {
  const first = buildTask({ id: 'a', dueDate: '2027-01-13', effortHours: 4, bufferDays: 1 });
  const second = buildTask({ id: 'b', dueDate: '2027-01-13', effortHours: 4, bufferDays: 1 });
  expect(planOn(NOW.date, first, second).allocationsByDate.has('2027-01-13')).toBe(false);
});
