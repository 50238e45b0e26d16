import type { NoticeProps } from '@/components/ui/Notice';
import type { Task } from '@/domain/records';
import { truncateText } from '@/domain/text';
import type { Deficit, EarlyStart, TaskOutlook } from '@/domain/workloadQueries';
import type { Locale } from '@/locales/locale';

export function formatDeficit({ deficitHours, dueDate, hasUsableDay }: Deficit, locale: Locale): string {
  const { t, formatHours, formatDate } = locale;
  if (!hasUsableDay) return t('workload.noWorkDay');
  return t('workload.deficit', { hours: formatHours(deficitHours), date: formatDate(dueDate) });
}

export function formatEarlyStartReason(task: Task, competingTask: Task | undefined, locale: Locale): string {
  const date = locale.formatDate(task.startBy, 'short');
  if (!competingTask) return locale.t('workload.earlyReasonGeneral', { date });
  return locale.t('workload.earlyReason', { date, title: truncateText(competingTask.title) });
}

function describeEarlyStart(
  { task, recommendedStartDate, competingTask }: EarlyStart,
  locale: Locale,
): NoticeProps {
  return {
    tone: 'high',
    icon: 'warning-amber',
    title: locale.t('workload.startEarlier', { date: locale.formatDate(recommendedStartDate) }),
    message: formatEarlyStartReason(task, competingTask, locale),
  };
}

export function describeOutlook(outlook: TaskOutlook, locale: Locale): NoticeProps {
  const { t } = locale;
  switch (outlook.type) {
    case 'deficit':
      return {
        tone: 'critical',
        icon: 'error-outline',
        title: formatDeficit(outlook.deficit, locale),
        message: t('workload.deficitAdvice'),
      };
    case 'earlyStart':
      return describeEarlyStart(outlook.earlyStart, locale);
    case 'usingBuffer':
      return {
        tone: 'watch',
        icon: 'hourglass-bottom',
        title: t('workload.usingBuffer'),
        message: t('workload.usingBufferMessage'),
      };
  }
}
