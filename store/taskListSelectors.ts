import { createSelector } from 'reselect';

import { compareStrings } from '@/domain/collections';
import type { Task } from '@/domain/records';
import { isOpen } from '@/domain/task';

import { selectTasksById, selectVisibleTasks } from './selectors';
import type { AppState } from './state';

export const TASK_FILTERS = ['open', 'done', 'archived'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

/** Most recently finished or archived first. */
function createClosedTasksSelector(status: 'done' | 'archived'): (state: AppState) => Task[] {
  const getClosedAt = (task: Task): string => (status === 'done' && task.completedAt) || task.updatedAt;
  return createSelector([selectTasksById], (tasks) =>
    [...tasks.values()]
      .filter((task) => task.status === status)
      .sort((first, second) => compareStrings(getClosedAt(second), getClosedAt(first))),
  );
}

export const TASK_LIST_SELECTORS: Record<TaskFilter, (state: AppState) => Task[]> = {
  open: selectVisibleTasks,
  done: createClosedTasksSelector('done'),
  archived: createClosedTasksSelector('archived'),
};

/** Task counts by project id. Hidden future occurrences are not counted, as in the lists. */
export const selectProjectTaskCounts = createSelector(
  [selectTasksById, selectVisibleTasks],
  (tasks, openTasks) => {
    const counts = new Map<string | null, { openCount: number; closedCount: number }>();
    const addTask = ({ projectId }: Task, key: 'openCount' | 'closedCount'): void => {
      const projectCounts = counts.get(projectId) ?? { openCount: 0, closedCount: 0 };
      projectCounts[key]++;
      counts.set(projectId, projectCounts);
    };
    for (const task of openTasks) addTask(task, 'openCount');
    for (const task of tasks.values()) if (!isOpen(task)) addTask(task, 'closedCount');
    return counts;
  },
);
