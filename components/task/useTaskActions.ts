import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useChoice, useConfirmation } from '@/components/ui/ChoiceSheet';
import type { RowAction } from '@/components/ui/ListRow';
import { useLocale } from '@/contexts/LocaleContext';
import type { Task } from '@/domain/records';
import { isOccurrence } from '@/domain/recurrence';
import { getNextAction, type TaskAction } from '@/domain/task';
import { useCommands } from '@/hooks/useCommands';
import type { EditScope } from '@/store/commands/recurrences';
import { changeTaskStatus, deleteTasks } from '@/store/commands/tasks';

interface TaskActions {
  changeStatus: (task: Task, action: TaskAction) => void;
  getLongPressAction: (task: Task) => RowAction | undefined;
  /** Resolves to true when the user confirms and the task is deleted. */
  confirmDelete: (task: Task) => Promise<boolean>;
  skipOccurrences: (tasks: Task[]) => Promise<boolean>;
  /** Asks only about an occurrence. Resolves to undefined when the user cancels. */
  askEditScope: (task: Task) => Promise<EditScope | undefined>;
}

export function useTaskActions(): TaskActions {
  const { t } = useLocale();
  const { run } = useCommands();
  const confirm = useConfirmation();
  const askChoice = useChoice();

  function changeStatus(task: Task, action: TaskAction): void {
    void run(changeTaskStatus(task.id, action), { message: t(`toast.${action}`), isUndoable: true });
  }

  return {
    changeStatus,

    getLongPressAction(task) {
      const action = getNextAction(task);
      if (!action) return undefined;
      return {
        label: t(`action.${action}`),
        onPress: () => {
          void notificationAsync(NotificationFeedbackType.Success);
          changeStatus(task, action);
        },
      };
    },

    async confirmDelete(task) {
      const isConfirmed = await confirm({
        title: t('task.deleteTitle'),
        message: t(isOccurrence(task) ? 'task.deleteOccurrenceMessage' : 'task.deleteMessage', {
          title: task.title,
        }),
        confirmLabel: t('common.delete'),
      });
      return isConfirmed && run(deleteTasks([task]), { message: t('toast.taskDeleted'), isUndoable: true });
    },

    skipOccurrences: (tasks) =>
      run(deleteTasks(tasks), { message: t('toast.skipped', { count: tasks.length }), isUndoable: true }),

    async askEditScope(task) {
      if (!isOccurrence(task)) return 'single';
      return askChoice<EditScope>({
        title: t('repeat.scopeTitle'),
        choices: [
          { value: 'single', label: t('repeat.scopeSingle'), variant: 'primary' },
          { value: 'following', label: t('repeat.scopeFollowing'), variant: 'tinted' },
        ],
      });
    },
  };
}
