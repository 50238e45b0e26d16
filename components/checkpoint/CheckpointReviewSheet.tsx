import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { AppText } from '@/components/ui/AppText';
import { PERCENT_RANGE } from '@/constants/limits';
import { useLocale } from '@/contexts/LocaleContext';
import { reviewFormSchema } from '@/domain/forms';
import type { Checkpoint, Task } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { reviewCheckpoint } from '@/store/commands/checkpoints';

export function CheckpointReviewSheet({
  task,
  checkpoint,
}: {
  task: Task;
  checkpoint: Checkpoint;
}): ReactElement {
  const { t } = useLocale();
  const { commit } = useCommands();
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { actualPercent: String(checkpoint.actualPercent ?? task.progressPercent) },
  });
  const target = t('checkpoint.target', { percent: checkpoint.targetPercent });

  return (
    <FormSheet
      form={form}
      title={t('checkpoint.reviewTitle')}
      onSubmit={({ actualPercent }) => commit(reviewCheckpoint(checkpoint.id, actualPercent))}
    >
      <AppText color="subtext">{[checkpoint.label, target].filter(Boolean).join(' · ')}</AppText>
      <NumberField
        name="actualPercent"
        label={t('checkpoint.actualLabel')}
        range={PERCENT_RANGE}
        getUnit={() => '%'}
      />
    </FormSheet>
  );
}
