import type { ReactElement } from 'react';

import { IconLabel } from '@/components/ui/IconLabel';
import { formatEarlyStartReason } from '@/components/workload/workloadText';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Task } from '@/domain/records';
import { UNITS_PER_HOUR } from '@/domain/workload';
import { findCompetingTask, getEarlyStartDate, isUsingBuffer } from '@/domain/workloadQueries';
import { selectPlan, selectPlanEntriesById, selectToday } from '@/store/selectors';

/** One line on a Home row when the workload plan does not let the task keep its own schedule. */
export function PlanNote({ task }: { task: Task }): ReactElement | null {
  const locale = useLocale();
  const { t, formatDate, formatHours } = locale;
  const today = useAppState(selectToday);
  const plan = useAppState(selectPlan);
  const entry = useAppState(selectPlanEntriesById).get(task.id);
  if (!entry) return null;

  const earlyStartDate = getEarlyStartDate(entry);
  if (earlyStartDate === today) {
    const reason = formatEarlyStartReason(task, findCompetingTask(plan, task), locale);
    return <IconLabel icon="call-merge" text={reason} />;
  }
  if (entry.deficitUnits > 0) {
    const hours = formatHours(entry.deficitUnits / UNITS_PER_HOUR);
    return <IconLabel icon="error-outline" tone="critical" text={t('workload.hoursShort', { hours })} />;
  }
  if (earlyStartDate) {
    return (
      <IconLabel
        icon="call-merge"
        text={t('workload.startEarlier', { date: formatDate(earlyStartDate, 'short') })}
      />
    );
  }
  if (task.status === 'in_progress' && isUsingBuffer(entry)) {
    return <IconLabel icon="hourglass-bottom" tone="watch" text={t('workload.usingBuffer')} />;
  }
  return null;
}
