import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useTaskActions } from '@/components/task/useTaskActions';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row, SplitRow } from '@/components/ui/Stack';
import { PERCENT_RANGE } from '@/constants/limits';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { getMinCheckpointDate } from '@/domain/checkpoints';
import {
  createCheckpointListFormSchema,
  type CheckpointFormValues,
  type CheckpointListFormValues,
} from '@/domain/forms';
import type { Task } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { addCheckpoints, deleteCheckpoint, editCheckpoint } from '@/store/commands/checkpoints';

interface CheckpointEditorSheetProps {
  task: Task;
  initialValues: CheckpointFormValues[];
  /** Edits this stored checkpoint. Without it, the sheet adds every checkpoint that it shows. */
  checkpointId?: string;
}

export function CheckpointEditorSheet({
  task,
  initialValues,
  checkpointId,
}: CheckpointEditorSheetProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { commit } = useCommands();
  const { askEditScope } = useTaskActions();
  const range = { minDate: getMinCheckpointDate(task), maxDate: task.dueDate };
  const form = useForm({
    resolver: zodResolver(createCheckpointListFormSchema(range.minDate, range.maxDate)),
    defaultValues: {
      checkpoints: initialValues.map(({ date, label, targetPercent }) => ({
        date,
        label,
        targetPercent: String(targetPercent),
      })),
    },
  });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'checkpoints' });

  const handleSubmit = async ({ checkpoints }: CheckpointListFormValues): Promise<void | 'cancelled'> => {
    const scope = await askEditScope(task);
    if (!scope) return 'cancelled';
    await commit(
      checkpointId
        ? editCheckpoint(checkpointId, checkpoints[0]!, scope)
        : addCheckpoints(task.id, checkpoints, scope),
    );
  };

  const handleDelete = async (id: string): Promise<void | 'cancelled'> => {
    const scope = await askEditScope(task);
    if (!scope) return 'cancelled';
    await commit(deleteCheckpoint(id, scope), { message: t('toast.checkpointDeleted'), isUndoable: true });
  };

  return (
    <FormSheet
      form={form}
      title={checkpointId ? t('checkpoint.edit') : t('checkpoint.add', { count: initialValues.length })}
      onSubmit={handleSubmit}
    >
      <AppText preset="caption" color="subtext">
        {t('checkpoint.range', { start: formatDate(range.minDate), due: formatDate(range.maxDate) })}
      </AppText>
      {fields.map(({ id }, index) => (
        <Card key={id} style={styles.card}>
          <Row gap={0}>
            <Column fill>
              <TextField
                name={`checkpoints.${index}.label`}
                label={t('checkpoint.label')}
                placeholder={t('checkpoint.label')}
                preset="title"
                isLabelHidden
              />
            </Column>
            {fields.length > 1 && (
              <IconButton
                variant="plain"
                icon="remove-circle-outline"
                label={t('checkpoint.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <SplitRow>
            <DateField name={`checkpoints.${index}.date`} label={t('checkpoint.date')} {...range} />
            <NumberField
              name={`checkpoints.${index}.targetPercent`}
              label={t('checkpoint.targetLabel')}
              range={PERCENT_RANGE}
              getUnit={() => '%'}
            />
          </SplitRow>
        </Card>
      ))}
      {checkpointId && (
        <DeleteButton
          title={t('checkpoint.deleteTitle')}
          message={t('checkpoint.deleteMessage')}
          onDelete={() => handleDelete(checkpointId)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.ms },
});
