import type { ReactElement } from 'react';

import { useTaskActions } from '@/components/task/useTaskActions';
import { useConfirmation } from '@/components/ui/ChoiceSheet';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Occurrence } from '@/domain/recurrence';
import { isOpen } from '@/domain/task';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommands } from '@/hooks/useCommands';
import { stopRecurrence } from '@/store/commands/recurrences';
import { selectOpenTasks } from '@/store/selectors';

export function RecurrenceGroup({ task }: { task: Occurrence }): ReactElement | null {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const { run } = useCommands();
  const confirm = useConfirmation();
  const { skipOccurrences } = useTaskActions();
  const recurrence = useAppState((state) => state.data.recurrences.get(task.recurrenceId));
  const nextTask = useAppState(selectOpenTasks)
    .filter(
      (other) => other.recurrenceId === task.recurrenceId && other.occurrenceIndex! > task.occurrenceIndex,
    )
    .sort((first, second) => first.occurrenceIndex! - second.occurrenceIndex!)[0];
  if (!recurrence) return null;

  const { frequency, endDate } = recurrence;
  const hasLaterOccurrences = nextTask !== undefined || endDate === null || endDate > task.dueDate;

  const handleSkip = async (): Promise<void> => {
    if (await skipOccurrences([task])) navigation.goBack();
  };

  const handleStop = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('repeat.stopTitle'),
      message: t('repeat.stopMessage'),
      confirmLabel: t('repeat.stop'),
    });
    if (isConfirmed) await run(stopRecurrence(task), { message: t('toast.repeatStopped'), isUndoable: true });
  };

  return (
    <SettingsGroup title={t('repeat.label')}>
      <LinkRow
        icon="repeat"
        label={t(`repeat.frequency.${frequency}`)}
        caption={endDate ? t('repeat.until', { date: formatDate(endDate) }) : t('repeat.noEndDate')}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
      {nextTask && (
        <LinkRow
          icon="event"
          label={t('repeat.next')}
          value={formatDate(nextTask.dueDate)}
          onPress={() => navigation.push('TaskDetail', { taskId: nextTask.id })}
        />
      )}
      {isOpen(task) && (
        <LinkRow icon="skip-next" label={t('repeat.skip')} trailingIcon={null} onPress={handleSkip} />
      )}
      {hasLaterOccurrences && (
        <LinkRow
          icon="stop"
          tone="critical"
          label={t('repeat.stop')}
          trailingIcon={null}
          onPress={handleStop}
        />
      )}
    </SettingsGroup>
  );
}
