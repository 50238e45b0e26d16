import { createSelector, lruMemoize } from 'reselect';

import type { CalendarDate, LocalDateTime } from '@/domain/calendarDate';
import { groupCheckpointsByTask } from '@/domain/checkpoints';
import { compareStrings, hasSameItems } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset';
import { buildHomeSections } from '@/domain/home';
import { buildRadar } from '@/domain/radar';
import type { Checkpoint, Project, Settings, Task } from '@/domain/records';
import { collapseOccurrences } from '@/domain/recurrence';
import { isOpen, sortByDueDate } from '@/domain/task';
import { compareNames } from '@/domain/text';
import { listUsedNames } from '@/domain/waiting';
import { createWorkCalendar } from '@/domain/workCalendar';
import { planWorkload } from '@/domain/workload';
import { listDeficits } from '@/domain/workloadQueries';

import type { AppState } from './state';

// Everything that screens derive from the data. Each selector recomputes only when its inputs change identity.

const NO_CHECKPOINTS: readonly Checkpoint[] = [];

export const selectNow = (state: AppState): LocalDateTime => state.now;
export const selectToday = (state: AppState): CalendarDate => state.now.date;
export const selectSettings = (state: AppState): Settings => state.data.settings;
export const selectTasksById = (state: AppState): Dataset['tasks'] => state.data.tasks;
export const selectProjectsById = (state: AppState): Dataset['projects'] => state.data.projects;
const selectWaitingItemsById = (state: AppState): Dataset['waitingItems'] => state.data.waitingItems;

export function selectTask(state: AppState, taskId: string | null | undefined): Task | undefined {
  return taskId ? state.data.tasks.get(taskId) : undefined;
}

export function selectProject(state: AppState, projectId: string | null | undefined): Project | undefined {
  return projectId ? state.data.projects.get(projectId) : undefined;
}

export const selectCalendar = createSelector(
  [
    (state: AppState) => state.data.nonWorkingDays,
    (state: AppState) => state.data.settings.focusHoursPerDay,
    (state: AppState) => state.data.settings.countWeekends,
    (state: AppState) => state.data.settings.skipKoreanHolidays,
  ],
  (nonWorkingDays, focusHoursPerDay, countWeekends, skipKoreanHolidays) =>
    createWorkCalendar({ focusHoursPerDay, countWeekends, skipKoreanHolidays }, nonWorkingDays.values()),
);

export const selectProjects = createSelector([selectProjectsById], (projects) =>
  [...projects.values()].sort((first, second) => compareNames(first.name, second.name)),
);

export const selectCheckpointsByTask = createSelector(
  [(state: AppState) => state.data.checkpoints],
  (checkpoints) => groupCheckpointsByTask(checkpoints.values()),
);

export function selectTaskCheckpoints(state: AppState, taskId: string): readonly Checkpoint[] {
  return selectCheckpointsByTask(state).get(taskId) ?? NO_CHECKPOINTS;
}

/** Keeps its identity when only closed tasks change, so that nothing derived from it is recomputed. */
const selectUnorderedOpenTasks = createSelector(
  [selectTasksById],
  (tasks) => [...tasks.values()].filter(isOpen),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameItems },
  },
);

/** Ordered by due date. */
export const selectOpenTasks = createSelector([selectUnorderedOpenTasks], sortByDueDate);

export const selectCollapsedTasks = createSelector([selectOpenTasks, selectToday], collapseOccurrences);

export const selectVisibleTasks = (state: AppState): Task[] => selectCollapsedTasks(state).visibleTasks;

/** The items not yet received, ordered by expected date. */
export const selectPendingItems = createSelector([selectWaitingItemsById], (items) =>
  [...items.values()]
    .filter((item) => item.status !== 'received')
    .sort((first, second) => compareStrings(first.expectedDate, second.expectedDate)),
);

/** Most recently received first. */
export const selectReceivedItems = createSelector([selectWaitingItemsById], (items) =>
  [...items.values()]
    .filter((item) => item.status === 'received')
    .sort((first, second) => compareStrings(second.receivedAt ?? '', first.receivedAt ?? '')),
);

export const selectUsedNames = createSelector([selectWaitingItemsById], (items) =>
  listUsedNames(items.values()),
);

export const selectPlan = createSelector([selectOpenTasks, selectCalendar, selectNow], planWorkload);

export const selectPlanEntriesById = createSelector(
  [selectPlan],
  ({ entries }) => new Map(entries.map((entry) => [entry.task.id, entry])),
);

export const selectDeficits = createSelector([selectPlan], listDeficits);

export const selectHomeSections = createSelector(
  [selectVisibleTasks, selectPendingItems, selectPlan, selectCheckpointsByTask, selectToday],
  (openTasks, waitingItems, plan, checkpointsByTask, today) => {
    const tasksPlannedToday = plan.allocationsByDate.get(today)?.map(({ task }) => task) ?? [];
    return buildHomeSections({ openTasks, waitingItems, tasksPlannedToday, checkpointsByTask, today });
  },
);

export const selectRadar = createSelector(
  [selectVisibleTasks, selectPendingItems, selectCheckpointsByTask, selectNow],
  (openTasks, waitingItems, checkpointsByTask, now) =>
    buildRadar({ openTasks, waitingItems, checkpointsByTask, now }),
);

export function selectRadarBadgeCount(state: AppState): number {
  const { critical, high } = selectRadar(state);
  return critical.length + high.length;
}

/** True once permission has been refused. A fresh install that has not been asked is not "off". */
export function selectAreRemindersOff({ permission, data }: AppState): boolean {
  return (
    permission === 'denied' || (permission === 'undetermined' && data.deviceState.hasRequestedPermission)
  );
}
