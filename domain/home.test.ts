import { buildCheckpoint, buildTask, buildWaitingItem, TODAY } from '@/test/records';

import { groupCheckpointsByTask } from './checkpoints';
import { buildHomeSections } from './home';

function buildSections(input: object) {
  return buildHomeSections({
    openTasks: [],
    waitingItems: [],
    tasksPlannedToday: [],
    checkpointsByTask: new Map(),
    today: TODAY,
    ...input,
  });
}

test.each([
  ['not_started', '2027-01-11', 'startToday'],
  ['in_progress', '2027-01-11', 'startToday'],
  ['not_started', '2027-01-10', 'overdueStart'],
  ['in_progress', '2027-01-10', 'inProgress'],
  ['in_progress', '2027-01-12', 'inProgress'],
  ['not_started', '2027-01-12', 'comingUp'],
] as const)('a %s task that starts on %s is only in %s', (status, startBy, expected) => {
  const sections = Object.entries(buildSections({ openTasks: [buildTask({ status, startBy })] }));
  expect(sections.filter(([, items]) => items.length > 0).map(([name]) => name)).toEqual([expected]);
});

test('a task planned for today before its own start date moves from comingUp to startEarly', () => {
  const task = buildTask();
  expect(buildSections({ openTasks: [task], tasksPlannedToday: [task] })).toMatchObject({
    startEarly: [task],
    comingUp: [],
  });
});

test('comingUp holds the three nearest start dates', () => {
  const openTasks = ['15', '13', '14', '12'].map((day) => buildTask({ id: day, startBy: `2027-01-${day}` }));
  expect(buildSections({ openTasks }).comingUp.map(({ id }) => id)).toEqual(['12', '13', '14']);
});

test('checkpointsToday holds only checkpoints dated today', () => {
  const checkpointsByTask = groupCheckpointsByTask([
    buildCheckpoint({ id: 'today', date: TODAY }),
    buildCheckpoint(),
  ]);
  const { checkpointsToday } = buildSections({ openTasks: [buildTask()], checkpointsByTask });
  expect(checkpointsToday.map(({ checkpoint }) => checkpoint.id)).toEqual(['today']);
});

test('followUpsDue holds only items expected before today', () => {
  const waitingItems = ['10', '11'].map((day) =>
    buildWaitingItem({ id: day, expectedDate: `2027-01-${day}` }),
  );
  expect(buildSections({ waitingItems }).followUpsDue.map(({ id }) => id)).toEqual(['10']);
});
