import { fromDayIndex, toDayIndex, type CalendarDate, type LocalDateTime } from './calendarDate';
import { appendToGroup, compareStrings } from './collections';
import type { Task } from './records';
import { getRemainingHours, isPastDue } from './task';
import type { WorkCalendar } from './workCalendar';

/** Effort in half hours times progress in whole percent is an integer count of these units. */
export const UNITS_PER_HOUR = 200;

/** A due day is not usable for work when the due time is earlier than this. */
const MIN_USABLE_DUE_TIME = '12:00';

/** A slot is a work day. Slot 0 is the first work day from today; a negative slot is in the past. */
export interface PlanEntry {
  task: Task;
  remainingUnits: number;
  /** The part of remainingUnits that does not fit before the due date. */
  deficitUnits: number;
  lastUsableSlot: number;
  slotBeforeDue: number;
  /** The last slot that the task may occupy, between the buffered slot and lastUsableSlot. */
  deadlineSlot: number;
  recommendedStartDate: CalendarDate | null;
}

export interface Allocation {
  task: Task;
  hours: number;
}

export interface WorkloadPlan {
  /** Ordered by last usable day, due date and id. */
  entries: PlanEntry[];
  allocationsByDate: ReadonlyMap<CalendarDate, Allocation[]>;
}

function getPlacedUnits(entry: PlanEntry): number {
  return entry.remainingUnits - entry.deficitUnits;
}

/** Returns the day index of each slot, and for each day from today the number of slots before it. */
function listSlots(
  todayIndex: number,
  lastDayIndex: number,
  calendar: WorkCalendar,
): { slotDays: number[]; slotCountBefore: number[] } {
  const slotDays: number[] = [];
  const slotCountBefore: number[] = [];
  for (let dayIndex = todayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    slotCountBefore.push(slotDays.length);
    if (calendar.isWorkDay(dayIndex)) slotDays.push(dayIndex);
  }
  return { slotDays, slotCountBefore };
}

function createEntry(task: Task, slotBeforeDue: number, calendar: WorkCalendar): PlanEntry {
  const isDueDayUsable =
    calendar.isWorkDay(toDayIndex(task.dueDate)) &&
    (task.dueTime === null || task.dueTime >= MIN_USABLE_DUE_TIME);
  const lastUsableSlot = isDueDayUsable ? slotBeforeDue + 1 : slotBeforeDue;
  return {
    task,
    remainingUnits: Math.round(getRemainingHours(task) * UNITS_PER_HOUR),
    deficitUnits: 0,
    lastUsableSlot,
    slotBeforeDue,
    deadlineSlot: lastUsableSlot,
    recommendedStartDate: null,
  };
}

function compareEntries(first: PlanEntry, second: PlanEntry): number {
  return (
    first.lastUsableSlot - second.lastUsableSlot ||
    compareStrings(first.task.dueDate, second.task.dueDate) ||
    compareStrings(first.task.id, second.task.id)
  );
}

/** Work beyond the cumulative capacity up to an entry's last usable slot is that entry's deficit. */
function assignDeficits(entries: PlanEntry[], slotUnits: number): void {
  let placedUnits = 0;
  for (const entry of entries) {
    const freeUnits = (entry.lastUsableSlot + 1) * slotUnits - placedUnits;
    entry.deficitUnits = Math.max(0, entry.remainingUnits - freeUnits);
    placedUnits += getPlacedUnits(entry);
  }
}

/** Moves each deadline earlier while all work still fits: first off the due day, then by the buffer. */
function advanceDeadlines(entries: PlanEntry[], slotCount: number, slotUnits: number): void {
  const unitsDueAt = new Array<number>(slotCount).fill(0);
  for (const entry of entries) unitsDueAt[entry.deadlineSlot]! += getPlacedUnits(entry);

  // slackUnits[slot] is the capacity up to that slot minus the work that must be finished by it.
  let cumulativeSlack = 0;
  const slackUnits = unitsDueAt.map((units) => (cumulativeSlack += slotUnits - units));

  const advanceDeadline = (entry: PlanEntry, targetSlot: number): void => {
    const units = getPlacedUnits(entry);
    while (entry.deadlineSlot > Math.max(targetSlot, 0) && slackUnits[entry.deadlineSlot - 1]! >= units) {
      entry.deadlineSlot--;
      slackUnits[entry.deadlineSlot]! -= units;
    }
  };
  for (const entry of entries) advanceDeadline(entry, entry.slotBeforeDue);
  for (const entry of entries) advanceDeadline(entry, entry.slotBeforeDue - entry.task.bufferDays);
}

/** Fills the slots backward, latest deadline first, and sets each entry's recommendedStartDate. */
function allocateBackward(
  entries: PlanEntry[],
  slotDays: number[],
  slotUnits: number,
): Map<CalendarDate, Allocation[]> {
  const allocationsByDate = new Map<CalendarDate, Allocation[]>();
  const latestFirst = [...entries]
    .sort((first, second) => first.deadlineSlot - second.deadlineSlot)
    .reverse();

  // The work days form one axis of units; everything from endUnit onward is allocated or unusable.
  let endUnit = Infinity;
  for (const entry of latestFirst) {
    endUnit = Math.min(endUnit, (entry.deadlineSlot + 1) * slotUnits);
    const startUnit = endUnit - getPlacedUnits(entry);
    while (endUnit > startUnit) {
      const slot = Math.ceil(endUnit / slotUnits) - 1;
      const units = endUnit - Math.max(startUnit, slot * slotUnits);
      const date = fromDayIndex(slotDays[slot]!);
      appendToGroup(allocationsByDate, date, { task: entry.task, hours: units / UNITS_PER_HOUR });
      entry.recommendedStartDate = date;
      endUnit -= units;
    }
  }
  for (const allocations of allocationsByDate.values()) allocations.reverse();
  return allocationsByDate;
}

/** Places the remaining hours of the open tasks that are not past due, as late as their deadlines allow. */
export function planWorkload(
  openTasks: readonly Task[],
  calendar: WorkCalendar,
  now: LocalDateTime,
): WorkloadPlan {
  const tasks = openTasks.filter((task) => task.progressPercent < 100 && !isPastDue(task, now));
  const todayIndex = toDayIndex(now.date);
  const lastDueDate = tasks.reduce(
    (latest, task) => (task.dueDate > latest ? task.dueDate : latest),
    now.date,
  );
  const { slotDays, slotCountBefore } = listSlots(todayIndex, toDayIndex(lastDueDate), calendar);
  const slotUnits = calendar.focusHoursPerDay * UNITS_PER_HOUR;

  const entries = tasks
    .map((task) => createEntry(task, slotCountBefore[toDayIndex(task.dueDate) - todayIndex]! - 1, calendar))
    .sort(compareEntries);
  assignDeficits(entries, slotUnits);

  const placedEntries = entries.filter((entry) => getPlacedUnits(entry) > 0);
  advanceDeadlines(placedEntries, slotDays.length, slotUnits);
  return { entries, allocationsByDate: allocateBackward(placedEntries, slotDays, slotUnits) };
}
