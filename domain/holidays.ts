import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import type { CalendarDate } from './calendarDate';

/** Korean public holidays, substitutes included: date to official Korean names, in date order. */
export const KOREAN_HOLIDAYS: ReadonlyMap<CalendarDate, readonly string[]> = new Map(
  Object.values(holidaysByYear)
    .flatMap((holidays) => Object.entries<readonly string[]>(holidays))
    .sort(([first], [second]) => (first < second ? -1 : 1)),
);

export const LAST_HOLIDAY_YEAR = Math.max(...[...KOREAN_HOLIDAYS.keys()].map((date) => parseInt(date, 10)));
