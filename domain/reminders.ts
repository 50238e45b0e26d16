import { LIMITS } from '@/constants/limits';

import { addDays, type CalendarDate } from './calendarDate';
import type { CheckpointsByTask } from './checkpoints';
import { appendToGroup } from './collections';
import type { Checkpoint, Task, WaitingItem } from './records';
import { buildSummaries, type Summary, type SummaryInput } from './summaries';

export type Reminder = { date: CalendarDate } & (
  | { kind: 'start'; task: Task }
  | { kind: 'checkpoint'; task: Task; checkpoint: Checkpoint }
  | { kind: 'followUp'; waitingItem: WaitingItem }
  | { kind: 'summary'; summary: Summary }
);

export type ReminderKind = Reminder['kind'];

interface ReminderInput extends SummaryInput {
  checkpointsByTask: CheckpointsByTask;
  includesSummaries: boolean;
  /** The first date whose reminder time is still in the future. */
  firstDate: CalendarDate;
}

export interface ReminderPlan {
  /** The nearest reminders, in date order. */
  upcoming: Reminder[];
  isTruncated: boolean;
  /** Reminders of the day before firstDate that the data still calls for. Their delivery may be delayed. */
  elapsed: Reminder[];
}

export function createReminderId(kind: ReminderKind, key: string): string {
  return `${kind}:${key}`;
}

/** `key` is a record id, or the date of a summary. */
export function parseReminderId(reminderId: string): { kind: string; key: string } {
  const separatorIndex = reminderId.indexOf(':');
  return { kind: reminderId.slice(0, separatorIndex), key: reminderId.slice(separatorIndex + 1) };
}

export function getReminderId(reminder: Reminder): string {
  switch (reminder.kind) {
    case 'start':
      return createReminderId('start', reminder.task.id);
    case 'checkpoint':
      return createReminderId('checkpoint', reminder.checkpoint.id);
    case 'followUp':
      return createReminderId('followUp', reminder.waitingItem.id);
    case 'summary':
      return createReminderId('summary', reminder.date);
  }
}

function groupRecordReminders(input: ReminderInput, minDate: CalendarDate): Map<CalendarDate, Reminder[]> {
  const remindersByDate = new Map<CalendarDate, Reminder[]>();
  const addReminder = (reminder: Reminder): void => {
    if (reminder.date >= minDate) appendToGroup(remindersByDate, reminder.date, reminder);
  };
  for (const task of input.openTasks) {
    if (task.status === 'not_started') addReminder({ kind: 'start', date: task.startBy, task });
    for (const checkpoint of input.checkpointsByTask.get(task.id) ?? []) {
      if (checkpoint.actualPercent === null) {
        addReminder({ kind: 'checkpoint', date: checkpoint.date, task, checkpoint });
      }
    }
  }
  for (const waitingItem of input.waitingItems) {
    addReminder({ kind: 'followUp', date: addDays(waitingItem.expectedDate, 1), waitingItem });
  }
  return remindersByDate;
}

/** Returns one reminder more than the limit when that many exist, so that truncation can be detected. */
function listNearest(remindersByDate: Map<CalendarDate, Reminder[]>, firstDate: CalendarDate): Reminder[] {
  const nearest: Reminder[] = [];
  for (const date of [...remindersByDate.keys()].sort()) {
    if (date < firstDate) continue;
    for (const reminder of remindersByDate.get(date) ?? []) {
      if (nearest.push(reminder) > LIMITS.scheduledReminderCount) return nearest;
    }
  }
  return nearest;
}

export function planReminders(input: ReminderInput): ReminderPlan {
  const elapsedDate = addDays(input.firstDate, -1);
  const remindersByDate = groupRecordReminders(input, elapsedDate);

  if (input.includesSummaries) {
    const firstExcluded = listNearest(remindersByDate, input.firstDate)[LIMITS.scheduledReminderCount];
    for (const [date, summary] of buildSummaries(input, elapsedDate, firstExcluded?.date ?? LIMITS.maxDate)) {
      appendToGroup(remindersByDate, date, { kind: 'summary', date, summary });
    }
  }

  const nearest = listNearest(remindersByDate, input.firstDate);
  return {
    upcoming: nearest.slice(0, LIMITS.scheduledReminderCount),
    isTruncated: nearest.length > LIMITS.scheduledReminderCount,
    elapsed: remindersByDate.get(elapsedDate) ?? [],
  };
}
