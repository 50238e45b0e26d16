import { screen } from '@testing-library/react-native';

import type { MemoryServices } from '@/dev/fakes/createMemoryServices';
import { createMemoryFile } from '@/dev/fakes/fakeFiles';
import { MemoryDatabase } from '@/dev/fakes/MemoryDatabase';
import { addTask } from '@/store/commands/tasks';
import { buildTaskValues } from '@/test/records';
import {
  addNewTask,
  createScreenServices,
  getControl,
  launchApp,
  launchAppWith,
  listVisible,
  quitApp,
  restartApp,
  tap,
} from '@/test/screens';
import { failStatements, readDatabase } from '@/test/TestPhone';

const launchWithTask = () => launchAppWith(addTask('task', buildTaskValues()));

/** Exports, adds a second task, and opens the preview of the exported file. */
async function previewOlderExport() {
  const services = await launchWithTask();
  for (const name of ['Settings', 'Export JSON', 'Back']) await tap(name);
  await addNewTask('Newer');
  services.files.pickedFile = createMemoryFile(services.sharing.files[0].bytes);
  for (const name of ['Settings', 'Import JSON']) await tap(name);
  return services;
}

async function listTitles(services: MemoryServices) {
  return [...(await readDatabase(services)).tasks.values()].map(({ title }) => title);
}

test('Settings shows when the user last exported', async () => {
  await launchWithTask();
  for (const name of ['Settings', 'Export JSON']) await tap(name);
  expect(screen.getByText('Last exported Mon, Jan 11 8:00 AM')).toBeOnTheScreen();
});

test('a failed export says so and is not recorded', async () => {
  jest.spyOn((await launchWithTask()).sharing, 'shareFile').mockRejectedValue(new Error('disk full'));
  for (const name of ['Settings', 'Export JSON']) await tap(name);
  expect(listVisible('Never exported', 'That did not work.*')).toHaveLength(2);
});

test('each CSV file has its own row', async () => {
  const services = await launchWithTask();
  for (const name of ['Settings', 'Export CSV', 'Tasks', 'Checkpoints', 'Waiting items']) await tap(name);
  expect(services.sharing.files.map(({ name }) => name)).toEqual([
    'startline-tasks-2027-01-11.csv',
    'startline-checkpoints-2027-01-11.csv',
    'startline-waiting-items-2027-01-11.csv',
  ]);
});

test('cancelling the picker shows nothing', async () => {
  await launchWithTask();
  for (const name of ['Settings', 'Import JSON']) await tap(name);
  expect(listVisible('Import backup', 'That did not work.*')).toEqual([]);
});

test('the preview shows the file’s date and what each choice would do', async () => {
  await previewOlderExport();
  expect(
    listVisible('Saved Mon.*', '(Adds|Updates|Removes): .*').map((text) => text.replace(/\s/g, ' ')),
  ).toEqual(['Saved Mon, Jan 11 8:00 AM', 'Adds: Nothing', 'Updates: Nothing', 'Removes: 1 task']);
});

test.each([
  [['Merge'], ['Report', 'Newer']],
  [
    ['Replace', 'Cancel'],
    ['Report', 'Newer'],
  ],
  [['Replace', 'Replace everything'], ['Report']],
])('after %j the tasks are %j', async (buttonNames, expected) => {
  const services = await previewOlderExport();
  for (const name of buttonNames) await tap(name);
  expect(await listTitles(services)).toEqual(expected);
});

test('a failed import says that nothing was changed', async () => {
  failStatements(await previewOlderExport(), /COMMIT/);
  for (const name of ['Replace', 'Replace everything']) await tap(name);
  expect(screen.getByText('Import failed. Nothing was changed.')).toBeOnTheScreen();
});

test('the restore point from before an import reverses it', async () => {
  const services = await previewOlderExport();
  for (const name of [
    'Replace',
    'Replace everything',
    'Restore points',
    'Before an import',
    'Replace',
    'Replace everything',
  ])
    await tap(name);
  expect(await listTitles(services)).toEqual(['Report', 'Newer']);
});

describe('when the database cannot be opened', () => {
  const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

  async function launchWithCorruptDatabase() {
    const services = await launchWithTask();
    await quitApp();
    return launchApp({ ...services, database: new MemoryDatabase(CORRUPT_BYTES) });
  }

  test('a screen explains, and the file stays in place', async () => {
    const services = await launchWithCorruptDatabase();
    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(services.database.archived.size).toBe(0);
  });

  test('a restore point brings the tasks back and renames the old file', async () => {
    const services = await launchWithCorruptDatabase();
    for (const name of ['Daily', 'Continue']) await tap(name);
    expect(getControl('Report')).toBeOnTheScreen();
    expect(services.database.archived.size).toBe(1);
  });

  test('a failed restore leaves the old file in use, not an empty one', async () => {
    const services = await launchWithCorruptDatabase();
    failStatements(services, /INSERT INTO tasks/);
    for (const name of ['Daily', 'Continue']) await tap(name);
    await restartApp(services);
    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  });

  test('an invalid backup file leaves the old file in place', async () => {
    const services = await launchWithCorruptDatabase();
    services.files.pickedFile = createMemoryFile(Buffer.from('{'));
    await tap('Restore from a backup file');
    expect([listVisible('File is not a valid backup').length, services.database.archived.size]).toEqual([
      1, 0,
    ]);
  });

  test.each([/PRAGMA/, /WHERE NOT status/])('after a failure of %s, Try again opens it', async (pattern) => {
    const services = createScreenServices();
    failStatements(services, pattern);
    await launchApp(services);
    services.database.beforeStatement = () => undefined;
    await tap('Try again');
    expect(screen.getByText('Nothing to start today')).toBeOnTheScreen();
  });
});

test('a rendering error shows a recovery screen that leads back to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const AdSlot = jest.fn((): null => {
    throw new Error('render failure');
  });
  await launchApp({ ...createScreenServices(), AdSlot });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  AdSlot.mockReturnValue(null);
  await tap('Try again');
  expect(screen.getByText('Nothing to start today')).toBeOnTheScreen();
  consoleError.mockRestore();
});
