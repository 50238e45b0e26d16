import { fitCheckpointDates, getMinCheckpointDate, groupCheckpointsByTask } from '@/domain/checkpoints';
import type { CheckpointTemplate, Recurrence, Task } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { listWorkDays, type WorkCalendar } from '@/domain/workCalendar';

import type { Draft } from '../draft';

/** A task in a draft can have a stale startBy, because deriveFields runs after the command. */
function withCurrentStartBy(task: Task, calendar: WorkCalendar): Task {
  return { ...task, startBy: computeStartBy(task, calendar) };
}

/** Returns the task's checkpoints as positions relative to its range. */
export function readCheckpointTemplates(draft: Draft, taskId: string): CheckpointTemplate[] {
  const calendar = draft.createCalendar();
  const task = withCurrentStartBy(draft.get('tasks', taskId), calendar);
  const workDays = listWorkDays(calendar, task.startBy, task.dueDate);
  const checkpoints = groupCheckpointsByTask(draft.data.checkpoints.values()).get(taskId) ?? [];
  const dates = fitCheckpointDates(checkpoints, task, calendar);
  return checkpoints.map(({ label, targetPercent }, index) => ({
    label,
    targetPercent,
    position: workDays.filter((workDay) => workDay < dates[index]!).length / workDays.length,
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
    const workDays = listWorkDays(
      calendar,
      getMinCheckpointDate(withCurrentStartBy(task, calendar)),
      task.dueDate,
    );
    templates.forEach(({ label, targetPercent, position }, index) => {
      draft.put('checkpoints', {
        id: `${task.id}/${index}`,
        taskId: task.id,
        date: workDays[Math.round(position * workDays.length)] ?? task.dueDate,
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
