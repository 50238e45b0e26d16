import { editOccurrence, launchCopyOf, launchWithSeries, listValues } from '@/test/recurrences';
import type { TestPhone } from '@/test/TestPhone';

import { editCheckpoint, reviewCheckpoint } from './checkpoints';
import { stopRecurrence } from './recurrences';
import { changeTaskStatus, deleteTasks } from './tasks';

test('a later edit of a checkpoint on another phone keeps its review', async () => {
  const first = await launchWithSeries({ dueDate: '2027-01-15' });
  const checkpointId = await first.addCheckpoint('s', { date: '2027-01-11' });
  const second = await launchCopyOf(first);
  await first.execute(reviewCheckpoint(checkpointId, 40));
  await second.execute(
    editCheckpoint(checkpointId, { date: '2027-01-11', label: 'Outline', targetPercent: 50 }, 'single'),
  );
  await first.importBytes(second.exportBytes(), 'merge');
  expect(first.data.checkpoints.get(checkpointId)).toMatchObject({ label: 'Outline', actualPercent: 40 });
});

describe('a series in backups', () => {
  test('a series continues after Replace', async () => {
    const phone = await launchCopyOf(await launchWithSeries());
    await phone.resumeAt('2027-02-11');
    expect(listValues(phone).at(-1)).toBe('2027-04-30');
  });

  test('merging two phones doubles no occurrence', async () => {
    const first = await launchWithSeries();
    const second = await launchCopyOf(first);
    await Promise.all([first.resumeAt('2027-02-11'), second.resumeAt('2027-02-12')]);
    await first.importBytes(second.exportBytes(), 'merge');
    expect(listValues(first, 'id')).toEqual(['s', 's:1', 's:2', 's:3']);
  });

  test('an occurrence generated later on another phone does not replace an edit', async () => {
    const first = await launchWithSeries();
    const second = await launchCopyOf(first);
    await first.resumeAt('2027-02-11');
    await first.execute(changeTaskStatus('s:3', 'complete'));
    await second.resumeAt('2027-02-20');
    await first.importBytes(second.exportBytes(), 'merge');
    expect(first.getTask('s:3').status).toBe('done');
  });

  test('a series edit on another phone does not reopen a finished occurrence', async () => {
    const first = await launchWithSeries();
    const second = await launchCopyOf(first);
    await first.execute(changeTaskStatus('s:1', 'complete'));
    await editOccurrence(second, 's', { title: 'Invoice' });
    await first.importBytes(second.exportBytes(), 'merge');
    expect(first.getTask('s:1')).toMatchObject({ title: 'Invoice', status: 'done' });
  });

  test('a newer edit from before the task repeated keeps it in its series', async () => {
    const first = await launchWithSeries({});
    const second = await launchCopyOf(first);
    await editOccurrence(first, 's', {});
    await editOccurrence(second, 's', { title: 'Invoice', frequency: null });
    await first.importBytes(second.exportBytes(), 'merge');
    expect(first.getTask('s')).toMatchObject({ title: 'Invoice', recurrenceId: 's' });
  });

  test.each<[string, (phone: TestPhone) => Promise<unknown>, string[]]>([
    ['a skip', (phone) => phone.execute(deleteTasks([phone.getTask('s:1')])), ['2027-01-31', '2027-03-31']],
    ['a stop', (phone) => phone.execute(stopRecurrence(phone.getTask('s'))), ['2027-01-31']],
    ['a frequency change', (phone) => editOccurrence(phone, 's', { frequency: 'yearly' }), ['2027-01-31']],
  ])('%s wins when the backups are merged in either direction', async (_name, change, expected) => {
    const unchanged = await launchWithSeries();
    const changed = await launchCopyOf(unchanged);
    await change(changed);
    const olderBytes = unchanged.exportBytes();
    await unchanged.importBytes(changed.exportBytes(), 'merge');
    await changed.importBytes(olderBytes, 'merge');
    expect([listValues(unchanged), listValues(changed)]).toEqual([expected, expected]);
  });
});
