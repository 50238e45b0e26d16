import { screen, within } from '@testing-library/react-native';

import { PALETTES } from '@/constants/theme';
import { createMemoryFile } from '@/dev/fakes/fakeFiles';
import { addCheckpoints } from '@/store/commands/checkpoints';
import { updateSettings } from '@/store/commands/settings';
import { addTask, changeTaskStatus } from '@/store/commands/tasks';
import { saveWaitingItem } from '@/store/commands/waitingItems';
import { buildTaskValues, buildWaitingValues } from '@/test/records';
import {
  addNewTask,
  chooseOption,
  createScreenServices,
  getControl,
  launchApp,
  launchAppWith,
  listVisible,
  openTab,
  performRowAction,
  pickValue,
  restartApp,
  setClock,
  tap,
  typeText,
} from '@/test/screens';
import { readDatabase } from '@/test/TestPhone';

test('1. a task due next Friday with 10 h and 1 buffer day starts on that Monday', async () => {
  await launchApp();
  await tap('Add Task');
  await chooseOption('Next Friday');
  await typeText('Effort', '10');
  expect(screen.getByText('Monday, Jan 18')).toBeOnTheScreen();
});

test('2. a task due tomorrow with 20 h is an overdue start on Home and Critical on Radar', async () => {
  await launchApp();
  await addNewTask('Essay', '2027-01-12', '20');
  expect(listVisible('Overdue start', 'Essay')).toEqual(['Overdue start', 'Essay']);
  await openTab('Radar');
  expect(within(getControl('Essay')).getByText('Critical')).toBeOnTheScreen();
});

test('3. the start reminder arrives at a reminder time 2 minutes ahead', async () => {
  const services = await launchApp();
  await tap('Settings');
  await pickValue('Reminder time', '08:02');
  await tap('Back');
  await addNewTask('Essay', '2027-01-15');
  setClock(services, '2027-01-11', '08:02');
  expect(services.reminders.fireDue()).toMatchObject([{ title: 'Start today to finish on time' }]);
});

test('4. with permission denied, Home shows the banner and tasks can be created', async () => {
  const services = createScreenServices();
  services.reminders.permission = 'denied';
  await launchApp(services);
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  await addNewTask('Essay');
  expect(getControl('Essay')).toBeOnTheScreen();
});

test('5. a task of 6 work days gets checkpoints at 25, 50 and 75 % inside its range', async () => {
  await launchAppWith(addTask('task', buildTaskValues({ effortHours: 24 })));
  await tap('Report');
  await tap('Add checkpoints');
  await tap('Save');
  expect(listVisible('.* · Target \\d+%')).toEqual([
    'Thu, Jan 14 · Target 25%',
    'Mon, Jan 18 · Target 50%',
    'Wed, Jan 20 · Target 75%',
  ]);
});

test('6. a checkpoint dated yesterday without progress makes the task High on Radar', async () => {
  await launchAppWith(
    addTask('task', buildTaskValues({ effortHours: 40 })),
    changeTaskStatus('task', 'start'),
    addCheckpoints('task', [{ date: '2027-01-10', label: 'Draft', targetPercent: 20 }], 'single'),
  );
  await openTab('Radar');
  expect(getControl('Jan 10 checkpoint not reviewed')).toHaveTextContent(/Report.*High/);
});

test('7. following up on an overdue item moves it to Later with a count of 1', async () => {
  await launchAppWith(saveWaitingItem('item', buildWaitingValues({ expectedDate: '2027-01-10' })));
  await openTab('Waiting');
  expect(listVisible('Overdue', 'Later')).toEqual(['Overdue']);
  await tap('Followed up');
  await tap('Save');
  expect(listVisible('Overdue', 'Later')).toEqual(['Later']);
  expect(getControl('Contract')).toHaveTextContent(/followed up once/);
});

test('8. offline, a task can be created, edited and deleted, and the ad area is hidden', async () => {
  const services = createScreenServices();
  services.connectivity.isConnected = false;
  await launchApp(services);
  await addNewTask('Essay');
  await tap('Essay');
  await tap('Edit');
  await typeText('Title', 'Final essay');
  await tap('Save task');
  expect(screen.getByRole('heading', { name: 'Final essay' })).toBeOnTheScreen();
  await tap('Delete');
  await tap('Delete');
  expect(listVisible('Final essay', 'AD', 'Task deleted')).toEqual(['Task deleted']);
  expect(services.loggedErrors).toEqual([]);
});

test('9. exported tasks and their checkpoints return after Replace', async () => {
  const titles = ['One', 'Two', 'Three'];
  const checkpoint = { date: '2027-01-20', label: 'Draft', targetPercent: 50 };
  const services = await launchAppWith(
    ...titles.flatMap((title) => [
      addTask(title, buildTaskValues({ title })),
      addCheckpoints(title, [checkpoint], 'single'),
    ]),
  );
  await tap('Settings');
  await tap('Export JSON');
  await tap('Back');
  await openTab('Tasks');
  for (const title of titles) {
    await performRowAction(title, 'Delete');
    await tap('Delete');
  }
  expect(screen.getByText('No open tasks')).toBeOnTheScreen();

  services.files.pickedFile = createMemoryFile(services.sharing.files[0].bytes);
  await openTab('Home');
  await tap('Settings');
  await tap('Import JSON');
  await tap('Replace');
  await tap('Replace everything');
  const { tasks, checkpoints } = await readDatabase(services);
  expect([[...tasks.keys()], [...checkpoints.values()].map(({ taskId }) => taskId)]).toEqual([
    titles,
    titles,
  ]);
});

test('10. a file without the tasks array is refused and changes nothing', async () => {
  const services = await launchAppWith(addTask('task', buildTaskValues()));
  const before = await readDatabase(services);
  const file = {
    schemaVersion: 1,
    settings: before.settings,
    projects: [],
    checkpoints: [],
    waitingItems: [],
  };
  services.files.pickedFile = createMemoryFile(Buffer.from(JSON.stringify(file)));
  await tap('Settings');
  await tap('Import JSON');
  expect(listVisible('File is not a valid backup', 'The list “Tasks” is missing.')).toHaveLength(2);
  expect(await readDatabase(services)).toEqual(before);
});

test('11. the language icon switches to English at once, and a restart keeps it', async () => {
  const services = createScreenServices();
  services.device.locale = { languageCode: 'ko', regionCode: 'US', uses24HourClock: false };
  await launchApp(services);
  await tap('KO, 영어로 바꾸기');
  expect(listVisible('.*[가-힣].*', 'Today', 'Radar')).toEqual(['Today', 'Radar']);
  await restartApp(services);
  expect(screen.getByText('Nothing to start today')).toBeOnTheScreen();
});

test('12. every tab reflects dark, high contrast and text size L', async () => {
  await launchAppWith(updateSettings({ theme: 'light' }));
  await tap('Settings');
  await chooseOption('Dark');
  await tap('High contrast', 'switch');
  await chooseOption('L');
  await tap('Back');
  for (const [tab, title] of [
    ['Home', 'Today'],
    ['Radar', 'Radar'],
    ['Tasks', 'Tasks'],
    ['Waiting', 'Waiting'],
  ]) {
    await openTab(tab);
    expect(screen.getByRole('heading', { name: title })).toHaveStyle({
      color: PALETTES.darkHighContrast.text,
      fontSize: 28 * 1.15,
    });
  }
});
