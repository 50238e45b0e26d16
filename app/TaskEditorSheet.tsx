import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { NotesField, TextField } from '@/components/form/TextField';
import { DueFields } from '@/components/taskEditor/DueFields';
import { ProjectField } from '@/components/taskEditor/ProjectField';
import { RepeatField } from '@/components/taskEditor/RepeatField';
import { PinnedStartPreview, ScrollingStartPreview } from '@/components/taskEditor/StartPreview';
import { useTaskForm } from '@/components/taskEditor/useTaskForm';
import { SplitRow } from '@/components/ui/Stack';
import { BUFFER_DAYS_RANGE, EFFORT_HOURS_RANGE } from '@/constants/limits';
import type { RootStackParamList } from '@/constants/routes';
import { useLocale } from '@/contexts/LocaleContext';

export function TaskEditorSheet({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TaskEditor'>): ReactElement {
  const { t } = useLocale();
  const { form, baseTask, saveTask } = useTaskForm(route.params);
  return (
    <FormSheet
      form={form}
      title={t(route.params.taskId ? 'task.edit' : 'task.new')}
      submitLabel={t('editor.save')}
      onSubmit={saveTask}
      summary={<PinnedStartPreview baseTask={baseTask} />}
    >
      <TextField
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        preset="title"
        isLabelHidden
        autoFocus={baseTask.title === ''}
      />
      <DueFields />
      <SplitRow>
        <NumberField
          name="effortHours"
          label={t('editor.effort')}
          range={EFFORT_HOURS_RANGE}
          getUnit={() => t('unit.hour')}
        />
        <NumberField
          name="bufferDays"
          label={t('editor.buffer')}
          range={BUFFER_DAYS_RANGE}
          getUnit={(count) => t('unit.day', { count })}
        />
      </SplitRow>
      <ScrollingStartPreview baseTask={baseTask} />
      <ProjectField />
      <RepeatField />
      <NotesField />
    </FormSheet>
  );
}
