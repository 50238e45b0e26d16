import { fromDayIndex, toDayIndex, type CalendarDate } from './calendarDate';
import { forecastDeficits, type ForecastDeficit } from './deficitForecast';
import type { Task, WaitingItem } from './records';
import type { WorkCalendar } from './workCalendar';
import type { WorkloadPlan } from './workload';
import { findLargestTask, getEarlyStartDate, listDeficits } from './workloadQueries';

/** A cause produces summaries on at most this many days, counted from the day it first holds. */
const MAX_DAYS_PER_CAUSE = 7;

/** In the order of the lines of a summary. */
export const SUMMARY_CAUSES = [
  'dueToday',
  'dueTomorrow',
  'overdueStart',
  'earlyStart',
  'deficit',
  'overdueReply',
] as const;

export type SummaryCause = (typeof SUMMARY_CAUSES)[number];
export type Summary = Partial<
  Record<SummaryCause, { firstTitle: string; recordCount: number; deficitHours?: number }>
>;

export interface SummaryInput {
  openTasks: readonly Task[];
  /** Not received. */
  waitingItems: readonly WaitingItem[];
  plan: WorkloadPlan;
  calendar: WorkCalendar;
  today: CalendarDate;
}

/** Uses the UTC date, which is within one day of the local date; it only bounds a summary window. */
function getTimestampDayIndex(timestamp: string): number {
  return toDayIndex(timestamp.slice(0, 10));
}

/** Lists the first days of each run of consecutive deficit days. */
function listDeficitDays({ plan, calendar, today }: SummaryInput): ForecastDeficit[] {
  const todayIndex = toDayIndex(today);
  // A current deficit cannot be older than the last edit of the tasks involved.
  const lastEditedAt = plan.entries
    .slice(0, listDeficits(plan).at(-1)?.entryCount ?? 0)
    .reduce((latest, { task }) => (task.updatedAt > latest ? task.updatedAt : latest), '');
  const lastEditIndex = lastEditedAt ? Math.min(getTimestampDayIndex(lastEditedAt), todayIndex) : todayIndex;
  const firstDayIndex = Math.max(todayIndex - MAX_DAYS_PER_CAUSE, lastEditIndex);

  let runStartIndex = firstDayIndex;
  return forecastDeficits(plan, calendar, today, firstDayIndex).filter(({ dayIndex }, index, deficits) => {
    if (deficits[index - 1]?.dayIndex !== dayIndex - 1) runStartIndex = dayIndex;
    return dayIndex < runStartIndex + MAX_DAYS_PER_CAUSE;
  });
}

/** The 7-day window decides whether a line appears. Its count includes records whose window has ended. */
function countAllOverdue(
  { openTasks, waitingItems }: SummaryInput,
  summaries: Map<CalendarDate, Summary>,
): void {
  const startDates = openTasks.filter((task) => task.status === 'not_started').map((task) => task.startBy);
  for (const [date, { overdueStart, overdueReply }] of summaries) {
    if (overdueStart) overdueStart.recordCount = startDates.filter((startBy) => startBy < date).length;
    if (overdueReply)
      overdueReply.recordCount = waitingItems.filter((item) => item.expectedDate < date).length;
  }
}

/** Returns the summary of each date from minDate to maxDate that has one, assuming the data does not change. */
export function buildSummaries(
  input: SummaryInput,
  minDate: CalendarDate,
  maxDate: CalendarDate,
): Map<CalendarDate, Summary> {
  const summaries = new Map<CalendarDate, Summary>();
  const minIndex = toDayIndex(minDate);
  const maxIndex = toDayIndex(maxDate);
  const addCause = (cause: SummaryCause, title: string, firstIndex: number, dayCount = 1): void => {
    const lastIndex = Math.min(firstIndex + dayCount - 1, maxIndex);
    for (let dayIndex = Math.max(firstIndex, minIndex); dayIndex <= lastIndex; dayIndex++) {
      const date = fromDayIndex(dayIndex);
      const summary = summaries.get(date) ?? {};
      (summary[cause] ??= { firstTitle: title, recordCount: 0 }).recordCount++;
      summaries.set(date, summary);
    }
  };

  for (const task of input.openTasks) {
    if (task.startBy > maxDate) continue;
    addCause('dueToday', task.title, toDayIndex(task.dueDate));
    addCause('dueTomorrow', task.title, toDayIndex(task.dueDate) - 1);
    if (task.status === 'not_started') {
      const firstIndex = Math.max(toDayIndex(task.startBy) + 1, getTimestampDayIndex(task.createdAt));
      addCause('overdueStart', task.title, firstIndex, MAX_DAYS_PER_CAUSE);
    }
  }
  for (const item of input.waitingItems) {
    // The first overdue day has the item's own follow-up reminder.
    const firstIndex = Math.max(toDayIndex(item.expectedDate) + 1, getTimestampDayIndex(item.createdAt));
    addCause('overdueReply', item.subject, firstIndex + 1, MAX_DAYS_PER_CAUSE - 1);
  }
  for (const entry of input.plan.entries) {
    const earlyStartDate = getEarlyStartDate(entry);
    if (earlyStartDate) addCause('earlyStart', entry.task.title, toDayIndex(earlyStartDate));
  }
  for (const { dayIndex, deficitHours, dueDate } of listDeficitDays(input)) {
    if (dayIndex < minIndex || dayIndex > maxIndex) continue;
    const date = fromDayIndex(dayIndex);
    const involved = input.plan.entries.filter(({ task }) => task.dueDate >= date && task.dueDate <= dueDate);
    const deficit = {
      firstTitle: findLargestTask(involved).title,
      recordCount: involved.length,
      deficitHours,
    };
    summaries.set(date, { ...summaries.get(date), deficit });
  }
  countAllOverdue(input, summaries);
  return summaries;
}
