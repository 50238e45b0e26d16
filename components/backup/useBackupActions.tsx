import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSession } from '@/contexts/SessionContext';
import { useToastStore } from '@/contexts/ToastContext';
import { BackupError } from '@/domain/backup/backupError';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { exportJson } from '@/store/exportData';

import { ImportSheet } from './ImportSheet';

export function useBackupActions(): { shareJson: () => void; pickAndImport: () => void } {
  const { t } = useLocale();
  const { store } = useSession();
  const toastStore = useToastStore();
  const showOverlay = useOverlay();
  const runDeviceAction = useDeviceAction();

  return {
    shareJson: () =>
      runDeviceAction(async () => {
        try {
          await exportJson(store);
        } catch (error) {
          if (!(error instanceof BackupError)) throw error;
          toastStore.setState({ toast: { message: t('backup.exportTooLarge') } });
        }
      }),

    pickAndImport: () =>
      runDeviceAction(async () => {
        const file = await store.services.files.pickFile();
        if (file) void showOverlay(() => <ImportSheet title={t('backup.importTitle')} file={file} />);
      }),
  };
}
