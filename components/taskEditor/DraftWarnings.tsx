import { memo, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/Field';
import { IconLabel } from '@/components/ui/IconLabel';
import { WrapRow } from '@/components/ui/Stack';
import { describeOutlook } from '@/components/workload/workloadText';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { KOREAN_HOLIDAYS } from '@/domain/holidays';
import type { Task } from '@/domain/records';
import { findScheduledHoliday } from '@/domain/startDate';
import { isOpen } from '@/domain/task';
import { planWorkload } from '@/domain/workload';
import { getTaskOutlook } from '@/domain/workloadQueries';
import { useCommands } from '@/hooks/useCommands';
import { formatHolidayNames } from '@/locales/holidayNames';
import { updateSettings } from '@/store/commands/settings';
import { selectCalendar, selectNow, selectOpenTasks } from '@/store/selectors';

/** Plans the edited task together with the other open tasks, and shows an earlier start or a deficit. */
export const WorkloadWarning = memo(function WorkloadWarning({ task }: { task: Task }): ReactElement | null {
  const locale = useLocale();
  const openTasks = useAppState(selectOpenTasks);
  const calendar = useAppState(selectCalendar);
  const now = useAppState(selectNow);

  const outlook = useMemo(() => {
    if (!isOpen(task)) return null;
    const tasks = [...openTasks.filter(({ id }) => id !== task.id), task];
    return getTaskOutlook(planWorkload(tasks, calendar, now), task.id);
  }, [task, openTasks, calendar, now]);

  if (!outlook || outlook.type === 'usingBuffer') return null;
  const { icon, tone, title } = describeOutlook(outlook, locale);
  return <IconLabel icon={icon} tone={tone} text={title} />;
});

/** Offers users in Korea to skip public holidays when the schedule counts one as a work day. */
export function HolidayWarning({ task }: { task: Task }): ReactElement | null {
  const { t, language, formatDate } = useLocale();
  const { run } = useCommands();
  const [hasFailed, setHasFailed] = useState(false);
  const calendar = useAppState(selectCalendar);
  const { languageCode, regionCode } = useAppState((state) => state.deviceLocale);

  const isKoreanUser = language === 'ko' || languageCode === 'ko' || regionCode === 'KR';
  const holiday = isKoreanUser ? findScheduledHoliday(task, calendar) : undefined;
  if (!holiday) return null;

  const name = formatHolidayNames(KOREAN_HOLIDAYS.get(holiday) ?? [], language);
  const skipHolidays = async (): Promise<void> =>
    setHasFailed(!(await run(updateSettings({ skipKoreanHolidays: true }))));

  return (
    <WrapRow>
      <IconLabel
        icon="event-busy"
        tone="high"
        text={t('editor.holiday', { date: formatDate(holiday, 'short'), name })}
      />
      <Button size="pill" label={t('editor.skipHolidays')} onPress={skipHolidays} />
      {hasFailed && <ErrorMessage text={t('error.commandFailed')} />}
    </WrapRow>
  );
}
