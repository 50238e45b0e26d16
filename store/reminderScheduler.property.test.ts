import * as fc from 'fast-check';

import { addDays, listDates } from '@/domain/calendarDate';
import { toLocalDateTime } from '@/domain/timeZone';
import { buildTaskValues, buildWaitingValues } from '@/test/records';
import { TestPhone } from '@/test/TestPhone';

import { updateSettings } from './commands/settings';
import { addTask, changeTaskStatus, deleteTasks, editTask } from './commands/tasks';
import { markReceived, saveWaitingItem } from './commands/waitingItems';
import { computeReminders } from './reminderContent';

type Step = (phone: TestPhone) => Promise<unknown>;

const HOUR_MS = 3_600_000;
const getDate = (phone: TestPhone, offset: number) => addDays(phone.state.now.date, offset);

function withTask(index: number, apply: (phone: TestPhone, taskId: string) => Promise<unknown>): Step {
  return async (phone) => {
    const ids = [...phone.data.tasks.keys()];
    if (ids.length > 0) await apply(phone, ids[index % ids.length]);
  };
}

const dayOffset = fc.integer({ min: -3, max: 60 });

const step: fc.Arbitrary<Step> = fc.oneof(
  fc.array(dayOffset, { minLength: 1, maxLength: 30, size: 'max' }).map(
    (offsets) => (phone: TestPhone) =>
      phone.execute((draft) => {
        for (const offset of offsets) {
          addTask(
            draft.context.createId(),
            buildTaskValues({ dueDate: getDate(phone, offset), effortHours: 2 }),
          )(draft);
        }
      }),
  ),
  fc
    .tuple(fc.nat(), dayOffset)
    .map(([index, offset]) =>
      withTask(index, (phone, id) =>
        phone.execute(editTask(id, buildTaskValues({ dueDate: getDate(phone, offset) }), 'single')),
      ),
    ),
  fc
    .tuple(fc.nat(), fc.constantFrom('start', 'complete', 'reopen', 'archive', 'unarchive'))
    .map(([index, action]) => withTask(index, (phone, id) => phone.execute(changeTaskStatus(id, action)))),
  fc.nat().map((index) => withTask(index, (phone, id) => phone.execute(deleteTasks([phone.getTask(id)])))),
  fc
    .nat()
    .map((index) =>
      withTask(index, (phone, id) => phone.addCheckpoint(id, { date: phone.getTask(id).dueDate })),
    ),
  fc.tuple(fc.nat(3), dayOffset, fc.boolean()).map(
    ([index, offset, isReceived]) =>
      (phone: TestPhone) =>
        phone.execute((draft) => {
          saveWaitingItem(
            `item${index}`,
            buildWaitingValues({ expectedDate: getDate(phone, offset) }),
          )(draft);
          if (isReceived) markReceived(`item${index}`)(draft);
        }),
  ),
  fc
    .record({
      reminderTime: fc.constantFrom('00:00', '09:00', '23:30'),
      dailySummary: fc.boolean(),
      language: fc.constantFrom('en', 'ko'),
      countWeekends: fc.boolean(),
    })
    .map((patch) => (phone: TestPhone) => phone.execute(updateSettings(patch))),
  fc
    .tuple(fc.nat(200), fc.constantFrom('Asia/Seoul', 'Europe/London', 'America/Los_Angeles'), fc.boolean())
    .map(([hourCount, timeZone, isColdStart]) => (phone: TestPhone) => {
      phone.services.clock.offsetMs += hourCount * HOUR_MS;
      phone.services.clock.timeZone = timeZone;
      // A warm start leaves due reminders undelivered, as an inexact alarm can.
      if (!isColdStart) return phone.session.refreshState();
      phone.services.reminders.fireDue();
      return phone.relaunch();
    }),
);

function listFutureReminders({ services }: TestPhone) {
  return services.reminders.listPending().filter(({ fireAt }) => fireAt > services.clock.getTime());
}

/** Derives the dates of the reminders that the records call for, without the production rules. */
function listRequiredReminders({ data }: TestPhone): { id: string; date: string }[] {
  const openTasks = [...data.tasks.values()].filter(
    ({ status }) => status === 'not_started' || status === 'in_progress',
  );
  const summaryDates = new Set(openTasks.flatMap(({ dueDate }) => listDates(addDays(dueDate, -1), 2)));
  return [
    ...openTasks
      .filter(({ status }) => status === 'not_started')
      .map(({ id, startBy }) => ({ id: `start:${id}`, date: startBy })),
    ...[...data.checkpoints.values()]
      .filter(({ taskId }) => openTasks.some(({ id }) => id === taskId))
      .map(({ id, date }) => ({ id: `checkpoint:${id}`, date })),
    ...[...data.waitingItems.values()]
      .filter(({ status }) => status !== 'received')
      .map(({ id, expectedDate }) => ({ id: `followUp:${id}`, date: addDays(expectedDate, 1) })),
    ...[...summaryDates]
      .filter(() => data.settings.dailySummary)
      .map((date) => ({ id: `summary:${date}`, date })),
  ];
}

function assertAfterEachStep(assertion: (phone: TestPhone) => void) {
  return fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
      const phone = await TestPhone.launch();
      for (const runStep of steps) {
        await runStep(phone);
        assertion(phone);
      }
      expect(phone.services.loggedErrors).toEqual([]);
      await phone.dispose();
    }),
    { numRuns: 25 },
  );
}

test('the future reminders equal those computed from the data alone', () =>
  assertAfterEachStep((phone) => {
    const { requests } = computeReminders(phone.state, phone.services.clock.getTime());
    const toMap = (reminders: { id: string }[]) =>
      new Map(reminders.map((reminder) => [reminder.id, reminder]));
    expect(toMap(listFutureReminders(phone))).toEqual(toMap(requests));
  }));

test('no reminder that a record calls for is left out for a later one', () =>
  assertAfterEachStep((phone) => {
    const { now, timeZone, data } = phone.state;
    const scheduled = listFutureReminders(phone).map(({ id, fireAt }) => ({
      id,
      date: toLocalDateTime(fireAt, timeZone).date,
    }));
    const firstDate = now.time < data.settings.reminderTime ? now.date : addDays(now.date, 1);
    const cutoffDate = scheduled.length === 60 ? scheduled[59].date : '9999';
    const required = listRequiredReminders(phone).filter(
      ({ date }) => date >= firstDate && date < cutoffDate,
    );
    expect(scheduled.length).toBeLessThanOrEqual(60);
    expect(scheduled).toEqual(expect.arrayContaining(required));
  }));
