import { fireEvent, screen } from '@testing-library/react-native';

import { addCheckpoints } from '@/store/commands/checkpoints';
import { addTask, changeTaskStatus } from '@/store/commands/tasks';
import { buildTaskValues } from '@/test/records';
import {
  addNewTask,
  changeSystem,
  chooseOption,
  createScreenServices,
  fillNewTask,
  getControl,
  getField,
  launchApp,
  launchAppWith,
  listVisible,
  openTab,
  pickValue,
  restartApp,
  settleApp,
  tap,
  typeText,
} from '@/test/screens';
import { failStatements, readDatabase } from '@/test/TestPhone';

test('a saved task is on Home after a restart', async () => {
  const services = await launchApp();
  await addNewTask('Essay');
  await restartApp(services);
  expect(getControl('Essay')).toHaveTextContent(/Start Jan 18 · Due Fri, Jan 22/);
});

test('stepping the buffer moves the start date', async () => {
  await launchApp();
  await fillNewTask('Essay');
  await tap('Increase Buffer');
  expect(screen.getByText('Friday, Jan 15')).toBeOnTheScreen();
});

test('the preview says when the start date has passed', async () => {
  await launchApp();
  await fillNewTask('Essay', '2027-01-12');
  expect(screen.getByText('This start date has already passed.')).toBeOnTheScreen();
});

test('each invalid field shows its error', async () => {
  await launchApp();
  await tap('New task');
  await typeText('Effort', '0.3');
  await tap('Save task');
  expect(listVisible('Enter .*', 'Choose a date.')).toEqual([
    'Enter a title.',
    'Choose a date.',
    'Enter 0.5 to 500 hours, in half hours.',
  ]);
});

test('a double tap on Save makes one task', async () => {
  const services = await launchApp();
  await fillNewTask('Essay');
  const saveButton = getControl('Save task');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleApp();
  expect((await readDatabase(services)).tasks.size).toBe(1);
});

describe('when the write fails', () => {
  async function saveWithFailure() {
    const services = await launchApp();
    await fillNewTask('Essay');
    await chooseOption('+ New');
    await typeText('Project name', 'School');
    failStatements(services, /INSERT INTO tasks/);
    await tap('Save task');
    return services;
  }

  test('the form stays open with its input and an error', async () => {
    await saveWithFailure();
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(getField('Title')).toHaveDisplayValue('Essay');
  });

  test('the inline project is not saved either', async () => {
    expect((await readDatabase(await saveWithFailure())).projects.size).toBe(0);
  });

  test('saving again succeeds', async () => {
    const services = await saveWithFailure();
    services.database.beforeStatement = () => undefined;
    await tap('Save task');
    await openTab('Tasks');
    expect(listVisible('School', 'Essay')).toEqual(['School', 'Essay']);
  });
});

describe('leaving', () => {
  test('without edits closes at once', async () => {
    await launchApp();
    await tap('New task');
    await tap('Cancel');
    expect(screen.queryByText('Save task')).toBeNull();
  });

  test.each([
    ['Cancel', () => tap('Cancel')],
    ['the close button', () => tap('Close')],
    [
      'the backdrop',
      () =>
        changeSystem(() =>
          fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true })),
        ),
    ],
    ['Back', (services) => changeSystem(() => services.device.pressBackButton())],
  ])('by %s asks before discarding edits', async (_name, leave) => {
    const services = await launchApp();
    await tap('New task');
    await typeText('Title', 'Essay');
    await leave(services);
    await tap('Keep editing');
    expect(getField('Title')).toHaveDisplayValue('Essay');
  });

  test('with Discard saves nothing', async () => {
    await launchApp();
    await fillNewTask('Essay');
    await tap('Cancel');
    await tap('Discard');
    expect(listVisible('Save task', 'Essay')).toEqual([]);
  });
});

test('field report 12: typed Hangul is neither limited nor rewritten', async () => {
  const composingText = `${'가'.repeat(119)}끝`.normalize('NFD');
  await launchApp();
  await tap('New task');
  await typeText('Title', composingText);
  expect([getField('Title').props.maxLength, getField('Title').props.value]).toEqual([
    undefined,
    composingText,
  ]);
});

test('the user is told how many checkpoints moved', async () => {
  await launchAppWith(
    addTask('task', buildTaskValues()),
    addCheckpoints('task', [{ date: '2027-01-20', label: '', targetPercent: 50 }], 'single'),
  );
  await tap('Report');
  await tap('Edit');
  await pickValue('Due date', '2027-02-05');
  await tap('Save task');
  expect(screen.getByText(/1 checkpoint moved to fit/)).toBeOnTheScreen();
});

test('the preview gives the earlier start that other tasks require', async () => {
  await launchAppWith(addTask('other', buildTaskValues({ dueDate: '2027-01-25', effortHours: 8 })));
  await fillNewTask('Essay', '2027-01-22', '8');
  expect(screen.getByText('With your other tasks, start by Mon, Jan 18')).toBeOnTheScreen();
});

test('the preview gives the shortfall', async () => {
  await launchApp();
  await fillNewTask('Essay', '2027-01-12', '10');
  expect(screen.getByText('2 h short by Tue, Jan 12')).toBeOnTheScreen();
});

test('a user in Korea can skip holidays in one tap', async () => {
  const services = createScreenServices();
  services.device.locale = { languageCode: 'en', regionCode: 'KR', uses24HourClock: false };
  await launchApp(services);
  await fillNewTask('Essay', '2027-02-12');
  await tap('Skip holidays');
  expect(screen.getByText('Thursday, Feb 4')).toBeOnTheScreen();
});

test('a user elsewhere is not offered Korean holidays', async () => {
  await launchApp();
  await fillNewTask('Essay', '2027-02-12');
  expect(screen.queryByText('Skip holidays')).toBeNull();
});

test('Duplicate opens the editor filled in from a finished task', async () => {
  const services = await launchAppWith(
    addTask('task', buildTaskValues({ notes: 'Ten pages' })),
    changeTaskStatus('task', 'complete'),
  );
  await openTab('Tasks');
  await chooseOption('Done');
  await tap('Report');
  await tap('Duplicate');
  await tap('Save task');
  expect([...(await readDatabase(services)).tasks.values()]).toMatchObject([
    { title: 'Report', notes: 'Ten pages', effortHours: 10, status: 'not_started' },
    { status: 'done' },
  ]);
});

describe('repeating', () => {
  test('a series stores its occurrences up to the end date', async () => {
    const services = await launchApp();
    await fillNewTask('Invoice');
    await tap('Repeat');
    await chooseOption('Every 2 weeks');
    await pickValue('End date', '2027-02-19');
    await tap('Save task');
    expect([...(await readDatabase(services)).tasks.values()].map(({ dueDate }) => dueDate)).toEqual([
      '2027-01-22',
      '2027-02-05',
      '2027-02-19',
    ]);
  });

  test.each([
    ['This one', 'Report'],
    ['This and later ones', 'Invoice'],
  ])('after an edit of "%s" the next occurrence is titled %s', async (scope, expected) => {
    const services = await launchAppWith(addTask('s', buildTaskValues({ frequency: 'monthly' })));
    await tap('Report');
    await tap('Edit');
    await typeText('Title', 'Invoice');
    await tap('Save task');
    await tap(scope);
    expect((await readDatabase(services)).tasks.get('s:1')?.title).toBe(expected);
  });
});
