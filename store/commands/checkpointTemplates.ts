import type { CalendarDate } from '@/domain/calendarDate';
import { fitCheckpointDates, getMinCheckpointDate, groupCheckpointsByTask } from '@/domain/checkpoints';
import type { CheckpointTemplate, Recurrence, Task } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { listWorkDays, type WorkCalendar } from '@/domain/workCalendar';

import type { Draft } from '../draft';

/** A task in a draft can have a stale startBy, because deriveFields runs after the command. */
function withCurrentStartBy(task: Task, calendar: WorkCalendar): Task {
  return { ...task, startBy: computeStartBy(task, calendar) };
}

/** Returns 0 for the task's start date through 1 for its due date. */
function toPosition(date: CalendarDate, task: Task, calendar: WorkCalendar): number {
  const workDays = listWorkDays(calendar, computeStartBy(task, calendar), task.dueDate);
  return workDays.filter((workDay) => workDay < date).length / workDays.length;
}

function fromPosition(position: number, task: Task, calendar: WorkCalendar): CalendarDate {
  const workDays = listWorkDays(
    calendar,
    getMinCheckpointDate(withCurrentStartBy(task, calendar)),
    task.dueDate,
  );
  return workDays[Math.round(position * workDays.length)] ?? task.dueDate;
}

/** Returns the task's checkpoints as positions relative to its range. */
export function readCheckpointTemplates(draft: Draft, taskId: string): CheckpointTemplate[] {
  const calendar = draft.createCalendar();
  const task = withCurrentStartBy(draft.get('tasks', taskId), calendar);
  const checkpoints = groupCheckpointsByTask(draft.data.checkpoints.values()).get(taskId) ?? [];
  const dates = fitCheckpointDates(checkpoints, task, calendar);
  return checkpoints.map(({ label, targetPercent }, index) => ({
    label,
    targetPercent,
    position: toPosition(dates[index]!, task, calendar),
  }));
}

/** Gives each task unreviewed checkpoints. Their ids derive from the task, so two devices generate the same ones. */
export function putCheckpointsFromTemplates(
  draft: Draft,
  { checkpoints: templates, updatedAt }: Pick<Recurrence, 'checkpoints' | 'updatedAt'>,
  tasks: readonly Task[],
): void {
  if (templates.length === 0 || tasks.length === 0) return;
  const calendar = draft.createCalendar();
  for (const task of tasks) {
    templates.forEach(({ label, targetPercent, position }, index) => {
      draft.put('checkpoints', {
        id: `${task.id}/${index}`,
        taskId: task.id,
        date: fromPosition(position, task, calendar),
        label,
        targetPercent,
        actualPercent: null,
        reviewedAt: null,
        notificationId: null,
        updatedAt,
      });
    });
  }
}

/** Moves the unreviewed checkpoints of rescheduled tasks to the positions that they had in previousTasks. */
export function keepCheckpointPositions(draft: Draft, previousTasks: ReadonlyMap<string, Task>): void {
  const calendar = draft.createCalendar();
  for (const checkpoint of draft.data.checkpoints.values()) {
    const previous = previousTasks.get(checkpoint.taskId);
    if (!previous || checkpoint.actualPercent !== null) continue;
    const task = draft.get('tasks', checkpoint.taskId);
    if (task.dueDate === previous.dueDate && computeStartBy(task, calendar) === previous.startBy) continue;
    const date = fromPosition(toPosition(checkpoint.date, previous, calendar), task, calendar);
    draft.put('checkpoints', { ...checkpoint, date });
  }
}
