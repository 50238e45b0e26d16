import type { BadgeProps } from '@/components/ui/Badge';
import { SOON_DAY_COUNT } from '@/constants/limits';
import type { Tone } from '@/constants/theme';
import { countDays, type LocalDateTime } from '@/domain/calendarDate';
import type { Task } from '@/domain/records';
import { getRemainingHours, isOpen, isPastDue } from '@/domain/task';
import type { Locale } from '@/locales/locale';

const STATUS_TONES: Record<Task['status'], Tone> = {
  not_started: 'subtext',
  in_progress: 'accent',
  done: 'done',
  archived: 'subtext',
};

export function getStatusBadge({ status }: Task, { t }: Locale): BadgeProps {
  return { label: t(`status.${status}`), tone: STATUS_TONES[status] };
}

export function formatDueDateTime({ dueDate, dueTime }: Task, locale: Locale): string {
  return [locale.formatDate(dueDate), dueTime && locale.formatTime(dueTime)].filter(Boolean).join(' ');
}

export function formatDue(task: Task, locale: Locale): string {
  return locale.t('task.due', { date: formatDueDateTime(task, locale) });
}

/** Returns a warning for an open task that is past due or due within 2 days, otherwise null. */
export function formatDueWarning(task: Task, now: LocalDateTime, { t }: Locale): string | null {
  const dayCount = countDays(now.date, task.dueDate);
  if (!isOpen(task) || dayCount > SOON_DAY_COUNT) return null;
  if (dayCount < 0) return t('task.overdueBy', { count: -dayCount });
  if (dayCount > 0) return t('task.dueIn', { count: dayCount });
  return t(isPastDue(task, now) ? 'task.pastDue' : 'task.dueToday');
}

export function formatEffort(task: Task, { t, formatHours }: Locale): string {
  if (task.status !== 'in_progress') return formatHours(task.effortHours);
  return t('task.hoursLeft', { hours: formatHours(getRemainingHours(task)) });
}

export function formatStart(task: Task, now: LocalDateTime, { t, formatDate }: Locale): string {
  if (task.startBy === now.date) return t('task.startToday');
  return t(task.startBy < now.date ? 'task.startWas' : 'task.startOn', {
    date: formatDate(task.startBy, 'short'),
  });
}

export function formatRelativeDays(dayCount: number, { t }: Locale): string {
  if (dayCount === 0) return t('common.today');
  if (Math.abs(dayCount) === 1) return t(dayCount > 0 ? 'common.tomorrow' : 'common.yesterday');
  return dayCount > 0 ? t('common.inDays', { count: dayCount }) : t('common.daysAgo', { count: -dayCount });
}
