import { act, fireEvent, screen } from '@testing-library/react-native';

import { addCheckpoints } from '@/store/commands/checkpoints';
import { addTask, setTaskProgress } from '@/store/commands/tasks';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import type { Command } from '@/store/draft';
import { buildTaskValues, buildWaitingValues } from '@/test/records';
import {
  chooseOption,
  getControl,
  launchAppWith,
  listVisible,
  settleApp,
  tap,
  typeText,
} from '@/test/screens';
import { failStatements, readDatabase } from '@/test/TestPhone';

/** The task starts on 01-07 and is due on 01-22. */
async function openDetail(...commands: Command[]) {
  const services = await launchAppWith(addTask('task', buildTaskValues({ effortHours: 40 })), ...commands);
  await tap('Report');
  return services;
}

const addCheckpointOn = (date: string) =>
  addCheckpoints('task', [{ date, label: 'Draft', targetPercent: 30 }], 'single');

test.each([
  [['Start'], 'In progress'],
  [['Done'], 'Done'],
  [['Done', 'Reopen'], 'In progress'],
  [['Archive'], 'Archived'],
  [['Archive', 'Unarchive'], 'Not started'],
  [['Done', 'Undo'], 'Not started'],
])('after %j the status is %s', async (buttonNames, expected) => {
  await openDetail();
  for (const name of buttonNames) await tap(name);
  expect(listVisible('Not started', 'In progress', 'Done', 'Archived')[0]).toBe(expected);
});

test('a double tap on Start does not also press Done', async () => {
  await openDetail();
  fireEvent.press(getControl('Start'));
  await act(() => jest.advanceTimersByTimeAsync(200));
  await tap('Done');
  expect(listVisible('In progress', 'Reopen')).toEqual(['In progress']);
});

test('every risk reason is listed', async () => {
  await openDetail(addCheckpointOn('2027-01-08'));
  expect(listVisible('Start passed .*', '.* checkpoint not reviewed')).toEqual([
    'Start passed 4 days ago',
    'Jan 8 checkpoint not reviewed',
  ]);
});

test('a screen reader can raise the progress', async () => {
  await openDetail();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await settleApp();
  expect(screen.getByText('38 h left')).toBeOnTheScreen();
});

test('100 % offers Done', async () => {
  await openDetail(setTaskProgress('task', 100));
  await tap('All finished? Mark as done');
  expect(getControl('Reopen')).toBeOnTheScreen();
});

test('Undo brings a deleted task back', async () => {
  await openDetail();
  await tap('Delete');
  await tap('Delete');
  await tap('Undo');
  expect(getControl('Report')).toBeOnTheScreen();
});

describe('a checkpoint', () => {
  test('shows the recorded progress against its target', async () => {
    await openDetail(addCheckpointOn('2027-01-11'));
    await tap('Review');
    await typeText('Actual progress', '20');
    await tap('Save');
    expect(screen.getByText('Today · 20% done · target 30%')).toBeOnTheScreen();
  });

  test('has no Review before its date', async () => {
    await openDetail(addCheckpointOn('2027-01-12'));
    expect(screen.queryByText('Review')).toBeNull();
  });

  test('that was missed is cleared by Caught up', async () => {
    await openDetail(addCheckpointOn('2027-01-08'), setTaskProgress('task', 40));
    await tap('Caught up');
    expect(listVisible('.* checkpoint not reviewed', '.* done · target .*')).toEqual([
      'Fri, Jan 8 · 40% done · target 30%',
    ]);
  });

  test('can be added halfway after the last one', async () => {
    await openDetail(addCheckpointOn('2027-01-12'));
    await tap('New checkpoint');
    await tap('Save');
    expect(getControl('Checkpoint 2')).toHaveTextContent(/Mon, Jan 18 · Target 65%/);
  });

  test('can be edited', async () => {
    await openDetail(addCheckpointOn('2027-01-12'));
    await tap('Draft');
    await typeText('Target', '45');
    await tap('Save');
    expect(getControl('Draft')).toHaveTextContent(/Target 45%/);
  });

  test('cannot be given a date outside the range', async () => {
    await openDetail(addCheckpointOn('2027-01-12'));
    await tap('Draft');
    await tap(/^Date,/);
    expect(getControl('Saturday, January 23')).toBeDisabled();
  });

  test('can be deleted', async () => {
    await openDetail(addCheckpointOn('2027-01-12'));
    for (const name of ['Draft', 'Delete', 'Delete']) await tap(name);
    expect(listVisible('Draft', 'Add checkpoints')).toEqual(['Add checkpoints']);
  });

  test('whose deletion fails says so', async () => {
    failStatements(await openDetail(addCheckpointOn('2027-01-12')), /DELETE/);
    for (const name of ['Draft', 'Delete', 'Delete']) await tap(name);
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was changed/);
  });
});

test.each([
  ['2027-01-10', 'This reply is overdue'],
  ['2027-01-12', 'Expected after the start date'],
])('a linked reply expected on %s warns: %s', async (expectedDate, warning) => {
  await openDetail(saveWaitingItem('item', buildWaitingValues({ linkedTaskId: 'task', expectedDate })));
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('a waiting item added here is linked to the task', async () => {
  const services = await openDetail();
  await tap('Add waiting item');
  await typeText('Subject', 'Figures');
  await chooseOption('In 3 days');
  await tap('Save');
  expect([...(await readDatabase(services)).waitingItems.values()]).toMatchObject([
    { subject: 'Figures', linkedTaskId: 'task' },
  ]);
});

test.each([
  [['Skip this one'], ['s:1', 's:2']],
  [['Stop repeating', 'Stop repeating'], ['s']],
])('%j on the first of a monthly series leaves %j', async (buttonNames, expected) => {
  const services = await launchAppWith(addTask('s', buildTaskValues({ frequency: 'monthly' })));
  for (const name of ['Report', ...buttonNames]) await tap(name);
  expect([...(await readDatabase(services)).tasks.keys()]).toEqual(expected);
});
