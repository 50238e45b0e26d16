import type { ReactElement } from 'react';

import { useTaskActions } from '@/components/task/useTaskActions';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { Column } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import type { Task } from '@/domain/records';
import { isOccurrence } from '@/domain/recurrence';
import { isOpen } from '@/domain/task';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { RecurrenceGroup } from './RecurrenceGroup';

export function TaskMoreActions({ task }: { task: Task }): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { changeStatus } = useTaskActions();
  return (
    <Column gap={Spacing.md}>
      <SettingsGroup>
        {isOpen(task) && (
          <LinkRow
            icon="hourglass-top"
            label={t('waiting.add')}
            onPress={() => navigation.navigate('WaitingEditor', { linkedTaskId: task.id })}
          />
        )}
        <LinkRow
          icon="content-copy"
          label={t('action.duplicate')}
          onPress={() => navigation.navigate('TaskEditor', { sourceTaskId: task.id })}
        />
        {task.status !== 'archived' && (
          <LinkRow
            icon="archive"
            label={t('action.archive')}
            trailingIcon={null}
            onPress={() => changeStatus(task, 'archive')}
          />
        )}
      </SettingsGroup>
      {isOccurrence(task) && <RecurrenceGroup task={task} />}
    </Column>
  );
}
