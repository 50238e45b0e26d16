import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { addSampleData } from '@/dev/sample/sampleData';
import { addTask, changeTaskStatus } from '@/store/commands/tasks';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import { buildTaskValues, buildWaitingValues } from '@/test/records';
import {
  addNewTask,
  changeSystem,
  createScreenServices,
  getControl,
  launchApp,
  launchAppWith,
  listVisible,
  openTab,
  performRowAction,
  restartApp,
  resumeAt,
  seedData,
  setClock,
  settleApp,
  tap,
} from '@/test/screens';
import { failStatements } from '@/test/TestPhone';

const STARTS_TODAY = addTask('task', buildTaskValues({ dueDate: '2027-01-15' }));

test('the sections are in their fixed order', async () => {
  await launchAppWith(addSampleData('en'));
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual([
    'Today',
    'Start today',
    'Overdue start',
    'In progress',
    'Checkpoints today',
    'Follow-ups due',
    'Coming up',
  ]);
});

test('Coming up shows below the empty state', async () => {
  await launchAppWith(addTask('task', buildTaskValues()));
  expect(listVisible('Nothing to start today', 'Coming up', 'Report')).toEqual([
    'Nothing to start today',
    'Coming up',
    'Report',
  ]);
});

test('Undo reverses a row’s Start action', async () => {
  await launchAppWith(STARTS_TODAY);
  await performRowAction('Report', 'Start');
  expect(getControl('Report')).toHaveTextContent(/In progress/);
  await tap('Undo');
  expect(getControl('Report')).toHaveTextContent(/Not started/);
});

test('a failed action says so', async () => {
  failStatements(await launchAppWith(STARTS_TODAY), /INSERT INTO tasks/);
  await performRowAction('Report', 'Start');
  expect(listVisible('Not started', 'Could not save that.*')).toEqual([
    'Not started',
    'Could not save that. Nothing was changed.',
  ]);
});

test('field report 3: at midnight the header, the sections, Radar and Waiting move on', async () => {
  const services = createScreenServices();
  await seedData(
    services,
    STARTS_TODAY,
    saveWaitingItem('item', buildWaitingValues({ expectedDate: '2027-01-11' })),
  );
  setClock(services, '2027-01-11', '23:59');
  await launchApp(services);
  setClock(services, '2027-01-12', '00:01');
  await settleApp(120_000);
  expect(listVisible('Tuesday, January 12', 'Start today', 'Overdue start')).toEqual([
    'Tuesday, January 12',
    'Overdue start',
  ]);
  await openTab('Radar');
  expect(screen.getByText('Start passed yesterday')).toBeOnTheScreen();
  await openTab('Waiting');
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a task that must start before its own start date says why', async () => {
  await launchAppWith(
    addTask('a', buildTaskValues({ title: 'Essay', dueDate: '2027-01-21', effortHours: 4 })),
    addTask('b', buildTaskValues({ title: 'Thesis', effortHours: 28 })),
  );
  expect(getControl('Essay')).toHaveTextContent(
    /Its start date is Jan 19, but “Thesis” needs the same days./,
  );
});

test.each([
  ['2027-03-11', /Using its buffer/],
  ['2027-03-16', /4 h short/],
])('a started 40 h task without progress warns on %s', async (date, expected) => {
  const values = buildTaskValues({ dueDate: '2027-03-26', effortHours: 40, bufferDays: 2 });
  await resumeAt(await launchAppWith(addTask('task', values), changeTaskStatus('task', 'start')), date);
  expect(getControl('Report')).toHaveTextContent(expected);
});

test('the summary card opens the day’s tasks in Workload', async () => {
  await launchAppWith(STARTS_TODAY);
  await tap('Today’s plan');
  expect(getControl('Report')).toHaveTextContent(/Due Fri, Jan 152 h/);
});

describe('the reminders banner', () => {
  test('is hidden on a fresh install', async () => {
    await launchApp();
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('appears after a first refusal, and links to the system settings', async () => {
    const services = await launchApp();
    services.reminders.promptResult = 'undetermined';
    await addNewTask('Essay');
    await tap('Open settings');
    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('stays dismissed after a restart', async () => {
    const services = createScreenServices();
    services.reminders.permission = 'denied';
    await launchApp(services);
    await tap('Dismiss: Reminders are off');
    await restartApp(services);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

describe('the export prompt', () => {
  test.each([
    ['2027-02-09', []],
    ['2027-02-10', ['Time for a backup']],
  ])('for a change on 01-11 is, on %s, %j', async (date, expected) => {
    await resumeAt(await launchAppWith(STARTS_TODAY), date);
    expect(listVisible('Time for a backup')).toEqual(expected);
  });

  test.each(['Export now', 'Dismiss: Time for a backup'])('goes away after "%s"', async (buttonName) => {
    await resumeAt(await launchAppWith(STARTS_TODAY), '2027-02-10');
    await tap(buttonName);
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('the ad', () => {
  test('is shown while connected, and removed when the connection drops', async () => {
    const services = await launchApp();
    expect(screen.getByText('AD')).toBeOnTheScreen();
    await changeSystem(() => services.connectivity.setConnected(false));
    expect(screen.queryByText('AD')).toBeNull();
  });

  function RefusedAd({ onLoad, onError }) {
    useEffect(() => {
      onLoad();
      onError();
    }, [onLoad, onError]);
    return null;
  }

  test.each([
    ['slow', () => null],
    ['refused', RefusedAd],
  ])('has zero height when it is %s', async (_name, AdSlot) => {
    await launchApp({ ...createScreenServices(), AdSlot });
    expect(screen.getByTestId('ad-area', { includeHiddenElements: true })).toHaveStyle({ height: 0 });
  });

  test('receives only its callbacks', async () => {
    const AdSlot = jest.fn((_props: object) => null);
    await launchApp({ ...createScreenServices(), AdSlot });
    expect(Object.keys(AdSlot.mock.calls[0][0])).toEqual(['onLoad', 'onError']);
  });
});
