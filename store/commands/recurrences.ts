import { LIMITS } from '@/constants/limits';
import type { CalendarDate } from '@/domain/calendarDate';
import { indexById } from '@/domain/collections';
import type { Frequency, Recurrence, Task } from '@/domain/records';
import {
  getOccurrenceDueDate,
  isOccurrence,
  listMissingOccurrences,
  type Occurrence,
} from '@/domain/recurrence';
import { getTemplate, isOpen } from '@/domain/task';

import type { Command, Draft } from '../draft';
import {
  keepCheckpointPositions,
  putCheckpointsFromTemplates,
  readCheckpointTemplates,
} from './checkpointTemplates';
import { addSkippedIndexes, removeCheckpointsOfTasks, removeTasks, skipTasks } from './deletion';

export type EditScope = 'single' | 'following';

export interface RepeatRule {
  frequency: Frequency;
  endDate: CalendarDate | null;
}

/** Stores the occurrences that each recurrence is missing. */
export function generateMissingOccurrences(draft: Draft): void {
  const calendar = draft.createCalendar();
  for (const recurrence of draft.data.recurrences.values()) {
    const tasks = listMissingOccurrences(recurrence, draft.data.tasks, calendar, draft.context.today);
    for (const task of tasks) draft.put('tasks', task);
    putCheckpointsFromTemplates(draft, recurrence, tasks);
  }
}

function listLaterOccurrences(draft: Draft, task: Occurrence): Occurrence[] {
  return [...draft.data.tasks.values()]
    .filter(isOccurrence)
    .filter(
      (other) => other.recurrenceId === task.recurrenceId && other.occurrenceIndex > task.occurrenceIndex,
    );
}

function isNotStarted(task: Task): boolean {
  return task.status === 'not_started';
}

/** Rewrites open occurrences from their recurrence, and removes the not-started ones past its end date. */
export function applyRecurrence(
  draft: Draft,
  recurrence: Recurrence,
  occurrences: readonly Occurrence[],
  resetsDueDates: boolean,
): void {
  const rewrittenTasks: Task[] = [];
  const endedTasks: Task[] = [];
  for (const occurrence of occurrences.filter(isOpen)) {
    // The end date applies to the scheduled date, so that an occurrence postponed past it is kept.
    const scheduledDate =
      occurrence.occurrenceIndex > recurrence.anchorIndex
        ? getOccurrenceDueDate(recurrence, occurrence.occurrenceIndex)
        : occurrence.dueDate;
    if (scheduledDate <= (recurrence.endDate ?? LIMITS.maxDate)) {
      const dueDate = resetsDueDates ? scheduledDate : occurrence.dueDate;
      draft.put('tasks', {
        ...occurrence,
        ...getTemplate(recurrence),
        dueDate,
        updatedAt: recurrence.updatedAt,
      });
      rewrittenTasks.push(occurrence);
    } else if (isNotStarted(occurrence)) {
      endedTasks.push(occurrence);
    }
  }
  removeTasks(draft, endedTasks);
  keepCheckpointPositions(draft, indexById(rewrittenTasks));
}

/** Makes the task occurrence 0 of a new recurrence. */
export function createRecurrence(draft: Draft, task: Task, rule: RepeatRule): void {
  draft.put('recurrences', {
    id: task.id,
    ...getTemplate(task),
    checkpoints: readCheckpointTemplates(draft, task.id),
    ...rule,
    anchorDate: task.dueDate,
    anchorIndex: 0,
    skippedIndexes: [],
    createdAt: draft.context.timestamp,
    updatedAt: task.updatedAt,
  });
  draft.put('tasks', { ...task, recurrenceId: task.id, occurrenceIndex: 0 });
}

/**
 * Returns the anchor index for a schedule that restarts at `task`. Later occurrences keep their indexes when
 * each still has a counterpart; otherwise they are skipped and the new schedule continues with unused indexes.
 */
function reanchorRecurrence(draft: Draft, task: Occurrence, frequency: Frequency): number {
  const recurrence = draft.get('recurrences', task.recurrenceId);
  if (frequency === recurrence.frequency && task.occurrenceIndex >= recurrence.anchorIndex) {
    return task.occurrenceIndex;
  }
  const laterOccurrences = listLaterOccurrences(draft, task);
  skipTasks(draft, laterOccurrences.filter(isNotStarted));
  return Math.max(
    task.occurrenceIndex,
    recurrence.anchorIndex,
    ...recurrence.skippedIndexes,
    ...laterOccurrences.map((occurrence) => occurrence.occurrenceIndex),
  );
}

/** A new schedule must not generate tasks for the time that occurrences of the old one already cover. */
function skipCoveredPeriods(draft: Draft, recurrence: Recurrence, laterOccurrences: Occurrence[]): void {
  const lastCoveredDate = laterOccurrences
    .filter(({ occurrenceIndex }) => occurrenceIndex <= recurrence.anchorIndex)
    .reduce((latest, { dueDate }) => (dueDate > latest ? dueDate : latest), recurrence.anchorDate);
  const indexes: number[] = [];
  for (
    let index = recurrence.anchorIndex + 1;
    getOccurrenceDueDate(recurrence, index) <= lastCoveredDate;
    index++
  ) {
    indexes.push(index);
  }
  addSkippedIndexes(draft, recurrence.id, indexes);
}

/** Applies the edit that turned `previous` into `task` to the recurrence and its later occurrences. */
export function updateFollowingOccurrences(
  draft: Draft,
  previous: Occurrence,
  task: Task,
  rule: RepeatRule,
): void {
  const { frequency } = draft.get('recurrences', previous.recurrenceId);
  const hasNewSchedule = task.dueDate !== previous.dueDate || rule.frequency !== frequency;
  const anchor = hasNewSchedule
    ? { anchorDate: task.dueDate, anchorIndex: reanchorRecurrence(draft, previous, rule.frequency) }
    : {};
  const recurrence = draft.update('recurrences', previous.recurrenceId, {
    ...getTemplate(task),
    ...rule,
    ...anchor,
  });
  const laterOccurrences = listLaterOccurrences(draft, previous);
  applyRecurrence(draft, recurrence, laterOccurrences, hasNewSchedule);
  if (hasNewSchedule) skipCoveredPeriods(draft, recurrence, laterOccurrences);
}

/** Copies the checkpoints of `task` to the recurrence and its later occurrences. */
export function updateFollowingCheckpoints(draft: Draft, task: Occurrence): void {
  const checkpoints = readCheckpointTemplates(draft, task.id);
  const recurrence = draft.update('recurrences', task.recurrenceId, { checkpoints });
  // Started tasks keep their checkpoints, which may hold reviews.
  const laterTasks = listLaterOccurrences(draft, task).filter(isNotStarted);
  removeCheckpointsOfTasks(draft, new Set(laterTasks.map(({ id }) => id)));
  putCheckpointsFromTemplates(draft, recurrence, laterTasks);
}

/** Makes the task the last of its recurrence. Later occurrences that were already started are kept. */
export function stopRecurrence(task: Occurrence): Command {
  return (draft) => {
    const recurrence = draft.get('recurrences', task.recurrenceId);
    const endDate = getOccurrenceDueDate(recurrence, Math.max(task.occurrenceIndex, recurrence.anchorIndex));
    draft.update('recurrences', recurrence.id, { endDate });
    removeTasks(draft, listLaterOccurrences(draft, task).filter(isNotStarted));
  };
}
