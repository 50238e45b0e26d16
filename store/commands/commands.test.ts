import { buildTaskValues } from '@/test/records';
import { TestPhone } from '@/test/TestPhone';

import { reviewCheckpoint } from './checkpoints';
import { deleteProject } from './projects';
import { saveNonWorkingRange, updateSettings } from './settings';
import { addTask, changeTaskStatus, deleteTasks, editTask, setTaskProgress } from './tasks';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launch();
  await phone.addTask('task', { newProjectName: 'Work' });
});

test('an inline project name that exists reuses that project', async () => {
  await phone.addTask('second', { newProjectName: 'work' });
  expect(phone.getTask('second').projectId).toBe(phone.getTask('task').projectId);
});

test('deleting a project moves its tasks to no project', async () => {
  await phone.execute(deleteProject(phone.getTask('task').projectId!));
  expect(phone.getTask('task').projectId).toBeNull();
});

test('deleting a task deletes its checkpoints', async () => {
  await phone.addCheckpoint('task');
  await phone.execute(deleteTasks([phone.getTask('task')]));
  expect(phone.data.checkpoints.size).toBe(0);
});

test('deleting a task clears the links to it', async () => {
  await phone.addWaitingItem('item', { linkedTaskId: 'task' });
  await phone.execute(deleteTasks([phone.getTask('task')]));
  expect(phone.data.waitingItems.get('item')?.linkedTaskId).toBeNull();
});

test.each([
  [0, 'not_started'],
  [5, 'in_progress'],
  [100, 'in_progress'],
])('setting progress to %i leaves the task %s', async (percent, expected) => {
  await phone.execute(setTaskProgress('task', percent));
  expect(phone.getTask('task').status).toBe(expected);
});

test('an edit is newer than the previous one even after the clock is set back', async () => {
  const before = phone.getTask('task').updatedAt;
  phone.setClock('2026-06-01');
  await phone.execute(changeTaskStatus('task', 'start'));
  expect(phone.getTask('task').updatedAt > before).toBe(true);
});

describe('a planning change', () => {
  test.each([
    ['focus hours', updateSettings({ focusHoursPerDay: 10 }), '2027-01-20'],
    [
      'days off',
      saveNonWorkingRange('off', { startDate: '2027-01-19', endDate: '2027-01-19', label: '' }),
      '2027-01-15',
    ],
  ])('of %s recomputes the start date', async (_name, command, expected) => {
    await phone.execute(command);
    expect(phone.getTask('task').startBy).toBe(expected);
  });

  test('does not touch updatedAt', async () => {
    const before = phone.getTask('task').updatedAt;
    await phone.execute(updateSettings({ focusHoursPerDay: 10 }));
    expect(phone.getTask('task').updatedAt).toBe(before);
  });
});

describe('a checkpoint', () => {
  let checkpointId: string;

  beforeEach(async () => {
    checkpointId = await phone.addCheckpoint('task');
  });

  test('cannot be reviewed before its date', async () => {
    await phone.resumeAt('2027-01-19');
    await expect(phone.execute(reviewCheckpoint(checkpointId, 40))).rejects.toThrow('after today');
  });

  test('reviewed on its date starts the task and raises its progress', async () => {
    await phone.resumeAt('2027-01-20');
    await phone.execute(reviewCheckpoint(checkpointId, 40));
    expect(phone.getTask('task')).toMatchObject({ status: 'in_progress', progressPercent: 40 });
  });

  test('review never lowers the task’s progress', async () => {
    await phone.resumeAt('2027-01-20');
    await phone.execute(setTaskProgress('task', 70));
    await phone.execute(reviewCheckpoint(checkpointId, 40));
    expect(phone.getTask('task').progressPercent).toBe(70);
  });

  test('follows the task when its due date moves', async () => {
    await phone.execute(editTask('task', buildTaskValues({ dueDate: '2027-02-05' }), 'single'));
    expect(phone.data.checkpoints.get(checkpointId)?.date).toBe('2027-02-03');
  });

  test('of a finished task stays where it is', async () => {
    await phone.execute(changeTaskStatus('task', 'complete'));
    const result = await phone.execute(
      editTask('task', buildTaskValues({ dueDate: '2027-02-05' }), 'single'),
    );
    expect(result.movedCheckpointCount).toBe(0);
  });

  test('is copied to a duplicate, unreviewed and in the same relative position', async () => {
    await phone.resumeAt('2027-01-20');
    await phone.execute(reviewCheckpoint(checkpointId, 40));
    await phone.execute(addTask('copy', buildTaskValues({ dueDate: '2027-02-05' }), 'task'));
    expect([...phone.data.checkpoints.values()].at(-1)).toMatchObject({
      taskId: 'copy',
      date: '2027-02-03',
      actualPercent: null,
    });
  });
});
