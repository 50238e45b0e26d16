import { screen } from '@testing-library/react-native';

import { PROJECT_COLORS } from '@/constants/theme';
import { addTask } from '@/store/commands/tasks';
import { buildTaskValues } from '@/test/records';
import {
  changeSystem,
  chooseOption,
  getControl,
  launchAppWith,
  listVisible,
  openTab,
  pickValue,
  tap,
  typeText,
} from '@/test/screens';
import { readDatabase } from '@/test/TestPhone';

async function openSettings() {
  const services = await launchAppWith(addTask('task', buildTaskValues({ newProjectName: 'Work' })));
  await tap('Settings');
  return services;
}

test('more focus hours move the start date later', async () => {
  await openSettings();
  await tap('Increase Daily focus hours');
  await tap('Back');
  expect(getControl('Report')).toHaveTextContent(/Start Jan 19/);
});

test('the theme is applied to native views', async () => {
  const services = await openSettings();
  await chooseOption('Dark');
  expect(services.device.colorScheme).toBe('dark');
});

test('the notification status is current on return from the system settings', async () => {
  const services = await openSettings();
  services.reminders.permission = 'denied';
  await changeSystem(() => services.device.setForeground(true));
  expect(getControl('Notifications')).toHaveTextContent(/Off/);
});

test('the exact-alarm row opens its system page', async () => {
  const services = await openSettings();
  await tap('Alarms & reminders');
  expect(services.systemSettings.openedPages).toEqual(['exactAlarm']);
});

test('About shows the version and the privacy promise', async () => {
  await openSettings();
  await tap('About');
  expect(listVisible('Version 1.0.0', 'Your data stays on this phone')).toHaveLength(2);
});

describe('Projects', () => {
  test('a project shows its task counts', async () => {
    await openSettings();
    await tap('Projects');
    expect(getControl('Work')).toHaveTextContent(/1 open · 0 done or archived/);
  });

  test('a name that is taken is refused', async () => {
    await openSettings();
    await tap('Projects');
    await tap('New project');
    await typeText('Project name', ' WORK');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/already have a project/);
  });

  test('a project can be renamed and recoloured', async () => {
    const services = await openSettings();
    await tap('Projects');
    await tap('Work');
    await typeText('Project name', 'Office');
    await chooseOption('Pink');
    await tap('Save');
    expect([...(await readDatabase(services)).projects.values()]).toMatchObject([
      { name: 'Office', color: PROJECT_COLORS.pink },
    ]);
  });

  test('deleting a project moves its tasks to No project', async () => {
    await openSettings();
    for (const name of ['Projects', 'Work', 'Delete', 'Delete', 'Back', 'Back']) await tap(name);
    await openTab('Tasks');
    expect(listVisible('No project', 'Work', 'Report')).toEqual(['No project', 'Report']);
  });
});

describe('Days off', () => {
  test('a day off moves the start date earlier', async () => {
    await openSettings();
    await tap('Days off');
    await tap('Add days off');
    await pickValue('First day', '2027-01-19');
    for (const name of ['Save', 'Back', 'Back']) await tap(name);
    expect(getControl('Report')).toHaveTextContent(/Start Jan 15/);
  });

  test('the holiday switch names the holidays and the last year covered', async () => {
    await openSettings();
    await tap('Days off');
    await tap('With substitute holidays, through 2027', 'switch');
    expect(screen.getByText('Seollal (substitute)')).toBeOnTheScreen();
  });
});
