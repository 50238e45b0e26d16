import { addDays } from '@/domain/calendarDate';
import { TODAY } from '@/test/records';
import { failStatements, TestPhone } from '@/test/TestPhone';

import { readBackup } from './importData';
import { listSnapshots, type SnapshotKind } from './snapshots';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launch();
});

/** Returns the number of tasks in each snapshot of the kind, newest first. */
async function listTaskCounts(kind: SnapshotKind) {
  const snapshots = (await listSnapshots(phone.services)).filter((snapshot) => snapshot.kind === kind);
  const backups = await Promise.all(
    snapshots.map(({ name }) => readBackup(phone.services.snapshotFiles.open(name))),
  );
  return backups.map(({ tasks }) => tasks.size);
}

test('the last 7 daily snapshots are kept', async () => {
  for (let day = 1; day <= 9; day++) {
    await phone.addTask(`task${day}`);
    await phone.resumeAt(addDays(TODAY, day));
  }
  expect(await listTaskCounts('daily')).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('a day has at most one daily snapshot', async () => {
  for (const id of ['first', 'second']) {
    await phone.addTask(id);
    await phone.relaunch();
  }
  expect(await listTaskCounts('daily')).toEqual([1]);
});

test('a day without changes has no snapshot, although reminders were rescheduled', async () => {
  await phone.addTask('task');
  await phone.resumeAt('2027-01-12');
  await phone.resumeAt('2027-01-19');
  await phone.resumeAt('2027-01-20');
  expect(await listTaskCounts('daily')).toEqual([1]);
});

test('leaving the app writes the daily snapshot', async () => {
  await phone.addTask('task');
  phone.services.device.setForeground(false);
  await phone.session.close();
  expect(await listTaskCounts('daily')).toEqual([1]);
});

test('the data before each of the last 3 imports is kept', async () => {
  for (let count = 1; count <= 4; count++) {
    await phone.addTask(`task${count}`);
    await phone.importBytes(phone.exportBytes(), 'merge');
  }
  expect(await listTaskCounts('import')).toEqual([4, 3, 2]);
});

test('a failed import leaves no snapshot', async () => {
  failStatements(phone.services, /COMMIT/);
  await expect(phone.importBytes(phone.exportBytes(), 'replace')).rejects.toThrow();
  expect(await listTaskCounts('import')).toEqual([]);
});
