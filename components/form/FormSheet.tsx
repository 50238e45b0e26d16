import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ChoiceSheet';
import { ErrorMessage } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { useLocale } from '@/contexts/LocaleContext';
import { useSheetControl } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

interface FormSheetProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  submitLabel?: string;
  /** The sheet closes when this resolves, unless the result is 'cancelled'. On rejection it shows an error. */
  onSubmit: (values: Output) => Promise<void | 'cancelled'>;
  /** Shown above the buttons, outside the scrolling content. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A sheet with Cancel and Save. It keeps its input when saving fails, and asks before discarding edits. */
export function FormSheet<Input extends FieldValues, Output>(
  props: FormSheetProps<Input, Output>,
): ReactElement {
  const { form, title, submitLabel, onSubmit, summary, children } = props;
  const { t } = useLocale();
  const { logError } = useServices();
  const { isOpen, close } = useSheetControl();
  const { isDirty } = useFormState({ control: form.control });
  const confirm = useConfirmation();
  const { runExclusively } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);

  const submit = form.handleSubmit(async (values) => {
    setHasFailed(false);
    try {
      if ((await onSubmit(values)) !== 'cancelled') close();
    } catch (error) {
      logError('Saving a form failed', error);
      setHasFailed(true);
    }
  });

  const handleSave = (): void => {
    Keyboard.dismiss();
    if (isOpen) void runExclusively(submit);
  };

  const confirmDiscard = (): Promise<void> =>
    runExclusively(async () => {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      });
      if (isConfirmed) close();
    });
  const requestClose = isDirty && isOpen ? confirmDiscard : undefined;
  // The screen under the sheet can be removed by a back swipe or a tapped reminder.
  usePreventRemove(requestClose !== undefined, confirmDiscard);

  const footer = (
    <>
      {summary}
      {hasFailed && <ErrorMessage text={t('error.saveFailed')} />}
      <Row gap={10}>
        <Button label={t('common.cancel')} variant="secondary" onPress={requestClose ?? close} />
        <Column fill>
          <Button label={submitLabel ?? t('common.save')} onPress={handleSave} />
        </Column>
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet title={title} footer={footer} onRequestClose={requestClose} isFullHeight={summary !== undefined}>
        {children}
      </Sheet>
    </FormProvider>
  );
}
