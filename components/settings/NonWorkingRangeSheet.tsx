import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { SplitRow } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/SessionContext';
import { addDays, countDays } from '@/domain/calendarDate';
import { nonWorkingRangeFormSchema } from '@/domain/forms';
import type { NonWorkingRange } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { deleteNonWorkingRange, saveNonWorkingRange } from '@/store/commands/settings';
import { selectToday } from '@/store/selectors';

/** Creates a range when `range` is undefined. */
export function NonWorkingRangeSheet({ range }: { range?: NonWorkingRange }): ReactElement {
  const { t } = useLocale();
  const { createId } = useServices();
  const { commit } = useCommands();
  const today = useAppState(selectToday);
  const [rangeId] = useState(() => range?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(nonWorkingRangeFormSchema),
    defaultValues: {
      startDate: range?.startDate ?? today,
      endDate: range?.endDate ?? today,
      label: range?.label ?? '',
    },
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });

  // Keeps the range's length, so that a single day stays a single day.
  const moveEndDate = (pickedDate: string): void =>
    form.setValue('endDate', addDays(pickedDate, countDays(startDate, endDate)));

  return (
    <FormSheet
      form={form}
      title={t(range ? 'daysOff.edit' : 'daysOff.add')}
      onSubmit={(values) => commit(saveNonWorkingRange(rangeId, values))}
    >
      <SplitRow>
        <DateField name="startDate" label={t('daysOff.firstDay')} onPicked={moveEndDate} />
        <DateField name="endDate" label={t('daysOff.lastDay')} minDate={startDate} />
      </SplitRow>
      <TextField name="label" label={t('daysOff.label')} placeholder={t('daysOff.labelPlaceholder')} />
      {range && (
        <DeleteButton
          title={t('daysOff.deleteTitle')}
          message={t('daysOff.deleteMessage')}
          onDelete={() =>
            commit(deleteNonWorkingRange(rangeId), { message: t('toast.daysOffDeleted'), isUndoable: true })
          }
        />
      )}
    </FormSheet>
  );
}
