import { LIMITS } from '@/constants/limits';

import { clampDate, type CalendarDate } from './calendarDate';
import { compareStrings, groupBy } from './collections';
import type { Checkpoint, Task } from './records';
import { countWorkDaysNeeded } from './startDate';
import { listWorkDays, type WorkCalendar } from './workCalendar';

const MAX_PROPOSAL_COUNT = 5;

export type CheckpointsByTask = ReadonlyMap<string, readonly Checkpoint[]>;
export type ProposedCheckpoint = Pick<Checkpoint, 'date' | 'targetPercent'>;

/** Each task's checkpoints are ordered by date, then by target. */
export function groupCheckpointsByTask(checkpoints: Iterable<Checkpoint>): CheckpointsByTask {
  const groups = groupBy(checkpoints, (checkpoint) => checkpoint.taskId);
  for (const group of groups.values()) {
    group.sort(
      (first, second) =>
        compareStrings(first.date, second.date) ||
        first.targetPercent - second.targetPercent ||
        compareStrings(first.id, second.id),
    );
  }
  return groups;
}

/** Returns startBy, unless that precedes the earliest accepted date. */
export function getMinCheckpointDate(task: Pick<Task, 'startBy'>): CalendarDate {
  return task.startBy < LIMITS.minDate ? LIMITS.minDate : task.startBy;
}

export function isInTaskRange(date: CalendarDate, task: Task): boolean {
  return date >= task.startBy && date <= task.dueDate;
}

export function isMissed(checkpoint: Checkpoint, today: CalendarDate): boolean {
  const { date, actualPercent, targetPercent } = checkpoint;
  return date < today && (actualPercent === null || actualPercent < targetPercent);
}

function spaceEvenly(
  dateCount: number,
  firstDate: CalendarDate,
  endDate: CalendarDate,
  calendar: WorkCalendar,
): CalendarDate[] {
  const workDays = listWorkDays(calendar, firstDate, endDate);
  return Array.from(
    { length: dateCount },
    (_, index) => workDays[Math.floor((workDays.length * (index + 1)) / (dateCount + 1))] ?? firstDate,
  );
}

export function proposeCheckpoints(task: Task, calendar: WorkCalendar): ProposedCheckpoint[] {
  const halfWorkDayCount = Math.floor(countWorkDaysNeeded(task.effortHours, calendar) / 2);
  const checkpointCount = Math.min(MAX_PROPOSAL_COUNT, Math.max(1, halfWorkDayCount));
  return spaceEvenly(checkpointCount, getMinCheckpointDate(task), task.dueDate, calendar).map(
    (date, index) => ({
      date,
      targetPercent: Math.round((100 * (index + 1)) / (checkpointCount + 1)),
    }),
  );
}

/** Proposes one more checkpoint, halfway between the last one and the due date. */
export function proposeNextCheckpoint(
  task: Task,
  last: Checkpoint,
  calendar: WorkCalendar,
): ProposedCheckpoint {
  const [date = task.dueDate] = spaceEvenly(1, last.date, task.dueDate, calendar);
  return { date, targetPercent: Math.round((last.targetPercent + 100) / 2) };
}

/** Clamps the fixed checkpoints into the range, and spaces each run of the others between its fixed neighbours. */
function placeCheckpoints(
  checkpoints: readonly Checkpoint[],
  task: Task,
  calendar: WorkCalendar,
  isFixed: (checkpoint: Checkpoint) => boolean,
): CalendarDate[] {
  const minDate = getMinCheckpointDate(task);
  const dates: CalendarDate[] = [];
  const spaceUpTo = (endIndex: number, endDate: CalendarDate): void => {
    dates.push(...spaceEvenly(endIndex - dates.length, dates.at(-1) ?? minDate, endDate, calendar));
  };
  checkpoints.forEach((checkpoint, index) => {
    if (!isFixed(checkpoint)) return;
    const fixedDate = clampDate(checkpoint.date, minDate, task.dueDate);
    spaceUpTo(index, fixedDate);
    dates.push(fixedDate);
  });
  spaceUpTo(checkpoints.length, task.dueDate);
  return dates;
}

/**
 * Returns a date inside the task's range for each of the ordered checkpoints, preserving their order.
 * Those already inside keep their dates, unless that would put two checkpoints on one day.
 */
export function fitCheckpointDates(
  checkpoints: readonly Checkpoint[],
  task: Task,
  calendar: WorkCalendar,
): CalendarDate[] {
  const isReviewed = (checkpoint: Checkpoint): boolean => checkpoint.actualPercent !== null;
  const dates = placeCheckpoints(
    checkpoints,
    task,
    calendar,
    (checkpoint) => isReviewed(checkpoint) || isInTaskRange(checkpoint.date, task),
  );
  const hasNewCollision = new Set(dates).size < new Set(checkpoints.map(({ date }) => date)).size;
  return hasNewCollision ? placeCheckpoints(checkpoints, task, calendar, isReviewed) : dates;
}
