import type { ReactElement } from 'react';

import { useBackupActions } from '@/components/backup/useBackupActions';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/SessionContext';
import { useCommands } from '@/hooks/useCommands';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { postponeExportPrompt, updateDeviceState } from '@/store/commands/settings';
import { selectIsExportOverdue } from '@/store/exportData';
import { selectAreRemindersOff } from '@/store/selectors';

export function RemindersBanner(): ReactElement | null {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { run } = useCommands();
  const runDeviceAction = useDeviceAction();
  const isVisible = useAppState(
    (state) => selectAreRemindersOff(state) && !state.data.deviceState.isReminderBannerDismissed,
  );
  if (!isVisible) return null;
  return (
    <Banner
      icon="notifications-off"
      title={t('home.remindersOffTitle')}
      message={t('home.remindersOffMessage')}
      actionLabel={t('home.openSettings')}
      onAction={() => runDeviceAction(systemSettings.openAppSettings)}
      onDismiss={() => run(updateDeviceState({ isReminderBannerDismissed: true }))}
    />
  );
}

export function ExportBanner(): ReactElement | null {
  const { t } = useLocale();
  const { run } = useCommands();
  const { shareJson } = useBackupActions();
  if (!useAppState(selectIsExportOverdue)) return null;
  return (
    <Banner
      icon="save-alt"
      title={t('home.exportTitle')}
      message={t('home.exportMessage')}
      actionLabel={t('home.exportNow')}
      onAction={shareJson}
      onDismiss={() => run(postponeExportPrompt())}
    />
  );
}
