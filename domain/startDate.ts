import {
  addDays,
  addMonths,
  fromDayIndex,
  getWeekStart,
  toDayIndex,
  type CalendarDate,
} from './calendarDate';
import { KOREAN_HOLIDAYS } from './holidays';
import type { Task } from './records';
import { listWorkDays, type WorkCalendar } from './workCalendar';

export type TaskSchedule = Pick<Task, 'dueDate' | 'effortHours' | 'bufferDays'>;

export function countWorkDaysNeeded(effortHours: number, calendar: WorkCalendar): number {
  return Math.ceil(effortHours / calendar.focusHoursPerDay);
}

/** Counts the work days needed plus the buffer days backward from dueDate, which is not itself counted. */
export function computeStartBy(schedule: TaskSchedule, calendar: WorkCalendar): CalendarDate {
  let remainingDayCount = countWorkDaysNeeded(schedule.effortHours, calendar) + schedule.bufferDays;
  let dayIndex = toDayIndex(schedule.dueDate);
  while (remainingDayCount > 0) {
    dayIndex--;
    if (calendar.isWorkDay(dayIndex)) remainingDayCount--;
  }
  return fromDayIndex(dayIndex);
}

export interface ScheduleDay {
  date: CalendarDate;
  kind: 'work' | 'buffer' | 'due';
}

/** Lists the work days, the buffer days and the due day, in date order. */
export function listScheduleDays(schedule: TaskSchedule, calendar: WorkCalendar): ScheduleDay[] {
  const workDayCount = countWorkDaysNeeded(schedule.effortHours, calendar);
  const days = listWorkDays(calendar, computeStartBy(schedule, calendar), schedule.dueDate).map(
    (date, index): ScheduleDay => ({ date, kind: index < workDayCount ? 'work' : 'buffer' }),
  );
  return [...days, { date: schedule.dueDate, kind: 'due' }];
}

/** Returns the first Korean public holiday that the schedule counts as a work or buffer day. */
export function findScheduledHoliday(
  schedule: TaskSchedule,
  calendar: WorkCalendar,
): CalendarDate | undefined {
  return listScheduleDays(schedule, calendar).find(
    (day) => day.kind !== 'due' && KOREAN_HOLIDAYS.has(day.date),
  )?.date;
}

export interface DueDatePreset {
  key: 'tomorrow' | 'friday' | 'nextFriday' | 'inAMonth';
  date: CalendarDate;
}

export function listDueDatePresets(today: CalendarDate): DueDatePreset[] {
  const tomorrow = addDays(today, 1);
  const friday = addDays(getWeekStart(today), 4);
  const presets: DueDatePreset[] = [
    { key: 'tomorrow', date: tomorrow },
    { key: 'friday', date: friday },
    { key: 'nextFriday', date: addDays(friday, 7) },
    { key: 'inAMonth', date: addMonths(today, 1) },
  ];
  return presets.filter((preset) => preset.key !== 'friday' || friday > tomorrow);
}
