import type { Task } from '@/domain/records';
import { isOccurrence } from '@/domain/recurrence';

import type { Draft } from '../draft';

export function removeCheckpointsOfTasks(draft: Draft, taskIds: ReadonlySet<string>): void {
  for (const checkpoint of draft.data.checkpoints.values()) {
    if (taskIds.has(checkpoint.taskId)) draft.delete('checkpoints', checkpoint.id);
  }
}

/** Deletes the tasks with their checkpoints, and clears the links of waiting items to them. */
export function removeTasks(draft: Draft, tasks: readonly Task[]): void {
  if (tasks.length === 0) return;
  const taskIds = new Set(tasks.map((task) => task.id));
  for (const taskId of taskIds) draft.delete('tasks', taskId);
  removeCheckpointsOfTasks(draft, taskIds);
  for (const item of draft.data.waitingItems.values()) {
    if (item.linkedTaskId !== null && taskIds.has(item.linkedTaskId)) {
      draft.put('waitingItems', { ...item, linkedTaskId: null });
    }
  }
}

/** Does not change updatedAt: Merge unites skipped indexes, so a skip must not outrank an edit of the series. */
export function addSkippedIndexes(draft: Draft, recurrenceId: string, indexes: readonly number[]): void {
  const recurrence = draft.get('recurrences', recurrenceId);
  const skippedIndexes = [...new Set([...recurrence.skippedIndexes, ...indexes])];
  if (skippedIndexes.length > recurrence.skippedIndexes.length) {
    draft.put('recurrences', { ...recurrence, skippedIndexes });
  }
}

/** Like removeTasks, and records each occurrence as skipped so that it is never generated again. */
export function skipTasks(draft: Draft, tasks: readonly Task[]): void {
  for (const task of tasks.filter(isOccurrence)) {
    addSkippedIndexes(draft, task.recurrenceId, [task.occurrenceIndex]);
  }
  removeTasks(draft, tasks);
}
