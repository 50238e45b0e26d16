import { buildTask, TIMESTAMP, TODAY } from '@/test/records';

import type { Frequency } from './records';
import { collapseOccurrences, getOccurrenceDueDate } from './recurrence';

test.each([
  ['weekly', '2027-01-22', ['2027-01-29', '2027-02-05']],
  ['biweekly', '2027-01-22', ['2027-02-05', '2027-02-19']],
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('%s from %s is next due on %j', (frequency, anchorDate, expected) => {
  const recurrence = {
    ...buildTask(),
    frequency: frequency as Frequency,
    anchorDate,
    anchorIndex: 0,
    endDate: null,
    skippedIndexes: [],
    checkpoints: [],
    updatedAt: TIMESTAMP,
  };
  expect(expected.map((_, index) => getOccurrenceDueDate(recurrence, index + 1))).toEqual(expected);
});

describe('collapsing a weekly series', () => {
  const dueDates = ['2026-12-22', '2026-12-29', '2027-01-05', '2027-01-12', '2027-01-19', '2027-01-26'];
  const tasks = dueDates.map((dueDate, index) =>
    buildTask({ id: dueDate, dueDate, recurrenceId: 'series', occurrenceIndex: index }),
  );

  test('shows the oldest missed, the current and the next occurrence', () => {
    expect(collapseOccurrences(tasks, TODAY).visibleTasks.map(({ id }) => id)).toEqual([
      '2026-12-22',
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('the oldest missed occurrence represents all missed ones', () => {
    expect(collapseOccurrences(tasks, TODAY).missedByTaskId.get('2026-12-22')).toEqual(tasks.slice(0, 3));
  });

  test('a started occurrence is never hidden', () => {
    const started = tasks.map((task) => ({ ...task, status: 'in_progress' as const }));
    expect(collapseOccurrences(started, TODAY).visibleTasks).toHaveLength(6);
  });
});
