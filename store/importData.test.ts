import { createMemoryFile } from '@/dev/fakes/fakeFiles';
import { addSampleData } from '@/dev/sample/sampleData';
import { buildTaskValues } from '@/test/records';
import { getComparableData, readDatabase, TestPhone } from '@/test/TestPhone';

import { reviewCheckpoint } from './commands/checkpoints';
import { saveProject } from './commands/projects';
import { updateSettings } from './commands/settings';
import { changeTaskStatus, deleteTasks, editTask } from './commands/tasks';
import { markReceived } from './commands/waitingItems';
import { previewImport, readBackup } from './importData';

let phone: TestPhone;
let otherPhone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launch();
  otherPhone = await TestPhone.launch();
});

const renameProject = (id: string, name: string) => saveProject(id, { name, color: '#000000' });

test('field report 6: Replace cancels the old reminders and schedules the imported ones', async () => {
  await phone.addTask('old');
  await otherPhone.addTask('imported', { dueDate: '2027-01-29' });
  await phone.importBytes(otherPhone.exportBytes(), 'replace');
  expect(phone.listReminders('start')).toEqual(['start:imported 2027-01-25 09:00']);
});

test('field report 8: a file cut off halfway is refused and changes nothing', async () => {
  await phone.execute(addSampleData('en'));
  const before = phone.data;
  const bytes = phone.exportBytes();
  await expect(phone.importBytes(bytes.slice(0, bytes.length / 2), 'replace')).rejects.toMatchObject({
    problem: { type: 'notJson' },
  });
  expect(await readDatabase(phone.services)).toEqual(before);
});

test('field report 9: deleted tasks return with their checkpoints and links', async () => {
  await phone.execute(addSampleData('ko'));
  const before = getComparableData(phone.data);
  const bytes = phone.exportBytes();
  await phone.execute(deleteTasks([...phone.data.tasks.values()]));
  await phone.importBytes(bytes, 'replace');
  expect(getComparableData(await readDatabase(phone.services))).toEqual(before);
});

test('field report 10: merging an older backup twice keeps newer edits and doubles nothing', async () => {
  await phone.execute(addSampleData('en'));
  const bytes = phone.exportBytes();
  await phone.execute(markReceived('photos'));
  await phone.execute(reviewCheckpoint([...phone.data.checkpoints.keys()][1], 30));
  const expected = getComparableData(phone.data);
  await phone.importBytes(bytes, 'merge');
  await phone.importBytes(bytes, 'merge');
  expect(getComparableData(phone.data)).toEqual(expected);
});

test('field report 10: "work" is merged into "Work"', async () => {
  await phone.addTask('local', { newProjectName: 'Work' });
  await otherPhone.addTask('imported', { newProjectName: 'work' });
  await phone.importBytes(otherPhone.exportBytes(), 'merge');
  const projects = [...phone.data.projects.values()];
  expect(projects).toMatchObject([{ name: 'Work', id: phone.getTask('imported').projectId }]);
});

test('two projects can exchange names in one import', async () => {
  await phone.execute((draft) =>
    [renameProject('a', 'One'), renameProject('b', 'Two')].forEach((command) => command(draft)),
  );
  await otherPhone.execute((draft) =>
    [renameProject('a', 'Two'), renameProject('b', 'One')].forEach((command) => command(draft)),
  );
  await phone.importBytes(otherPhone.exportBytes(), 'replace');
  expect((await readDatabase(phone.services)).projects.get('a')?.name).toBe('Two');
});

test('a tie keeps the local record', async () => {
  await phone.addTask('task', { title: 'Local' });
  await otherPhone.addTask('task', { title: 'Imported' });
  await phone.importBytes(otherPhone.exportBytes(), 'merge');
  expect(phone.getTask('task').title).toBe('Local');
});

test.each([
  ['replace', 10, '2027-01-20'],
  ['merge', 4, '2027-01-18'],
] as const)('after %s the focus hours are %i and the start date is %s', async (mode, focusHours, startBy) => {
  await otherPhone.execute(updateSettings({ focusHoursPerDay: 10 }));
  await otherPhone.addTask('task');
  await phone.importBytes(otherPhone.exportBytes(), mode);
  expect([phone.data.settings.focusHoursPerDay, phone.getTask('task').startBy]).toEqual([
    focusHours,
    startBy,
  ]);
});

test('the preview counts what Merge adds and updates and what Replace removes', async () => {
  await phone.addTask('shared');
  await otherPhone.importBytes(phone.exportBytes(), 'replace');
  await otherPhone.execute(editTask('shared', buildTaskValues({ title: 'Edited' }), 'single'));
  await otherPhone.addTask('imported');
  await phone.addTask('local');
  const backup = await readBackup(createMemoryFile(otherPhone.exportBytes()));
  expect((await previewImport(phone.session.store, backup)).tasks).toEqual({
    fileCount: 2,
    mergeAddedCount: 1,
    mergeUpdatedCount: 1,
    replaceRemovedCount: 1,
    replaceRevertedCount: 0,
  });
});

test('the preview counts newer edits that Replace undoes, and not occurrences that it generates again', async () => {
  await phone.addTask('series', { frequency: 'weekly' });
  const backup = await readBackup(createMemoryFile(phone.exportBytes()));
  await phone.resumeAt('2027-02-11');
  await phone.execute(changeTaskStatus('series', 'complete'));
  expect((await previewImport(phone.session.store, backup)).tasks).toMatchObject({
    replaceRemovedCount: 0,
    replaceRevertedCount: 1,
  });
});

test('an oversized file is refused without being read', async () => {
  const file = { byteCount: 2 ** 30, readBytes: () => Promise.reject(new Error('readBytes was called')) };
  await expect(readBackup(file)).rejects.toMatchObject({ problem: { type: 'tooLarge' } });
});

test('nothing is imported when the snapshot cannot be written', async () => {
  await phone.addTask('local');
  jest.spyOn(phone.services.snapshotFiles, 'write').mockRejectedValue(new Error('disk full'));
  await expect(phone.importBytes(otherPhone.exportBytes(), 'replace')).rejects.toThrow('disk full');
  expect([...phone.data.tasks.keys()]).toEqual(['local']);
});

test.each(['merge', 'replace'] as const)(
  'a failure at any statement of %s leaves the database unchanged',
  async (mode) => {
    await phone.addTask('local', { newProjectName: 'Local' });
    await phone.addWaitingItem('local', { linkedTaskId: 'local' });
    await otherPhone.execute(addSampleData('en'));
    const before = phone.data;

    let failedStatement = '';
    for (let statementNumber = 1; failedStatement !== 'COMMIT'; statementNumber++) {
      let statementCount = 0;
      phone.services.database.beforeStatement = (source) => {
        if (++statementCount !== statementNumber) return;
        failedStatement = source;
        throw new Error('SQLITE_IOERR');
      };
      await expect(phone.importBytes(otherPhone.exportBytes(), mode)).rejects.toThrow('SQLITE_IOERR');
      expect([phone.data, await readDatabase(phone.services)]).toEqual([before, before]);
    }
  },
);
