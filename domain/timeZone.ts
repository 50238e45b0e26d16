import { toZonelessDate, type LocalDateTime } from './calendarDate';

// These conversions take the zone as a parameter because Hermes' Date keeps the zone that the process started
// in. They use only numeric Intl fields; @date-fns/tz depends on timeZoneName: 'longOffset'.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const formatters = new Map<string, Intl.DateTimeFormat>();
// Every commit converts the same reminder dates, and each conversion takes several Intl calls.
const instantCache = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns milliseconds since 1970-01-01 00:00 on the same local clock. */
export function toLocalMilliseconds({ date, time }: LocalDateTime): number {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return toZonelessDate(date).getTime() + minuteOfDay * MINUTE_MS;
}

function computeInstant(dateTime: LocalDateTime, timeZone: string): number {
  const localMs = toLocalMilliseconds(dateTime);
  const getOffset = (instant: number): number =>
    toLocalMilliseconds(toLocalDateTime(instant, timeZone)) - instant;
  const offsetBefore = getOffset(localMs - DAY_MS);
  const offsetAfter = getOffset(localMs + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find((offset) => getOffset(localMs - offset) === offset);
  return localMs - (validOffset ?? offsetBefore);
}

/** A time that occurs twice resolves to its first instant; a skipped time moves forward by the gap. */
export function toInstant(dateTime: LocalDateTime, timeZone: string): number {
  const key = `${dateTime.date} ${dateTime.time} ${timeZone}`;
  if (!instantCache.has(key)) instantCache.set(key, computeInstant(dateTime, timeZone));
  return instantCache.get(key)!;
}
