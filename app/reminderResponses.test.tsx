import { screen } from '@testing-library/react-native';

import type { MemoryServices } from '@/dev/fakes/createMemoryServices';
import { addSampleData } from '@/dev/sample/sampleData';
import {
  changeSystem,
  createScreenServices,
  fillNewTask,
  getField,
  launchApp,
  launchAppWith,
  seedData,
  tap,
  typeText,
} from '@/test/screens';
import { readDatabase } from '@/test/TestPhone';

const SAMPLE_DATA = addSampleData('en');

function tapReminder(services: MemoryServices, reminderId: string, action: 'open' | 'start' = 'open') {
  return changeSystem(() => services.reminders.respond({ reminderId, action }));
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

test('a start reminder opens its task from a cold start', async () => {
  const services = createScreenServices();
  await seedData(services, SAMPLE_DATA);
  services.reminders.respond({ reminderId: 'start:report', action: 'open' });
  await launchApp(services);
  expect(queryHeading('Statistics report')).toBeOnTheScreen();
});

test('the Start action starts the task', async () => {
  const services = await launchAppWith(SAMPLE_DATA);
  await tapReminder(services, 'start:invoice:1', 'start');
  expect((await readDatabase(services)).tasks.get('invoice:1')?.status).toBe('in_progress');
});

test('a checkpoint reminder opens the checkpoint’s task', async () => {
  const services = await launchAppWith(SAMPLE_DATA);
  const [checkpointId] = (await readDatabase(services)).checkpoints.keys();
  await tapReminder(services, `checkpoint:${checkpointId}`);
  expect(queryHeading('Thesis chapter 2')).toBeOnTheScreen();
});

test('a follow-up reminder opens its waiting item', async () => {
  await tapReminder(await launchAppWith(SAMPLE_DATA), 'followUp:contract');
  expect(getField('Subject')).toHaveDisplayValue('Signed contract');
});

test('a summary opens Home', async () => {
  const services = await launchAppWith(SAMPLE_DATA);
  await tap('Settings');
  await tapReminder(services, 'summary:2027-01-11');
  expect(queryHeading('Start today')).toBeOnTheScreen();
});

test('a summary asks before closing a sheet that holds input', async () => {
  const services = await launchAppWith(SAMPLE_DATA);
  for (const name of ['Settings', 'Projects', 'New project']) await tap(name);
  await typeText('Project name', 'Unsaved');
  await tapReminder(services, 'summary:2027-01-11');
  await tap('Keep editing');
  expect(getField('Project name')).toHaveDisplayValue('Unsaved');
});

test('an open editor keeps its input, and the task opens after it closes', async () => {
  const services = await launchAppWith(SAMPLE_DATA);
  await fillNewTask('Essay');
  await tapReminder(services, 'start:report');
  expect(getField('Title')).toHaveDisplayValue('Essay');
  await tap('Save task');
  expect(queryHeading('Statistics report')).toBeOnTheScreen();
});

test.each([
  ['start:deleted', 'This task no longer exists'],
  ['checkpoint:deleted', 'This task no longer exists'],
  ['followUp:deleted', 'This waiting item no longer exists'],
])('%s says that its record is gone', async (reminderId, expected) => {
  await tapReminder(await launchApp(), reminderId);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
