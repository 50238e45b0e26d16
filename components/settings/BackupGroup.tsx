import type { ReactElement } from 'react';

import { CsvExportSheet } from '@/components/backup/CsvExportSheet';
import { useBackupActions } from '@/components/backup/useBackupActions';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';

export function BackupGroup(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const formatInstant = useInstantFormatter();
  const { shareJson, pickAndImport } = useBackupActions();
  const lastExportedAt = useAppState((state) => state.data.deviceState.lastExportedAt);
  const exportCaption = lastExportedAt
    ? t('backup.lastExported', { date: formatInstant(Date.parse(lastExportedAt)) })
    : t('backup.neverExported');

  return (
    <SettingsGroup title={t('backup.title')}>
      <LinkRow
        icon="file-upload"
        label={t('backup.exportJson')}
        caption={exportCaption}
        onPress={shareJson}
      />
      <LinkRow
        icon="table-chart"
        label={t('backup.exportCsv')}
        onPress={() => showOverlay(() => <CsvExportSheet />)}
      />
      <LinkRow icon="file-download" label={t('backup.importJson')} onPress={pickAndImport} />
      <LinkRow icon="restore" label={t('snapshot.title')} onPress={() => navigation.navigate('Snapshots')} />
    </SettingsGroup>
  );
}
