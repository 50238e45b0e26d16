import { addSampleData } from '@/dev/sample/sampleData';
import { buildTaskValues, buildWaitingValues } from '@/test/records';
import {
  createTestServices,
  failStatements,
  getComparableData,
  readDatabase,
  TestPhone,
} from '@/test/TestPhone';

import { openStore } from './appStore';
import { addCheckpoints, deleteCheckpoint, editCheckpoint, reviewCheckpoint } from './commands/checkpoints';
import { deleteProject, saveProject } from './commands/projects';
import { stopRecurrence } from './commands/recurrences';
import { deleteNonWorkingRange, saveNonWorkingRange, updateSettings } from './commands/settings';
import { addTask, changeTaskStatus, deleteTasks, editTask, setTaskProgress } from './commands/tasks';
import {
  deleteWaitingItem,
  markReceived,
  recordFollowUp,
  reopenWaitingItem,
  saveWaitingItem,
} from './commands/waitingItems';
import type { Command } from './draft';
import { exportJson } from './exportData';

const CHECKPOINT = { date: '2027-01-12', label: 'Outline', targetPercent: 10 };
const getCheckpointId = (phone: TestPhone) => [...phone.data.checkpoints.keys()][0];

type CommandCase = [name: string, create: (phone: TestPhone) => Command];

const UNDOABLE_COMMANDS: CommandCase[] = [
  ['start', () => changeTaskStatus('report', 'start')],
  ['complete', () => changeTaskStatus('invoice', 'complete')],
  ['reopen', () => changeTaskStatus('tax', 'reopen')],
  ['archive', () => changeTaskStatus('guide', 'archive')],
  ['unarchive', () => changeTaskStatus('portfolio', 'unarchive')],
  ['deleteTasks', (phone) => deleteTasks([phone.getTask('guide'), phone.getTask('invoice')])],
  ['stopRecurrence', (phone) => stopRecurrence(phone.getTask('invoice'))],
  ['deleteCheckpoint', (phone) => deleteCheckpoint(getCheckpointId(phone), 'single')],
  ['reviewCheckpoint', (phone) => reviewCheckpoint(getCheckpointId(phone), 90)],
  ['markReceived', () => markReceived('photos')],
  ['recordFollowUp', () => recordFollowUp('contract', '2027-01-20')],
  ['reopenWaitingItem', () => reopenWaitingItem('quote')],
  ['deleteWaitingItem', () => deleteWaitingItem('photos')],
  ['deleteProject', () => deleteProject('client')],
  ['deleteNonWorkingRange', () => deleteNonWorkingRange('trip')],
];

const ALL_COMMANDS: CommandCase[] = [
  ...UNDOABLE_COMMANDS,
  ['addTask', () => addTask('new', buildTaskValues({ newProjectName: 'New', frequency: 'weekly' }))],
  ['editTask', () => editTask('guide', buildTaskValues({ dueDate: '2027-03-01' }), 'single')],
  ['setTaskProgress', () => setTaskProgress('report', 40)],
  ['addCheckpoints', () => addCheckpoints('report', [CHECKPOINT], 'single')],
  ['editCheckpoint', (phone) => editCheckpoint(getCheckpointId(phone), CHECKPOINT, 'single')],
  ['saveWaitingItem', () => saveWaitingItem('new', buildWaitingValues())],
  ['saveProject', () => saveProject('client', { name: 'Agency', color: '#000000' })],
  [
    'saveNonWorkingRange',
    () => saveNonWorkingRange('new', { startDate: '2027-01-13', endDate: '2027-01-14', label: '' }),
  ],
  ['updateSettings', () => updateSettings({ focusHoursPerDay: 8 })],
];

async function launchWithSampleData() {
  const phone = await TestPhone.launch();
  await phone.execute(addSampleData('en'));
  return phone;
}

test.each(ALL_COMMANDS)('%s stores exactly what it publishes', async (_name, createCommand) => {
  const phone = await launchWithSampleData();
  await phone.execute(createCommand(phone));
  expect(await readDatabase(phone.services)).toEqual(phone.data);
});

test.each(ALL_COMMANDS)('%s changes nothing when its last write fails', async (_name, createCommand) => {
  const rehearsal = await launchWithSampleData();
  const statements: string[] = [];
  rehearsal.services.database.beforeStatement = (source) => statements.push(source);
  await rehearsal.session.store.execute(createCommand(rehearsal));

  const phone = await launchWithSampleData();
  const before = phone.data;
  let remainingCount = statements.indexOf('COMMIT');
  phone.services.database.beforeStatement = () => {
    if (--remainingCount === 0) throw new Error('SQLITE_FULL');
  };
  await expect(phone.execute(createCommand(phone))).rejects.toThrow('SQLITE_FULL');
  expect([phone.data, await readDatabase(phone.services)]).toEqual([before, before]);
});

test.each(UNDOABLE_COMMANDS)('Undo of %s restores exactly what changed', async (_name, createCommand) => {
  const phone = await launchWithSampleData();
  const before = getComparableData(phone.data);
  await phone.execute((await phone.execute(createCommand(phone))).undo);
  expect(getComparableData(await readDatabase(phone.services))).toEqual(before);
});

test('a failed command does not affect one queued behind it', async () => {
  const phone = await TestPhone.launch();
  failStatements(phone.services, /INSERT INTO waitingItems/);
  await Promise.allSettled([phone.addWaitingItem('item'), phone.addTask('task')]);
  expect([...(await readDatabase(phone.services)).tasks.keys()]).toEqual(['task']);
});

test('an export right after launch includes the closed tasks', async () => {
  const { services } = await launchWithSampleData();
  await exportJson(await openStore(services));
  expect(new TextDecoder().decode(services.sharing.files[0].bytes)).toContain('Tax documents');
});

test('no command runs while the closed tasks cannot be read', async () => {
  const { services } = await launchWithSampleData();
  const store = await openStore(services);
  failStatements(services, /WHERE NOT status/);
  await expect(store.execute(addTask('new', buildTaskValues()))).rejects.toThrow('SQLITE_FULL');
});

test('text that looks like SQL is stored as text', async () => {
  const phone = await TestPhone.launch();
  await phone.addTask('task', { title: `'); DROP TABLE tasks; --` });
  await phone.relaunch();
  expect(phone.getTask('task').title).toBe(`'); DROP TABLE tasks; --`);
});

test('field report 1: dates saved in New York are the same in Seoul', async () => {
  const phone = await TestPhone.launch(createTestServices('America/New_York'));
  await phone.addTask('task');
  phone.services.clock.timeZone = 'Asia/Seoul';
  await phone.relaunch();
  expect(phone.getTask('task')).toMatchObject({ dueDate: '2027-01-22', startBy: '2027-01-18' });
});
