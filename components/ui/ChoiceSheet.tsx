import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant: ButtonVariant }[];
  cancelLabel?: string;
}

interface ConfirmRequest extends Omit<ChoiceRequest<never>, 'choices'> {
  confirmLabel: string;
}

function ChoiceSheet<Value>(
  props: ChoiceRequest<Value> & { onClose: (value?: Value) => void },
): ReactElement {
  const { title, message, choices, cancelLabel, onClose } = props;
  const { t } = useLocale();
  const footer = (
    <>
      {choices.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
      ))}
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onClose()} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      {message && <AppText color="subtext">{message}</AppText>}
    </Sheet>
  );
}

/** The returned function resolves to the chosen value, or undefined when the user cancels. */
export function useChoice(): <Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined> {
  const showOverlay = useOverlay();
  return (request) => showOverlay((close) => <ChoiceSheet {...request} onClose={close} />);
}

/** The returned function asks before a destructive action, and resolves to true when the user confirms. */
export function useConfirmation(): (request: ConfirmRequest) => Promise<boolean> {
  const askChoice = useChoice();
  return async ({ confirmLabel, ...request }) =>
    (await askChoice({
      ...request,
      choices: [{ value: true, label: confirmLabel, variant: 'destructive' }],
    })) ?? false;
}
