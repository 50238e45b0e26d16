import { buildCheckpoint, buildTask, buildWaitingItem } from '@/test/records';

import type { Checkpoint, Task } from './records';
import { getWaitingRisk, listTaskRisks } from './risk';

function getLevel(task: Task, date: string, time = '12:00', checkpoints: Checkpoint[] = []) {
  return listTaskRisks(task, checkpoints, { date, time })[0]?.level ?? 'none';
}

describe('a task that starts on 01-18 and is due on 01-22', () => {
  test.each([
    ['2027-01-15', 'none'],
    ['2027-01-16', 'watch'],
    ['2027-01-18', 'watch'],
    ['2027-01-19', 'high'],
    ['2027-01-20', 'high'],
    ['2027-01-21', 'critical'],
  ])('not started, on %s is %s', (date, expected) => {
    expect(getLevel(buildTask(), date)).toBe(expected);
  });

  test.each([
    ['2027-01-16', '12:00', 'watch'],
    ['2027-01-19', '12:00', 'none'],
    ['2027-01-22', '23:59', 'none'],
    ['2027-01-23', '00:00', 'critical'],
  ])('in progress, on %s at %s is %s', (date, time, expected) => {
    expect(getLevel(buildTask({ status: 'in_progress' }), date, time)).toBe(expected);
  });

  test.each([
    ['14:59', 'none'],
    ['15:00', 'critical'],
  ])('due at 15:00, at %s that day is %s', (time, expected) => {
    expect(getLevel(buildTask({ status: 'in_progress', dueTime: '15:00' }), '2027-01-22', time)).toBe(
      expected,
    );
  });

  test.each([
    ['2027-01-20', null, 'none'],
    ['2027-01-21', null, 'high'],
    ['2027-01-21', 49, 'high'],
    ['2027-01-21', 50, 'none'],
  ])('with a 50 %% checkpoint on 01-20, on %s with actual %s is %s', (date, actualPercent, expected) => {
    const checkpoints = [buildCheckpoint({ actualPercent })];
    expect(getLevel(buildTask({ status: 'in_progress' }), date, '12:00', checkpoints)).toBe(expected);
  });

  test.each(['done', 'archived'] as const)('has no risk when %s', (status) => {
    expect(getLevel(buildTask({ status }), '2027-02-01')).toBe('none');
  });

  test('lists every reason, highest level first', () => {
    const risks = listTaskRisks(buildTask(), [buildCheckpoint()], { date: '2027-01-23', time: '12:00' });
    expect(risks.map(({ reason }) => reason)).toEqual(['duePassed', 'startPassed', 'checkpointMissed']);
  });
});

test.each([
  ['2027-01-17', 'waiting', undefined],
  ['2027-01-18', 'waiting', 'watch'],
  ['2027-01-20', 'waiting', 'watch'],
  ['2027-01-21', 'waiting', 'high'],
  ['2027-01-21', 'followed_up', 'high'],
  ['2027-01-21', 'received', undefined],
] as const)('a reply expected on 01-20, on %s with status %s is %s', (today, status, expected) => {
  expect(getWaitingRisk(buildWaitingItem({ status }), today)?.level).toBe(expected);
});
