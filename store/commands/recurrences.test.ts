import { editOccurrence, launchWithSeries, listValues, MONTHLY } from '@/test/recurrences';

import { selectPlan } from '../selectors';
import { addCheckpoints } from './checkpoints';
import { stopRecurrence } from './recurrences';
import { changeTaskStatus, deleteTasks } from './tasks';

describe('storing occurrences', () => {
  test('stores those that start within 12 weeks, with ids from the series and index', async () => {
    expect(listValues(await launchWithSeries(), 'id')).toEqual(['s', 's:1', 's:2']);
  });

  test('stores the next one although it is further away', async () => {
    const phone = await launchWithSeries({ frequency: 'yearly', dueDate: '2027-01-12' });
    expect(listValues(phone)).toEqual(['2027-01-12', '2028-01-12']);
  });

  test('finishing the only upcoming one stores the one after', async () => {
    const phone = await launchWithSeries({ frequency: 'yearly', dueDate: '2027-06-01' });
    await phone.execute(changeTaskStatus('s', 'complete'));
    expect(listValues(phone)).toEqual(['2027-06-01', '2028-06-01']);
  });

  test('stops at the end date', async () => {
    expect(listValues(await launchWithSeries({ ...MONTHLY, endDate: '2027-02-28' }))).toEqual([
      '2027-01-31',
      '2027-02-28',
    ]);
  });

  test('tops up on foreground, missed ones included', async () => {
    const phone = await launchWithSeries();
    await phone.resumeAt('2027-05-15');
    expect(listValues(phone).slice(3)).toEqual(['2027-04-30', '2027-05-31', '2027-06-30', '2027-07-31']);
  });

  test('an occurrence takes the fields of the task and has its own start date', async () => {
    const fields = { title: '청구서', notes: 'PO 7', dueTime: '15:00', effortHours: 3, bufferDays: 2 };
    const phone = await launchWithSeries({ ...MONTHLY, ...fields, newProjectName: 'Client' });
    expect(phone.getTask('s:1')).toMatchObject({
      ...fields,
      projectId: phone.getTask('s').projectId,
      startBy: '2027-02-24',
    });
  });

  test('an occurrence takes the checkpoints in the same relative positions', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await phone.execute(
      addCheckpoints('s', [{ date: '2027-01-20', label: 'Draft', targetPercent: 50 }], 'following'),
    );
    await phone.resumeAt('2027-02-11');
    const dates = ['s:1/0', 's:15/0'].map((id) => phone.data.checkpoints.get(id)?.date);
    expect(dates).toEqual(['2027-01-27', '2027-05-05']);
  });

  test('the workload plan sees hidden occurrences', async () => {
    expect(selectPlan((await launchWithSeries()).state).entries).toHaveLength(3);
  });

  test('finishing late does not shift the series', async () => {
    const phone = await launchWithSeries();
    await phone.resumeAt('2027-02-10');
    await phone.execute(changeTaskStatus('s', 'complete'));
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });
});

describe('editing', () => {
  test.each([
    ['single', ['Report', 'Invoice', 'Report', 'Report']],
    ['following', ['Report', 'Invoice', 'Invoice', 'Invoice']],
  ] as const)('the second occurrence with scope %s gives the titles %j', async (scope, expected) => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { title: 'Invoice' }, scope);
    await phone.resumeAt('2027-02-11');
    expect(listValues(phone, 'title')).toEqual(expected);
  });

  test('a title from 28 February keeps the series on the 31st', async () => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { title: 'Invoice' });
    await phone.resumeAt('2027-03-11');
    expect(listValues(phone).slice(2)).toEqual(['2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('a due date moves the later occurrences', async () => {
    const phone = await launchWithSeries();
    await editOccurrence(phone, 's:1', { dueDate: '2027-02-25' });
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-25', '2027-03-25']);
  });

  test('a frequency replaces the later occurrences', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await editOccurrence(phone, 's:1', { frequency: 'monthly' });
    expect(listValues(phone)).toEqual(['2027-01-22', '2027-01-29', '2027-02-28', '2027-03-29']);
  });

  test('a due date after a frequency change leaves no gap', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    await editOccurrence(phone, 's', { frequency: 'monthly' });
    await editOccurrence(phone, 's', { dueDate: '2027-01-25' });
    expect(listValues(phone)).toEqual(['2027-01-25', '2027-02-25', '2027-03-25']);
  });

  test('a later occurrence keeps its own checkpoint, in the same relative position', async () => {
    const phone = await launchWithSeries({ frequency: 'weekly' });
    const checkpointId = await phone.addCheckpoint('s:1', { date: '2027-01-27' });
    await editOccurrence(phone, 's', { frequency: 'weekly', dueDate: '2027-01-25' });
    expect(phone.data.checkpoints.get(checkpointId)?.date).toBe('2027-01-28');
  });

  test('an occurrence postponed past the end date stays where it is', async () => {
    const phone = await launchWithSeries({ ...MONTHLY, endDate: '2027-02-28' });
    await editOccurrence(phone, 's:1', { dueDate: '2027-03-05' }, 'single');
    await editOccurrence(phone, 's', { title: 'Invoice', endDate: '2027-02-28' });
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-03-05']);
  });

  test('a new frequency adds nothing for periods that are already done', async () => {
    const phone = await launchWithSeries();
    await phone.execute(changeTaskStatus('s:1', 'complete'));
    await editOccurrence(phone, 's', { frequency: 'biweekly' });
    expect(listValues(phone).slice(0, 3)).toEqual(['2027-01-31', '2027-02-28', '2027-03-14']);
  });

  test('a skipped occurrence is not generated again', async () => {
    const phone = await launchWithSeries();
    await phone.execute(deleteTasks([phone.getTask('s:1')]));
    await phone.relaunch();
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-03-31']);
  });

  test('stopping keeps this occurrence and ends the series', async () => {
    const phone = await launchWithSeries();
    await phone.execute(stopRecurrence(phone.getTask('s:1')));
    await phone.resumeAt('2027-12-01');
    expect(listValues(phone)).toEqual(['2027-01-31', '2027-02-28']);
  });
});
