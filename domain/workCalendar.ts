import { LIMITS } from '@/constants/limits';

import { fromDayIndex, getWeekday, toDayIndex, type CalendarDate } from './calendarDate';
import { KOREAN_HOLIDAYS } from './holidays';
import type { NonWorkingRange, Settings } from './records';

const SATURDAY = 5;

export type PlanningSettings = Pick<Settings, 'focusHoursPerDay' | 'countWeekends' | 'skipKoreanHolidays'>;

export interface WorkCalendar {
  focusHoursPerDay: number;
  isWorkDay: (dayIndex: number) => boolean;
}

export function createWorkCalendar(
  { focusHoursPerDay, countWeekends, skipKoreanHolidays }: PlanningSettings,
  nonWorkingDays: Iterable<Pick<NonWorkingRange, 'startDate' | 'endDate'>>,
): WorkCalendar {
  const isDayOff = new Uint8Array(toDayIndex(LIMITS.maxDate) + 1);
  for (const { startDate, endDate } of nonWorkingDays) {
    isDayOff.fill(1, toDayIndex(startDate), toDayIndex(endDate) + 1);
  }
  if (skipKoreanHolidays) {
    for (const date of KOREAN_HOLIDAYS.keys()) isDayOff[toDayIndex(date)] = 1;
  }
  return {
    focusHoursPerDay,
    isWorkDay: (dayIndex) => !isDayOff[dayIndex] && (countWeekends || getWeekday(dayIndex) < SATURDAY),
  };
}

/** Lists the work days from firstDate up to, but not including, endDate. */
export function listWorkDays(
  calendar: WorkCalendar,
  firstDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const workDays: CalendarDate[] = [];
  const endIndex = toDayIndex(endDate);
  for (let dayIndex = toDayIndex(firstDate); dayIndex < endIndex; dayIndex++) {
    if (calendar.isWorkDay(dayIndex)) workDays.push(fromDayIndex(dayIndex));
  }
  return workDays;
}
