import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { ErrorMessage } from '@/components/ui/Field';
import { useLocale } from '@/contexts/LocaleContext';
import { useSheetControl } from '@/contexts/OverlayContext';
import type { WaitingFormValues } from '@/domain/forms';
import type { WaitingItem } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { saveWaitingItem } from '@/store/commands/waitingItems';

import { WaitingActions } from './WaitingActions';

/** The status actions inside the Waiting Editor. They save its edits first, and close it afterwards. */
export function EditorStatusActions({ item }: { item: WaitingItem }): ReactElement {
  const { t } = useLocale();
  const { close } = useSheetControl();
  const { run } = useCommands();
  const form = useFormContext<WaitingFormValues>();
  const typedValues = useWatch<WaitingFormValues>();
  const { isDirty } = useFormState();
  const [hasFailed, setHasFailed] = useState(false);

  const saveEdits = async (): Promise<boolean> => {
    let isSaved = !isDirty;
    await form.handleSubmit(async (values) => {
      isSaved ||= await run(saveWaitingItem(item.id, values));
      if (isSaved) form.reset(values);
      setHasFailed(!isSaved);
    })();
    return isSaved;
  };

  return (
    <>
      {hasFailed && <ErrorMessage text={t('error.commandFailed')} />}
      <WaitingActions
        item={{ ...item, ...typedValues }}
        beforeChange={saveEdits}
        onResult={(isCommitted) => (isCommitted ? close() : setHasFailed(true))}
      />
    </>
  );
}
