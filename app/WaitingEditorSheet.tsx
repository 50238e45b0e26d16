import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormSheet } from '@/components/form/FormSheet';
import { NotesField, TextField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { SplitRow } from '@/components/ui/Stack';
import { EditorStatusActions } from '@/components/waiting/EditorStatusActions';
import { ExpectedDatePresets } from '@/components/waiting/ExpectedDatePresets';
import { LinkedTaskField } from '@/components/waiting/LinkedTaskField';
import { WaitingOnField } from '@/components/waiting/WaitingOnField';
import type { RootStackParamList } from '@/constants/routes';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState, useSession } from '@/contexts/SessionContext';
import { waitingFormSchema } from '@/domain/forms';
import type { WaitingItem } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { deleteWaitingItem, saveWaitingItem } from '@/store/commands/waitingItems';
import { selectToday } from '@/store/selectors';

function WaitingForm({ item, linkedTaskId }: { item?: WaitingItem; linkedTaskId?: string }): ReactElement {
  const { t } = useLocale();
  const { createId } = useServices();
  const { commit } = useCommands();
  const today = useAppState(selectToday);
  const [itemId] = useState(() => item?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(waitingFormSchema),
    defaultValues: {
      subject: item?.subject ?? '',
      waitingOn: item?.waitingOn ?? '',
      sentDate: item?.sentDate ?? today,
      expectedDate: item?.expectedDate ?? '',
      linkedTaskId: item?.linkedTaskId ?? linkedTaskId ?? null,
      notes: item?.notes ?? '',
    },
  });
  const sentDate = useWatch({ control: form.control, name: 'sentDate' });

  return (
    <FormSheet
      form={form}
      title={t(item ? 'waiting.edit' : 'waiting.new')}
      onSubmit={(values) => commit(saveWaitingItem(itemId, values), { message: t('toast.saved') })}
    >
      <TextField
        name="subject"
        label={t('waiting.subject')}
        placeholder={t('waiting.subjectPlaceholder')}
        preset="title"
        isLabelHidden
        autoFocus={!item}
      />
      <WaitingOnField />
      <SplitRow>
        <DateField name="sentDate" label={t('waiting.sentDate')} />
        <DateField name="expectedDate" label={t('waiting.expectedDate')} minDate={sentDate} />
      </SplitRow>
      <ExpectedDatePresets />
      <LinkedTaskField />
      <NotesField />
      {item && <EditorStatusActions item={item} />}
      {item && (
        <DeleteButton
          title={t('waiting.deleteTitle')}
          message={t('waiting.deleteMessage', { subject: item.subject })}
          onDelete={() =>
            commit(deleteWaitingItem(itemId), { message: t('toast.waitingDeleted'), isUndoable: true })
          }
        />
      )}
    </FormSheet>
  );
}

export function WaitingEditorSheet({
  route,
}: NativeStackScreenProps<RootStackParamList, 'WaitingEditor'>): ReactElement {
  const { itemId, linkedTaskId } = route.params;
  const { t } = useLocale();
  const { store } = useSession();
  // Read once, so that the sheet keeps its content while it slides out after a delete.
  const [item] = useState(() => store.getState().data.waitingItems.get(itemId ?? ''));

  if (itemId && !item) {
    return (
      <Sheet title={t('tab.Waiting')}>
        <EmptyState
          icon="delete-outline"
          tone="subtext"
          title={t('waiting.missingTitle')}
          message={t('common.missingMessage')}
        />
      </Sheet>
    );
  }
  return <WaitingForm item={item} linkedTaskId={linkedTaskId} />;
}
