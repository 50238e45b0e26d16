import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createFollowUpFormSchema } from '@/domain/forms';
import type { WaitingItem } from '@/domain/records';
import { getDefaultExpectedDate } from '@/domain/waiting';
import { useCommands } from '@/hooks/useCommands';
import { recordFollowUp } from '@/store/commands/waitingItems';
import { selectToday } from '@/store/selectors';

import { ExpectedDatePresets } from './ExpectedDatePresets';

export function FollowUpSheet({ item, onSaved }: { item: WaitingItem; onSaved: () => void }): ReactElement {
  const { t, formatDate } = useLocale();
  const { commit } = useCommands();
  const today = useAppState(selectToday);
  const minDate = item.sentDate > today ? item.sentDate : today;
  const form = useForm({
    resolver: zodResolver(createFollowUpFormSchema(minDate)),
    defaultValues: { expectedDate: getDefaultExpectedDate(minDate) },
  });

  const handleSubmit = async ({ expectedDate }: { expectedDate: string }): Promise<void> => {
    const message = t('toast.followedUp', { date: formatDate(expectedDate) });
    await commit(recordFollowUp(item.id, expectedDate), { message, isUndoable: true });
    onSaved();
  };

  return (
    <FormSheet form={form} title={t('waiting.followUpTitle')} onSubmit={handleSubmit}>
      <AppText color="subtext">{item.subject}</AppText>
      <DateField name="expectedDate" label={t('waiting.expectedDate')} minDate={minDate} />
      <ExpectedDatePresets />
    </FormSheet>
  );
}
