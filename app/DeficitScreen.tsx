import { useMemo, type ReactElement } from 'react';

import { TaskListRow } from '@/components/task/TaskListRow';
import { formatDue, formatEffort } from '@/components/task/taskText';
import { BackBar } from '@/components/ui/BackBar';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { IconLabel } from '@/components/ui/IconLabel';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { describeOutlook } from '@/components/workload/workloadText';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { UNITS_PER_HOUR, type PlanEntry } from '@/domain/workload';
import { selectDeficits, selectPlan } from '@/store/selectors';

/** Lists the tasks that compete for the days up to the last due date that cannot be met. */
export function DeficitScreen(): ReactElement {
  const locale = useLocale();
  const { t, formatHours } = locale;
  const plan = useAppState(selectPlan);
  const deficit = useAppState(selectDeficits).at(-1);
  const entries = useMemo(() => plan.entries.slice(0, deficit?.entryCount ?? 0), [plan, deficit]);

  const renderEntry = ({ task, deficitUnits, lastUsableSlot }: PlanEntry): ReactElement => (
    <TaskListRow
      task={task}
      subtitle={`${formatDue(task, locale)} · ${formatEffort(task, locale)}`}
      trailing={
        deficitUnits > 0 && (
          <Badge
            tone="critical"
            label={t('workload.hoursShort', { hours: formatHours(deficitUnits / UNITS_PER_HOUR) })}
          />
        )
      }
    >
      {lastUsableSlot < 0 && <IconLabel icon="event-busy" tone="critical" text={t('workload.noWorkDay')} />}
    </TaskListRow>
  );

  const header = (
    <>
      <ScreenTitle title={t('workload.deficitTitle')} subtitle={deficit && t('workload.deficitSubtitle')} />
      {deficit && <Notice {...describeOutlook({ type: 'deficit', deficit }, locale)} />}
    </>
  );

  return (
    <Screen header={<BackBar />}>
      <List
        items={entries}
        getKey={({ task }) => task.id}
        renderItem={renderEntry}
        header={header}
        empty={
          <EmptyState
            icon="task-alt"
            tone="done"
            title={t('workload.fitsTitle')}
            message={t('workload.fitsMessage')}
          />
        }
      />
    </Screen>
  );
}
