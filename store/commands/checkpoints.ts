import type { CheckpointFormValues } from '@/domain/forms';
import { isOccurrence } from '@/domain/recurrence';

import type { Command, Draft } from '../draft';
import { updateFollowingCheckpoints, type EditScope } from './recurrences';
import { changeTaskStatus } from './tasks';

function applyScope(draft: Draft, taskId: string, scope: EditScope): void {
  const task = draft.get('tasks', taskId);
  if (scope === 'following' && isOccurrence(task)) updateFollowingCheckpoints(draft, task);
}

export function addCheckpoints(
  taskId: string,
  checkpoints: CheckpointFormValues[],
  scope: EditScope,
): Command {
  return (draft) => {
    for (const values of checkpoints) {
      draft.put('checkpoints', {
        id: draft.context.createId(),
        taskId,
        ...values,
        actualPercent: null,
        reviewedAt: null,
        notificationId: null,
        updatedAt: draft.context.timestamp,
      });
    }
    applyScope(draft, taskId, scope);
  };
}

export function editCheckpoint(
  checkpointId: string,
  values: CheckpointFormValues,
  scope: EditScope,
): Command {
  return (draft) => applyScope(draft, draft.update('checkpoints', checkpointId, values).taskId, scope);
}

export function deleteCheckpoint(checkpointId: string, scope: EditScope): Command {
  return (draft) => {
    const { taskId } = draft.get('checkpoints', checkpointId);
    draft.delete('checkpoints', checkpointId);
    applyScope(draft, taskId, scope);
  };
}

/** Records the actual progress, starts the task, and raises the task's progress to that value. */
export function reviewCheckpoint(checkpointId: string, actualPercent: number): Command {
  return (draft) => {
    const { date, taskId } = draft.get('checkpoints', checkpointId);
    const { today, timestamp } = draft.context;
    if (date > today) throw new Error(`Checkpoint date ${date} is after today (${today})`);
    draft.update('checkpoints', checkpointId, { actualPercent, reviewedAt: timestamp });
    changeTaskStatus(taskId, 'start')(draft);
    if (actualPercent > draft.get('tasks', taskId).progressPercent) {
      draft.update('tasks', taskId, { progressPercent: actualPercent });
    }
  };
}
