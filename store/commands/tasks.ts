import type { TaskFormValues } from '@/domain/forms';
import type { Task } from '@/domain/records';
import { isOccurrence } from '@/domain/recurrence';
import { createTask, getStatusTransition, getTemplate, type TaskAction } from '@/domain/task';

import type { Command, Draft } from '../draft';
import { putCheckpointsFromTemplates, readCheckpointTemplates } from './checkpointTemplates';
import { skipTasks } from './deletion';
import { findOrCreateProject } from './projects';
import { createRecurrence, stopRecurrence, updateFollowingOccurrences, type EditScope } from './recurrences';

function resolveProjectId(draft: Draft, values: TaskFormValues): string | null {
  return values.newProjectName === null
    ? values.projectId
    : findOrCreateProject(draft, values.newProjectName);
}

/** `sourceTaskId` names the task being duplicated, whose checkpoints are copied in the same relative positions. */
export function addTask(taskId: string, values: TaskFormValues, sourceTaskId?: string): Command {
  return (draft) => {
    const { frequency, endDate, dueDate } = values;
    const template = { ...values, projectId: resolveProjectId(draft, values) };
    const task = createTask(taskId, template, dueDate, draft.context.timestamp);
    draft.put('tasks', task);
    if (sourceTaskId) {
      const checkpoints = readCheckpointTemplates(draft, sourceTaskId);
      putCheckpointsFromTemplates(draft, { checkpoints, updatedAt: task.updatedAt }, [task]);
    }
    if (frequency) createRecurrence(draft, task, { frequency, endDate });
  };
}

export function editTask(taskId: string, values: TaskFormValues, scope: EditScope): Command {
  return (draft) => {
    const { frequency, endDate, dueDate } = values;
    const previous = draft.get('tasks', taskId);
    const projectId = resolveProjectId(draft, values);
    const task = draft.update('tasks', taskId, { ...getTemplate(values), projectId, dueDate });

    if (!isOccurrence(previous)) {
      if (frequency) createRecurrence(draft, task, { frequency, endDate });
    } else if (scope === 'following') {
      if (frequency) updateFollowingOccurrences(draft, previous, task, { frequency, endDate });
      else stopRecurrence(previous)(draft);
    }
  };
}

/** Does nothing when the action does not apply to the task's current status. */
export function changeTaskStatus(taskId: string, action: TaskAction): Command {
  return (draft) => {
    const transition = getStatusTransition(draft.get('tasks', taskId), action, draft.context.timestamp);
    if (transition) draft.update('tasks', taskId, transition);
  };
}

export function setTaskProgress(taskId: string, progressPercent: number): Command {
  return (draft) => {
    draft.update('tasks', taskId, { progressPercent });
    if (progressPercent > 0) changeTaskStatus(taskId, 'start')(draft);
  };
}

export function deleteTasks(tasks: readonly Task[]): Command {
  return (draft) => skipTasks(draft, tasks);
}
