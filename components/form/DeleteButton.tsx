import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ChoiceSheet';
import { ErrorMessage } from '@/components/ui/Field';
import { useLocale } from '@/contexts/LocaleContext';
import { useSheetControl } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';

interface DeleteButtonProps {
  title: string;
  message: string;
  /** The sheet closes when this resolves, unless the result is 'cancelled'. On rejection an error is shown. */
  onDelete: () => Promise<void | 'cancelled'>;
}

/** Deletes the record that the enclosing sheet edits, after confirmation. */
export function DeleteButton({ title, message, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useLocale();
  const { logError } = useServices();
  const { close } = useSheetControl();
  const confirm = useConfirmation();
  const [hasFailed, setHasFailed] = useState(false);

  const handlePress = async (): Promise<void> => {
    if (!(await confirm({ title, message, confirmLabel: t('common.delete') }))) return;
    try {
      if ((await onDelete()) !== 'cancelled') close();
    } catch (error) {
      logError('Deleting a record failed', error);
      setHasFailed(true);
    }
  };

  return (
    <>
      {hasFailed && <ErrorMessage text={t('error.commandFailed')} />}
      <Button
        size="medium"
        variant="destructive"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={handlePress}
      />
    </>
  );
}
