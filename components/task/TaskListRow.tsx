import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow, type RowAction } from '@/components/ui/ListRow';
import { WrapRow } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Task } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectCollapsedTasks, selectProject } from '@/store/selectors';

import { useTaskActions } from './useTaskActions';

export interface TaskListRowProps {
  task: Task;
  subtitle: ReactNode;
  trailing: ReactNode;
  /** Replaces opening Task Detail. */
  onPress?: () => void;
  otherActions?: RowAction[];
  children?: ReactNode;
}

/** What every list's task row shares: project colour, tap, long press and the count of missed occurrences. */
export function TaskListRow({ task, onPress, ...rowProps }: TaskListRowProps): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { getLongPressAction, skipOccurrences } = useTaskActions();
  const color = useAppState((state) => selectProject(state, task.projectId)?.color);
  const missedTasks = useAppState((state) => selectCollapsedTasks(state).missedByTaskId.get(task.id));

  const footer = missedTasks && (
    <WrapRow style={styles.footer}>
      <IconLabel icon="repeat" tone="critical" text={t('repeat.missed', { count: missedTasks.length })} />
      <Button
        size="pill"
        variant="tinted"
        label={t('repeat.skipAll')}
        onPress={() => skipOccurrences(missedTasks)}
      />
    </WrapRow>
  );

  return (
    <ListRow
      title={task.title}
      titleIcon={task.recurrenceId ? 'repeat' : undefined}
      color={color}
      onPress={onPress ?? (() => navigation.navigate('TaskDetail', { taskId: task.id }))}
      longPressAction={getLongPressAction(task)}
      footer={footer}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between' },
});
