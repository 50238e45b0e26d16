import { addDays, countDays, listDates, toDayIndex, type CalendarDate } from './calendarDate';
import { compareStrings, sumBy } from './collections';
import type { Task } from './records';
import type { WorkCalendar } from './workCalendar';
import { UNITS_PER_HOUR, type Allocation, type PlanEntry, type WorkloadPlan } from './workload';

export interface Deficit {
  dueDate: CalendarDate;
  /** The hours that do not fit by dueDate, including those of earlier due dates. */
  deficitHours: number;
  hasUsableDay: boolean;
  /** The first entryCount entries of the plan compete for the days up to dueDate. */
  entryCount: number;
}

export interface EarlyStart {
  task: Task;
  recommendedStartDate: CalendarDate;
  /** A task that occupies the days from this task's own start date. */
  competingTask: Task | undefined;
}

export type TaskOutlook =
  | { type: 'deficit'; deficit: Deficit }
  | { type: 'earlyStart'; earlyStart: EarlyStart }
  | { type: 'usingBuffer' };

export interface WorkloadDay {
  date: CalendarDate;
  isWorkDay: boolean;
  hours: number;
  allocations: Allocation[];
}

/** Lists one deficit per due date that cannot be met, in date order. */
export function listDeficits(plan: WorkloadPlan): Deficit[] {
  const deficits: Deficit[] = [];
  let totalUnits = 0;
  plan.entries.forEach(({ task, deficitUnits, lastUsableSlot }, index) => {
    if (deficitUnits === 0) return;
    totalUnits += deficitUnits;
    const hasUsableDay = lastUsableSlot >= 0;
    const previous = deficits.at(-1);
    if (previous?.dueDate === task.dueDate && previous.hasUsableDay === hasUsableDay) deficits.pop();
    deficits.push({
      dueDate: task.dueDate,
      deficitHours: totalUnits / UNITS_PER_HOUR,
      hasUsableDay,
      entryCount: index + 1,
    });
  });
  return deficits;
}

/** Returns the recommended start date of a not-started task when it precedes the task's own start date. */
export function getEarlyStartDate({ task, recommendedStartDate }: PlanEntry): CalendarDate | null {
  const isEarly =
    task.status === 'not_started' && recommendedStartDate !== null && recommendedStartDate < task.startBy;
  return isEarly ? recommendedStartDate : null;
}

export function findCompetingTask(plan: WorkloadPlan, task: Task): Task | undefined {
  return listDates(task.startBy, countDays(task.startBy, task.dueDate) + 1)
    .flatMap((date) => plan.allocationsByDate.get(date) ?? [])
    .find((allocation) => allocation.task.id !== task.id)?.task;
}

function getEarlyStart(plan: WorkloadPlan, entry: PlanEntry): EarlyStart | null {
  const recommendedStartDate = getEarlyStartDate(entry);
  if (!recommendedStartDate) return null;
  return { task: entry.task, recommendedStartDate, competingTask: findCompetingTask(plan, entry.task) };
}

/** Returns the most serious effect of the plan on one task, or null when its own schedule holds. */
export function getTaskOutlook(plan: WorkloadPlan, taskId: string): TaskOutlook | null {
  const index = plan.entries.findIndex((entry) => entry.task.id === taskId);
  const entry = plan.entries[index];
  if (!entry) return null;

  const deficit = listDeficits(plan).find(({ entryCount }) => entryCount > index);
  if (deficit) return { type: 'deficit', deficit };

  const earlyStart = getEarlyStart(plan, entry);
  if (earlyStart) return { type: 'earlyStart', earlyStart };

  return isUsingBuffer(entry) ? { type: 'usingBuffer' } : null;
}

export function isUsingBuffer({ task, deadlineSlot, slotBeforeDue }: PlanEntry): boolean {
  return task.bufferDays > 0 && deadlineSlot > slotBeforeDue - task.bufferDays;
}

/** Returns the task with the most remaining work. `entries` must not be empty. */
export function findLargestTask(entries: readonly PlanEntry[]): Task {
  return entries.reduce((largest, entry) => (entry.remainingUnits > largest.remainingUnits ? entry : largest))
    .task;
}

/** Sums in integer units, so that a full day equals the daily focus hours exactly. */
export function sumHours(items: readonly { hours: number }[]): number {
  return sumBy(items, ({ hours }) => Math.round(hours * UNITS_PER_HOUR)) / UNITS_PER_HOUR;
}

export function getWorkloadDay(plan: WorkloadPlan, calendar: WorkCalendar, date: CalendarDate): WorkloadDay {
  const allocations = plan.allocationsByDate.get(date) ?? [];
  return { date, isWorkDay: calendar.isWorkDay(toDayIndex(date)), hours: sumHours(allocations), allocations };
}

/** Returns the last date of the run of full work days that begins today, or null when today is not full. */
export function findLastFullDate(
  plan: WorkloadPlan,
  calendar: WorkCalendar,
  today: CalendarDate,
): CalendarDate | null {
  const lastDueDate = plan.entries.at(-1)?.task.dueDate ?? today;
  let lastFullDate: CalendarDate | null = null;
  for (let date = today; date <= lastDueDate; date = addDays(date, 1)) {
    const day = getWorkloadDay(plan, calendar, date);
    if (day.hours === calendar.focusHoursPerDay) lastFullDate = date;
    else if (day.isWorkDay || date === today) break;
  }
  return lastFullDate;
}

/** Returns the first date from fromDate that has work planned. */
export function findNextPlannedDate(plan: WorkloadPlan, fromDate: CalendarDate): CalendarDate | undefined {
  return [...plan.allocationsByDate.keys()].filter((date) => date >= fromDate).sort()[0];
}

/** Returns the first early start from fromDate. */
export function findNextEarlyStart(plan: WorkloadPlan, fromDate: CalendarDate): EarlyStart | null {
  const [entry] = plan.entries
    .filter((candidate) => (getEarlyStartDate(candidate) ?? '') >= fromDate)
    .sort((first, second) => compareStrings(first.recommendedStartDate!, second.recommendedStartDate!));
  return entry ? getEarlyStart(plan, entry) : null;
}
