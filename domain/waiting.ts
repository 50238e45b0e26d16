import { addDays, type CalendarDate } from './calendarDate';
import { compareStrings } from './collections';
import type { WaitingItem } from './records';
import { getWaitingRisk } from './risk';
import { createMatcher } from './search';
import { foldForSearch, getNameKey } from './text';

const DEFAULT_REPLY_DAY_COUNT = 3;
const NAME_SUGGESTION_COUNT = 6;

export type WaitingGroup = 'overdue' | 'dueSoon' | 'later' | 'received';

export function getWaitingGroup(item: WaitingItem, today: CalendarDate): WaitingGroup {
  if (item.status === 'received') return 'received';
  const risk = getWaitingRisk(item, today);
  if (!risk) return 'later';
  return risk.level === 'high' ? 'overdue' : 'dueSoon';
}

export function getDefaultExpectedDate(today: CalendarDate): CalendarDate {
  return addDays(today, DEFAULT_REPLY_DAY_COUNT);
}

/** Lists the distinct "Waiting on" names, most recently used first. */
export function listUsedNames(items: Iterable<WaitingItem>): string[] {
  const namesByKey = new Map<string, string>();
  const newestFirst = [...items].sort((first, second) => compareStrings(second.createdAt, first.createdAt));
  for (const { waitingOn } of newestFirst) {
    const key = getNameKey(waitingOn);
    if (key && !namesByKey.has(key)) namesByKey.set(key, waitingOn);
  }
  return [...namesByKey.values()];
}

export function suggestNames(usedNames: readonly string[], query: string): string[] {
  const isMatch = createMatcher(query);
  return usedNames
    .filter((name) => name !== query && isMatch(foldForSearch(name)))
    .slice(0, NAME_SUGGESTION_COUNT);
}
