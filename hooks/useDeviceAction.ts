import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToastStore } from '@/contexts/ToastContext';

import { useExclusiveAction } from './useExclusiveAction';

/** Runs one system interaction at a time, such as a share sheet or a picker, and shows a toast if it fails. */
export function useDeviceAction(): (action: () => Promise<unknown>) => void {
  const { logError } = useServices();
  const toastStore = useToastStore();
  const { t } = useLocale();
  const { runExclusively } = useExclusiveAction();

  return (action) => {
    runExclusively(action).catch((error: unknown) => {
      logError('Device action failed', error);
      toastStore.setState({ toast: { message: t('error.actionFailed') } });
    });
  };
}
