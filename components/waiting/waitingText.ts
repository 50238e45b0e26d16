import { formatRelativeDays } from '@/components/task/taskText';
import type { BadgeProps } from '@/components/ui/Badge';
import { countDays, type CalendarDate } from '@/domain/calendarDate';
import type { WaitingItem } from '@/domain/records';
import { getWaitingRisk } from '@/domain/risk';
import { truncateText } from '@/domain/text';
import type { Locale } from '@/locales/locale';

export function getWaitingBadge(item: WaitingItem, today: CalendarDate, locale: Locale): BadgeProps {
  if (item.status === 'received') return { label: locale.t('waiting.received'), tone: 'done' };
  const dayCount = countDays(today, item.expectedDate);
  const label =
    dayCount < 0 ? locale.t('waiting.daysLate', { count: -dayCount }) : formatRelativeDays(dayCount, locale);
  return { label, tone: getWaitingRisk(item, today)?.level ?? 'subtext' };
}

export function formatExpected({ waitingOn, expectedDate }: WaitingItem, { t, formatDate }: Locale): string {
  const expected = t('waiting.expected', { date: formatDate(expectedDate, 'short') });
  return [truncateText(waitingOn), expected].filter(Boolean).join(' · ');
}

export function formatHistory({ sentDate, followUpCount }: WaitingItem, { t, formatDate }: Locale): string {
  const sent = t('waiting.sent', { date: formatDate(sentDate, 'short') });
  return followUpCount > 0 ? `${sent} · ${t('waiting.followUpCount', { count: followUpCount })}` : sent;
}

/** "Waiting on" is the user's private label for the recipient, so the message does not include it. */
export function formatFollowUpMessage({ subject, sentDate }: WaitingItem, { t, formatDate }: Locale): string {
  return t('waiting.message', { subject, date: formatDate(sentDate, 'short') });
}
