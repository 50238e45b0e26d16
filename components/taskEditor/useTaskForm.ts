import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useTaskActions } from '@/components/task/useTaskActions';
import type { RootStackParamList } from '@/constants/routes';
import { useLocale } from '@/contexts/LocaleContext';
import { useSession } from '@/contexts/SessionContext';
import { createTaskFormSchema, type TaskFormInput, type TaskFormValues } from '@/domain/forms';
import type { Recurrence, Task, TaskTemplate } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { createTask, getTemplate } from '@/domain/task';
import { useCommands } from '@/hooks/useCommands';
import type { AppStore } from '@/store/appStore';
import { addTask, editTask } from '@/store/commands/tasks';
import { selectCalendar, selectTask } from '@/store/selectors';

type EditorParams = RootStackParamList['TaskEditor'];

const NEW_TASK_TEMPLATE: TaskTemplate = {
  title: '',
  notes: '',
  projectId: null,
  dueTime: null,
  effortHours: 2,
  bufferDays: 1,
};

interface TaskForm {
  form: UseFormReturn<TaskFormInput, unknown, TaskFormValues>;
  /** The task being edited, or the unsaved new one. */
  baseTask: Task;
  saveTask: (values: TaskFormValues) => Promise<void | 'cancelled'>;
}

function readInitialTask(
  store: AppStore,
  { taskId, sourceTaskId }: EditorParams,
): { task: Task; recurrence?: Recurrence } {
  const state = store.getState();
  const task = selectTask(state, taskId);
  if (task) return { task, recurrence: state.data.recurrences.get(task.recurrenceId ?? '') };

  const source = selectTask(state, sourceTaskId);
  // A duplicate keeps the due date only while that is still ahead.
  const dueDate = source && source.dueDate >= state.now.date ? source.dueDate : '';
  return {
    task: createTask(store.services.createId(), source ?? NEW_TASK_TEMPLATE, dueDate, store.getTimestamp()),
  };
}

export function useTaskForm(params: EditorParams): TaskForm {
  const { t, formatDate } = useLocale();
  const { store } = useSession();
  const { commit } = useCommands();
  const { askEditScope } = useTaskActions();
  const [{ task, recurrence }] = useState(() => readInitialTask(store, params));
  const savedRule = { frequency: recurrence?.frequency ?? null, endDate: recurrence?.endDate ?? null };

  const form = useForm({
    resolver: zodResolver(createTaskFormSchema(savedRule.endDate)),
    defaultValues: {
      ...getTemplate(task),
      dueDate: task.dueDate,
      effortHours: String(task.effortHours),
      bufferDays: String(task.bufferDays),
      newProjectName: null,
      ...savedRule,
    },
  });

  async function saveTask(values: TaskFormValues): Promise<void | 'cancelled'> {
    const date = formatDate(computeStartBy(values, selectCalendar(store.getState())));
    const message = task.status === 'not_started' ? t('toast.savedWithStart', { date }) : t('toast.saved');
    if (!params.taskId) return commit(addTask(task.id, values, params.sourceTaskId), { message });

    // The repeat rule belongs to the series, so a change to it cannot apply to one occurrence.
    const hasNewRule = values.frequency !== savedRule.frequency || values.endDate !== savedRule.endDate;
    const scope = hasNewRule ? 'following' : await askEditScope(task);
    return scope ? commit(editTask(task.id, values, scope), { message }) : 'cancelled';
  }

  return { form, baseTask: task, saveTask };
}
