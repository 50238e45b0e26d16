import { LIMITS } from '@/constants/limits';

import { addDays, addMonths, type CalendarDate } from './calendarDate';
import { appendToGroup } from './collections';
import type { Recurrence, Task } from './records';
import { computeStartBy } from './startDate';
import { createTask, isOpen } from './task';
import type { WorkCalendar } from './workCalendar';

/** Occurrences that start within this many days are stored. */
const HORIZON_DAY_COUNT = 12 * 7;

export type Occurrence = Task & { recurrenceId: string; occurrenceIndex: number };

export function isOccurrence(task: Task): task is Occurrence {
  return task.recurrenceId !== null;
}

/** A recurrence takes the id of the task that it was created from, which is its occurrence 0. */
export function getOccurrenceId(recurrenceId: string, index: number): string {
  return index === 0 ? recurrenceId : `${recurrenceId}:${index}`;
}

/** Always counts from the anchor, so a short month does not shift later dates. */
export function getOccurrenceDueDate(recurrence: Recurrence, index: number): CalendarDate {
  const periodCount = index - recurrence.anchorIndex;
  switch (recurrence.frequency) {
    case 'weekly':
      return addDays(recurrence.anchorDate, 7 * periodCount);
    case 'biweekly':
      return addDays(recurrence.anchorDate, 14 * periodCount);
    case 'monthly':
      return addMonths(recurrence.anchorDate, periodCount);
    case 'yearly':
      return addMonths(recurrence.anchorDate, 12 * periodCount);
  }
}

/** Lists the occurrences that must be stored and are not: those within the horizon, and at least the next one. */
export function listMissingOccurrences(
  recurrence: Recurrence,
  tasksById: ReadonlyMap<string, Task>,
  calendar: WorkCalendar,
  today: CalendarDate,
): Occurrence[] {
  const horizonDate = addDays(today, HORIZON_DAY_COUNT);
  const skippedIndexes = new Set(recurrence.skippedIndexes);
  const isUpcoming = (task: Task | undefined): boolean => !!task && isOpen(task) && task.startBy > today;
  const missing: Occurrence[] = [];

  // After a frequency change, the occurrence that is due on anchorDate precedes a run of skipped indexes.
  let lastEarlierIndex = recurrence.anchorIndex;
  while (skippedIndexes.has(lastEarlierIndex)) lastEarlierIndex--;
  let hasUpcoming = isUpcoming(tasksById.get(getOccurrenceId(recurrence.id, lastEarlierIndex)));

  for (let index = recurrence.anchorIndex + 1; ; index++) {
    const dueDate = getOccurrenceDueDate(recurrence, index);
    if (dueDate > (recurrence.endDate ?? LIMITS.maxDate)) return missing;
    if (skippedIndexes.has(index)) continue;

    const id = getOccurrenceId(recurrence.id, index);
    const storedTask = tasksById.get(id);
    if (storedTask) {
      hasUpcoming ||= isUpcoming(storedTask);
      continue;
    }
    const startBy = computeStartBy({ ...recurrence, dueDate }, calendar);
    if (startBy > horizonDate && hasUpcoming) return missing;
    hasUpcoming ||= startBy > today;
    // The recurrence's timestamp, not the current time: in Merge, a generated copy must lose to any edit.
    const task = createTask(id, recurrence, dueDate, recurrence.updatedAt);
    missing.push({ ...task, startBy, recurrenceId: recurrence.id, occurrenceIndex: index });
  }
}

export interface CollapsedTasks {
  visibleTasks: Task[];
  /** For a visible task that represents several missed occurrences, all of those occurrences. */
  missedByTaskId: ReadonlyMap<string, Task[]>;
}

/** Keeps, of each recurrence's not-started occurrences, the oldest missed one, the current ones and the next one. */
export function collapseOccurrences(tasksByDueDate: readonly Task[], today: CalendarDate): CollapsedTasks {
  const missedByRecurrence = new Map<string, Task[]>();
  const recurrencesWithNext = new Set<string>();

  const visibleTasks = tasksByDueDate.filter((task) => {
    if (!isOccurrence(task) || task.status !== 'not_started') return true;
    if (task.dueDate < today) {
      appendToGroup(missedByRecurrence, task.recurrenceId, task);
      return missedByRecurrence.get(task.recurrenceId)?.length === 1;
    }
    if (task.startBy <= today) return true;
    const isNext = !recurrencesWithNext.has(task.recurrenceId);
    recurrencesWithNext.add(task.recurrenceId);
    return isNext;
  });

  const missedGroups = [...missedByRecurrence.values()].filter((group) => group.length > 1);
  return { visibleTasks, missedByTaskId: new Map(missedGroups.map((group) => [group[0]!.id, group])) };
}
