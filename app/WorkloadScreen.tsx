import { useState, type ReactElement } from 'react';

import { TaskListRow } from '@/components/task/TaskListRow';
import { formatDue } from '@/components/task/taskText';
import { AppText } from '@/components/ui/AppText';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle, SectionHeader } from '@/components/ui/Headings';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { DeficitNotice } from '@/components/workload/DeficitNotice';
import { WeekChart } from '@/components/workload/WeekChart';
import { formatEarlyStartReason } from '@/components/workload/workloadText';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { CalendarDate } from '@/domain/calendarDate';
import { truncateText } from '@/domain/text';
import type { Allocation } from '@/domain/workload';
import { findNextEarlyStart, findNextPlannedDate, getWorkloadDay } from '@/domain/workloadQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectCalendar, selectPlan, selectToday } from '@/store/selectors';

function EarlyStartNotice({ fromDate }: { fromDate: CalendarDate }): ReactElement | null {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const earlyStart = findNextEarlyStart(useAppState(selectPlan), fromDate);
  if (!earlyStart) return null;
  const { task, recommendedStartDate, competingTask } = earlyStart;
  return (
    <Notice
      tone="high"
      icon="warning-amber"
      title={locale.t('workload.startTaskOn', {
        title: truncateText(task.title),
        date: locale.formatDate(recommendedStartDate),
      })}
      message={formatEarlyStartReason(task, competingTask, locale)}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}

export function WorkloadScreen(): ReactElement {
  const locale = useLocale();
  const { t, formatDate, formatHours } = locale;
  const today = useAppState(selectToday);
  const plan = useAppState(selectPlan);
  const calendar = useAppState(selectCalendar);
  const [chosenDate, setChosenDate] = useState(today);
  const day = getWorkloadDay(plan, calendar, chosenDate < today ? today : chosenDate);
  const nextPlannedDate = findNextPlannedDate(plan, day.date);

  const renderAllocation = ({ task, hours }: Allocation): ReactElement => (
    <TaskListRow
      task={task}
      subtitle={formatDue(task, locale)}
      trailing={<AppText preset="heading">{formatHours(hours)}</AppText>}
    />
  );

  const header = (
    <>
      <ScreenTitle
        title={t('workload.title')}
        subtitle={t('workload.subtitle', { hours: formatHours(calendar.focusHoursPerDay) })}
      />
      <WeekChart selectedDate={day.date} onSelectDate={setChosenDate} />
      <DeficitNotice />
      <EarlyStartNotice fromDate={day.date} />
      {day.hours > 0 && (
        <SectionHeader
          title={day.date === today ? t('common.today') : formatDate(day.date, 'long')}
          detail={formatHours(day.hours)}
        />
      )}
    </>
  );

  const empty = (
    <EmptyState
      title={t(day.isWorkDay ? 'workload.emptyTitle' : 'workload.dayOff')}
      message={t('workload.emptyMessage', { date: formatDate(day.date) })}
    >
      {nextPlannedDate && (
        <Button
          variant="tinted"
          label={t('workload.goToNext', { date: formatDate(nextPlannedDate) })}
          onPress={() => setChosenDate(nextPlannedDate)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen header={<BackBar />}>
      <List
        items={day.allocations}
        getKey={({ task }) => task.id}
        renderItem={renderAllocation}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
