import { addDays } from '@/domain/calendarDate';
import { buildTaskValues } from '@/test/records';
import { TestPhone } from '@/test/TestPhone';

import { updateSettings } from './commands/settings';
import { addTask, changeTaskStatus, deleteTasks, editTask } from './commands/tasks';
import { markReceived } from './commands/waitingItems';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launch();
});

function addManyTasks(taskCount: number) {
  return phone.execute((draft) => {
    for (let index = 0; index < taskCount; index++) {
      addTask(`task${index}`, buildTaskValues({ dueDate: addDays('2027-01-22', 7 * index) }))(draft);
    }
  });
}

const listSummaryDays = () => phone.listReminders('summary').map((reminder) => reminder.slice(13, 18));

describe('record reminders', () => {
  beforeEach(() => phone.execute(updateSettings({ dailySummary: false })));

  test('start, checkpoint and follow-up reminders fire at the reminder time', async () => {
    await phone.addTask('task');
    const checkpointId = await phone.addCheckpoint('task');
    await phone.addWaitingItem('item');
    expect(phone.listReminders()).toEqual([
      'start:task 2027-01-18 09:00',
      `checkpoint:${checkpointId} 2027-01-20 09:00`,
      'followUp:item 2027-01-21 09:00',
    ]);
  });

  test.each(['start', 'complete', 'archive'] as const)('%s cancels the start reminder', async (action) => {
    await phone.addTask('task');
    await phone.execute(changeTaskStatus('task', action));
    expect(phone.listReminders()).toEqual([]);
  });

  test('deleting a task cancels its reminders', async () => {
    await phone.addTask('task');
    await phone.addCheckpoint('task');
    await phone.execute(deleteTasks([phone.getTask('task')]));
    expect(phone.listReminders()).toEqual([]);
  });

  test('Received cancels the follow-up reminder', async () => {
    await phone.addWaitingItem('item');
    await phone.execute(markReceived('item'));
    expect(phone.listReminders()).toEqual([]);
  });

  test('notificationId is on the record only while its reminder is scheduled', async () => {
    await phone.addTask('task');
    const whileScheduled = phone.getTask('task').notificationId;
    await phone.execute(changeTaskStatus('task', 'start'));
    expect([whileScheduled, phone.getTask('task').notificationId]).toEqual(['start:task', null]);
  });

  test('a language change rewrites the text', async () => {
    await phone.addTask('task');
    await phone.execute(updateSettings({ language: 'ko' }));
    expect(phone.services.reminders.listPending()).toMatchObject([
      {
        title: '오늘 시작해야 제때 끝낼 수 있어요',
        body: 'Report · 1월 22일 (금) 마감',
        hasStartAction: true,
      },
    ]);
  });

  test('only the last of the nearest 60 asks the user to open the app', async () => {
    await addManyTasks(61);
    const pending = phone.services.reminders.listPending();
    expect(pending.filter(({ body }) => body.includes('Open Startline')).map(({ id }) => id)).toEqual([
      'start:task59',
    ]);
  });

  test('exactly 60 reminders do not ask the user to open the app', async () => {
    await addManyTasks(60);
    expect(phone.services.reminders.listPending().at(-1)?.body).toBe('Report · due Fri, Mar 10, 2028');
  });

  test('a reminder that the system has not delivered yet is kept after its time', async () => {
    await phone.addTask('task');
    phone.services.clock.setTime(Date.parse('2027-01-18T09:20:00+09:00'));
    await phone.relaunch();
    expect(phone.listReminders()).toEqual(['start:task 2027-01-18 09:00']);
  });

  test('moving the reminder time into the past cancels today’s reminder', async () => {
    await phone.addTask('task');
    await phone.resumeAt('2027-01-18', '08:00');
    await phone.execute(updateSettings({ reminderTime: '07:00' }));
    expect(phone.listReminders()).toEqual([]);
  });

  test('field report 4: a launch schedules the nearest 60 again after the system lost them', async () => {
    await addManyTasks(70);
    const before = phone.listReminders();
    await phone.session.close();
    phone.services.reminders.pending.clear();
    await phone.relaunch();
    expect([before.length, phone.listReminders()]).toEqual([60, before]);
  });

  test('field report 5: after travel a reminder fires once, at 09:00 in the new zone', async () => {
    await phone.addTask('task');
    phone.services.clock.timeZone = 'Europe/London';
    await phone.resumeAt('2027-01-12');
    phone.setClock('2027-02-01');
    expect(phone.services.reminders.fired.map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
      '2027-01-18T09:00:00.000Z',
    ]);
  });

  test('field report 7: quick edits and relaunches leave one start reminder, and Done leaves none', async () => {
    await phone.addTask('task');
    const edits = [25, 26, 27, 28, 29].map((day) =>
      editTask('task', buildTaskValues({ dueDate: `2027-01-${day}` }), 'single'),
    );
    await Promise.all(edits.map((command) => phone.session.execute(command)));
    await phone.relaunch();
    await phone.relaunch();
    const beforeDone = phone.listReminders();
    await phone.execute(changeTaskStatus('task', 'complete'));
    expect([beforeDone, phone.listReminders()]).toEqual([['start:task 2027-01-25 09:00'], []]);
  });
});

describe('a scheduling error', () => {
  beforeEach(async () => {
    jest.spyOn(phone.services.reminders, 'schedule').mockRejectedValue(new Error('alarm limit'));
    await phone.addTask('task');
  });

  test('is logged', () => {
    expect(phone.services.loggedErrors[0].message).toBe('Scheduling reminder start:task failed');
  });

  test('leaves the task saved, without a notificationId', () => {
    expect(phone.getTask('task')).toMatchObject({ title: 'Report', notificationId: null });
  });
});

describe('permission', () => {
  test('is not requested at launch or by a settings change', async () => {
    await phone.execute(updateSettings({ language: 'ko' }));
    expect(phone.services.reminders.promptCount).toBe(0);
  });

  test('is requested once, although Android would allow asking again', async () => {
    phone.services.reminders.promptResult = 'undetermined';
    await phone.addWaitingItem('item');
    await phone.addTask('task');
    expect(phone.services.reminders.promptCount).toBe(1);
  });

  test('granted in the system settings schedules reminders on foreground', async () => {
    phone.services.reminders.promptResult = 'denied';
    await phone.addTask('task');
    phone.services.reminders.permission = 'granted';
    await phone.session.refreshState();
    expect(phone.listReminders('start')).toEqual(['start:task 2027-01-18 09:00']);
  });
});

describe('summaries', () => {
  test('an overdue start produces 7, and the due date 2', async () => {
    await phone.addTask('task', { dueDate: '2027-02-19', effortHours: 1, bufferDays: 20 });
    expect(listSummaryDays()).toEqual([
      '01-22',
      '01-23',
      '01-24',
      '01-25',
      '01-26',
      '01-27',
      '01-28',
      '02-18',
      '02-19',
    ]);
  });

  test('an overdue reply produces them until the 7th day, after its own reminder', async () => {
    await phone.addWaitingItem('item');
    expect(listSummaryDays()).toEqual(['01-22', '01-23', '01-24', '01-25', '01-26', '01-27']);
  });

  test('several causes share one summary a day', async () => {
    await phone.addTask('a', { title: 'Essay', effortHours: 1 });
    await phone.addTask('b', { title: 'Slides', effortHours: 1 });
    expect(phone.services.reminders.pending.get('summary:2027-01-21')?.body).toBe(
      'Due tomorrow: Essay and 1 more\nOverdue start: Essay and 1 more',
    );
  });

  test('a line also counts replies that have been overdue for more than 7 days', async () => {
    await phone.addWaitingItem('old', { subject: 'Quote', expectedDate: '2027-01-12' });
    await phone.addWaitingItem('recent');
    expect(phone.services.reminders.pending.get('summary:2027-01-22')?.body).toBe(
      'Reply overdue: Contract and 1 more',
    );
  });

  test('an earlier recommended start produces one', async () => {
    await phone.addTask('a', { title: 'Essay', effortHours: 8 });
    await phone.addTask('b', { title: 'Slides', effortHours: 8 });
    expect(phone.services.reminders.pending.get('summary:2027-01-15')?.body).toBe('Start early: Essay');
  });

  describe('of a started 40 h task due on 03-26 without progress', () => {
    beforeEach(async () => {
      await phone.addTask('task', { dueDate: '2027-03-26', effortHours: 40, bufferDays: 2 });
      await phone.execute(changeTaskStatus('task', 'start'));
    });

    test('are scheduled ahead for the first 7 days of the deficit', () => {
      expect(listSummaryDays()).toEqual([
        '03-16',
        '03-17',
        '03-18',
        '03-19',
        '03-20',
        '03-21',
        '03-22',
        '03-25',
        '03-26',
      ]);
    });

    test('name the hours missing on that day', () => {
      expect(phone.services.reminders.pending.get('summary:2027-03-17')?.body).toBe('8\u00A0h short: Report');
    });

    test('are not extended by opening the app', async () => {
      await phone.resumeAt('2027-03-21');
      expect(listSummaryDays()).toEqual(['03-21', '03-22', '03-25', '03-26']);
    });
  });
});
