import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CheckpointRow } from '@/components/checkpoint/CheckpointRow';
import { CheckpointsHeader } from '@/components/checkpoint/CheckpointsHeader';
import { useTaskActions } from '@/components/task/useTaskActions';
import { LinkedWaitingRow } from '@/components/taskDetail/LinkedWaitingRow';
import { TaskMoreActions } from '@/components/taskDetail/TaskMoreActions';
import { TaskOverview } from '@/components/taskDetail/TaskOverview';
import { TaskStatusButtons } from '@/components/taskDetail/TaskStatusButtons';
import { BackBar } from '@/components/ui/BackBar';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { RootStackParamList } from '@/constants/routes';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Checkpoint, Task, WaitingItem } from '@/domain/records';
import { isOpen } from '@/domain/task';
import { selectTask, selectTaskCheckpoints } from '@/store/selectors';

type ListItem =
  | { type: 'checkpointsHeader'; id: '' }
  | { type: 'checkpoint'; id: string; checkpoint: Checkpoint }
  | { type: 'waiting'; id: string; waitingItem: WaitingItem };

function TaskDetailList({ task }: { task: Task }): ReactElement {
  const checkpoints = useAppState((state) => selectTaskCheckpoints(state, task.id));
  const waitingItems = useAppState((state) => state.data.waitingItems);

  const items: ListItem[] = [
    ...(isOpen(task) || checkpoints.length > 0 ? [{ type: 'checkpointsHeader', id: '' } as const] : []),
    ...checkpoints.map((checkpoint) => ({ type: 'checkpoint', id: checkpoint.id, checkpoint }) as const),
    ...[...waitingItems.values()]
      .filter(({ linkedTaskId }) => linkedTaskId === task.id)
      .map((waitingItem) => ({ type: 'waiting', id: waitingItem.id, waitingItem }) as const),
  ];

  function renderItem(item: ListItem): ReactElement {
    if (item.type === 'waiting') return <LinkedWaitingRow task={task} item={item.waitingItem} />;
    if (item.type === 'checkpointsHeader') {
      return (
        <CardSegment isFirst isLast={checkpoints.length === 0}>
          <CheckpointsHeader task={task} checkpoints={checkpoints} />
        </CardSegment>
      );
    }
    const { checkpoint } = item;
    const isLast = checkpoint === checkpoints.at(-1);
    return (
      <CardSegment isFirst={false} isLast={isLast}>
        <CheckpointRow
          task={task}
          checkpoint={checkpoint}
          isFirst={checkpoint === checkpoints[0]}
          isLast={isLast}
        />
      </CardSegment>
    );
  }

  return (
    <List
      items={items}
      getKey={({ type, id }) => `${type}:${id}`}
      getType={({ type }) => type}
      renderItem={renderItem}
      header={<TaskOverview task={task} />}
      footer={<TaskMoreActions task={task} />}
    />
  );
}

export function TaskDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'TaskDetail'>): ReactElement {
  const { t } = useLocale();
  const { confirmDelete } = useTaskActions();
  const task = useAppState((state) => selectTask(state, route.params.taskId));

  if (!task) {
    return (
      <Screen header={<BackBar />}>
        <EmptyState
          icon="delete-outline"
          tone="subtext"
          title={t('task.missingTitle')}
          message={t('common.missingMessage')}
        />
      </Screen>
    );
  }

  const handleDelete = async (): Promise<void> => {
    if (await confirmDelete(task)) navigation.goBack();
  };

  const header = (
    <BackBar>
      <IconButton
        icon="edit"
        label={t('common.edit')}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
      <IconButton icon="delete-outline" color="critical" label={t('common.delete')} onPress={handleDelete} />
    </BackBar>
  );

  return (
    <Screen header={header} footer={<TaskStatusButtons task={task} />}>
      <TaskDetailList task={task} />
    </Screen>
  );
}
