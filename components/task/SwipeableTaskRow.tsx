import { memo, type ReactElement } from 'react';

import { SwipeableRow, type SwipeAction } from '@/components/ui/SwipeableRow';
import { useLocale } from '@/contexts/LocaleContext';
import type { Task } from '@/domain/records';

import { TaskRow } from './TaskRow';
import { useTaskActions } from './useTaskActions';

interface SwipeableTaskRowProps {
  task: Task;
  isOpen: boolean;
  onOpenChange: (taskId: string, isOpen: boolean) => void;
}

export const SwipeableTaskRow = memo(function SwipeableTaskRow(props: SwipeableTaskRowProps): ReactElement {
  const { task, isOpen, onOpenChange } = props;
  const { t } = useLocale();
  const { changeStatus, confirmDelete } = useTaskActions();
  const archiveAction = task.status === 'archived' ? 'unarchive' : 'archive';

  const actions: SwipeAction[] = [
    {
      label: t(`action.${archiveAction}`),
      icon: archiveAction,
      background: 'brand',
      foreground: 'onBrand',
      onPress: () => changeStatus(task, archiveAction),
    },
    {
      label: t('common.delete'),
      icon: 'delete',
      background: 'critical',
      foreground: 'onAccent',
      onPress: () => confirmDelete(task),
    },
  ];

  // The release that ends a swipe can also register as a press, which must not open the task.
  const handlePress = isOpen ? () => undefined : undefined;

  return (
    <SwipeableRow
      actions={actions}
      isOpen={isOpen}
      onOpenChange={(isNowOpen) => onOpenChange(task.id, isNowOpen)}
    >
      <TaskRow task={task} showsStart otherActions={actions} onPress={handlePress} />
    </SwipeableRow>
  );
});
