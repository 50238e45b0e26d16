import type { LocalDateTime } from './calendarDate';
import { compareStrings, groupInKeyOrder } from './collections';
import type { Task, TaskTemplate } from './records';

export type TaskAction = 'start' | 'complete' | 'reopen' | 'archive' | 'unarchive';

export function isOpen(task: Task): boolean {
  return task.status === 'not_started' || task.status === 'in_progress';
}

export function isPastDue(task: Pick<Task, 'dueDate' | 'dueTime'>, now: LocalDateTime): boolean {
  if (task.dueDate !== now.date) return task.dueDate < now.date;
  return task.dueTime !== null && task.dueTime <= now.time;
}

export function getRemainingHours(task: Pick<Task, 'effortHours' | 'progressPercent'>): number {
  return (task.effortHours * (100 - task.progressPercent)) / 100;
}

function compareWithinDay(first: Task, second: Task): number {
  // A task without a due time is due at the end of the day.
  return (
    compareStrings(first.dueTime ?? '24:00', second.dueTime ?? '24:00') || compareStrings(first.id, second.id)
  );
}

export function sortByDueDate(tasks: Iterable<Task>): Task[] {
  return groupInKeyOrder(tasks, (task) => task.dueDate).flatMap((group) => group.sort(compareWithinDay));
}

export function getTemplate(source: TaskTemplate): TaskTemplate {
  const { title, notes, projectId, dueTime, effortHours, bufferDays } = source;
  return { title, notes, projectId, dueTime, effortHours, bufferDays };
}

/** Returns a not-started task. startBy equals dueDate until the commit recomputes it. */
export function createTask(id: string, template: TaskTemplate, dueDate: string, timestamp: string): Task {
  return {
    id,
    ...getTemplate(template),
    dueDate,
    startBy: dueDate,
    status: 'not_started',
    progressPercent: 0,
    startedAt: null,
    completedAt: null,
    recurrenceId: null,
    occurrenceIndex: null,
    notificationId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns the fields that `action` changes, or null when it does not apply to the task's status. */
export function getStatusTransition(task: Task, action: TaskAction, timestamp: string): Partial<Task> | null {
  switch (action) {
    case 'start':
      return task.status === 'not_started' ? { status: 'in_progress', startedAt: timestamp } : null;
    case 'complete':
      return isOpen(task) ? { status: 'done', completedAt: timestamp } : null;
    case 'reopen':
      return task.status === 'done'
        ? { status: 'in_progress', startedAt: task.startedAt ?? timestamp, completedAt: null }
        : null;
    case 'archive':
      return task.status === 'archived' ? null : { status: 'archived' };
    case 'unarchive':
      if (task.status !== 'archived') return null;
      if (task.completedAt) return { status: 'done' };
      return { status: task.startedAt ? 'in_progress' : 'not_started' };
  }
}

/** Returns the action of a long press. */
export function getNextAction(task: Task): 'start' | 'complete' | null {
  if (task.status === 'not_started') return 'start';
  return task.status === 'in_progress' ? 'complete' : null;
}
