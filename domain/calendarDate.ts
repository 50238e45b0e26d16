import { UTCDateMini } from '@date-fns/utc';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** `YYYY-MM-DD`. String comparison is chronological. */
export type CalendarDate = string;

/** `HH:mm`. String comparison is chronological. */
export type ClockTime = string;

export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

export const DAYS_PER_WEEK = 7;

/** Day index 0. It is a Monday, so a day index modulo 7 is the weekday. */
const EPOCH = new UTCDateMini(1999, 11, 27);

// Thousands of records share a few hundred dates, so each conversion is computed once.
const dayIndexCache = new Map<CalendarDate, number>();
const dateCache = new Map<number, CalendarDate>();

/** Returns a Date for arithmetic and formatting whose fields ignore the device time zone. It is not an instant. */
export function toZonelessDate(date: CalendarDate): Date {
  return new UTCDateMini(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

function fromZonelessDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function toDayIndex(date: CalendarDate): number {
  let dayIndex = dayIndexCache.get(date);
  if (dayIndex === undefined) {
    dayIndex = differenceInCalendarDays(toZonelessDate(date), EPOCH);
    dayIndexCache.set(date, dayIndex);
  }
  return dayIndex;
}

export function fromDayIndex(dayIndex: number): CalendarDate {
  let date = dateCache.get(dayIndex);
  if (date === undefined) {
    date = fromZonelessDate(addDaysToDate(EPOCH, dayIndex));
    dateCache.set(dayIndex, date);
  }
  return date;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekday(dayIndex: number): number {
  return ((dayIndex % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** Clamps the day to the end of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromZonelessDate(addMonthsToDate(toZonelessDate(date), monthCount));
}

/** Returns a negative count when `to` is before `from`. */
export function countDays(from: CalendarDate, to: CalendarDate): number {
  return toDayIndex(to) - toDayIndex(from);
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekday(toDayIndex(date)));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function listDates(firstDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDate, offset));
}

export function clampDate(date: CalendarDate, min: CalendarDate, max: CalendarDate): CalendarDate {
  if (date < min) return min;
  return date > max ? max : date;
}
