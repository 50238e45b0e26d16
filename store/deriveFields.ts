import { fitCheckpointDates, groupCheckpointsByTask, isInTaskRange } from '@/domain/checkpoints';
import type { Task } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { isOpen } from '@/domain/task';
import type { WorkCalendar } from '@/domain/workCalendar';

import type { Draft } from './draft';

function hasCalendarChanged({ base, data }: Draft): boolean {
  return (
    data.nonWorkingDays !== base.nonWorkingDays ||
    data.settings.focusHoursPerDay !== base.settings.focusHoursPerDay ||
    data.settings.countWeekends !== base.settings.countWeekends ||
    data.settings.skipKoreanHolidays !== base.settings.skipKoreanHolidays
  );
}

export function recomputeStartDates(draft: Draft, tasks: Iterable<Task>, calendar: WorkCalendar): void {
  for (const task of tasks) {
    const startBy = computeStartBy(task, calendar);
    if (startBy !== task.startBy) draft.put('tasks', { ...task, startBy });
  }
}

/** Moves the checkpoints of open tasks into their task's range. Returns the number moved. */
function refitCheckpoints(draft: Draft, calendar: WorkCalendar): number {
  const taskIds = new Set<string>();
  for (const { taskId, date } of draft.data.checkpoints.values()) {
    const task = draft.get('tasks', taskId);
    if (isOpen(task) && !isInTaskRange(date, task)) taskIds.add(taskId);
  }
  if (taskIds.size === 0) return 0;

  let movedCount = 0;
  const affected = [...draft.data.checkpoints.values()].filter(({ taskId }) => taskIds.has(taskId));
  for (const [taskId, checkpoints] of groupCheckpointsByTask(affected)) {
    fitCheckpointDates(checkpoints, draft.get('tasks', taskId), calendar).forEach((date, index) => {
      const checkpoint = checkpoints[index]!;
      if (date === checkpoint.date) return;
      draft.put('checkpoints', { ...checkpoint, date });
      movedCount++;
    });
  }
  return movedCount;
}

/**
 * Runs after every command, so that no command has to maintain startBy or the checkpoint range itself.
 * Neither change touches updatedAt. Returns the number of checkpoints moved.
 */
export function deriveFields(draft: Draft): number {
  const calendar = draft.createCalendar();
  const tasks = hasCalendarChanged(draft)
    ? draft.data.tasks.values()
    : draft.getTableChanges('tasks').upserted;
  recomputeStartDates(draft, tasks, calendar);
  return refitCheckpoints(draft, calendar);
}
