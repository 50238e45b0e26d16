import type { TFunction } from 'i18next';

import { toZonelessDate, type CalendarDate, type ClockTime } from '@/domain/calendarDate';
import { toLocalMilliseconds } from '@/domain/timeZone';

import { i18n } from './i18n';
import type { DeviceLocale, Language } from './types';

/** Each comment gives the result for en-US and for Korean. */
const DATE_STYLES = {
  /** Fri, Jan 15 · 1월 15일 (금) */
  standard: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 15 · 1월 15일 */
  short: { month: 'short', day: 'numeric' },
  /** Friday, Jan 15 · 1월 15일 금요일 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Friday, January 15 · 1월 15일 금요일 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Friday · 금요일 */
  weekday: { weekday: 'long' },
  /** F · 금 */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Locale {
  language: Language;
  /** BCP 47 tag. English follows the device's region. */
  tag: string;
  t: TFunction;
  /** Includes the year when it is not the current one. */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  formatTime: (time: ClockTime) => string;
  formatHours: (hours: number) => string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(tag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = tag + JSON.stringify(options);
  let formatter = formatters.get(key);
  if (!formatter) {
    // The values formatted here are zoneless, and UTC applies no offset to them.
    // The calendar is in the tag because Hermes on iOS ignores the `calendar` option.
    formatter = new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** Rounds to a tenth. A positive amount of work never reads as 0. */
export function roundHours(hours: number): number {
  return hours > 0 ? Math.max(0.1, Math.round(hours * 10) / 10) : 0;
}

export function detectLanguage({ languageCode }: DeviceLocale): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}

export function createLocale(language: Language, device: DeviceLocale, today: CalendarDate): Locale {
  const tag = language === 'ko' ? 'ko-KR' : `en-${device.regionCode || 'US'}`;
  const t = i18n.getFixedT(language);
  return {
    language,
    tag,
    t,
    formatDate(date, style = 'standard') {
      const options: Intl.DateTimeFormatOptions = DATE_STYLES[style];
      const year = options.day && date.slice(0, 4) !== today.slice(0, 4) ? 'numeric' : undefined;
      return getFormatter(tag, { ...options, year }).format(toZonelessDate(date).getTime());
    },
    formatTime(time) {
      const hourCycle = device.uses24HourClock ? 'h23' : 'h12';
      const formatter = getFormatter(tag, { hour: 'numeric', minute: '2-digit', hourCycle });
      return formatter.format(toLocalMilliseconds({ date: today, time }));
    },
    formatHours: (hours) => t('unit.hours', { value: roundHours(hours) }),
  };
}
