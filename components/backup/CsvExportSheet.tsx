import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ErrorMessage } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState, useSession } from '@/contexts/SessionContext';
import { CSV_TABLE_NAMES, type CsvTableName } from '@/domain/backup/csv';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { exportCsv } from '@/store/exportData';

const TABLE_ICONS: Record<CsvTableName, IconName> = {
  tasks: 'checklist',
  checkpoints: 'outlined-flag',
  waitingItems: 'hourglass-top',
};

/** The system share sheet takes one file at a time, so each file has its own row. */
export function CsvExportSheet(): ReactElement {
  const { t } = useLocale();
  const { store } = useSession();
  const data = useAppState((state) => state.data);
  const { runExclusively } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);

  const shareTable = async (table: CsvTableName): Promise<void> => {
    setHasFailed(false);
    await runExclusively(() => exportCsv(store, table)).catch((error: unknown) => {
      store.services.logError(`CSV export of ${table} failed`, error);
      setHasFailed(true);
    });
  };

  return (
    <Sheet title={t('backup.exportCsv')}>
      <AppText color="subtext">{t('backup.csvMessage')}</AppText>
      <SettingsGroup>
        {CSV_TABLE_NAMES.map((table) => (
          <LinkRow
            key={table}
            icon={TABLE_ICONS[table]}
            label={t(`backup.table.${table}`)}
            value={data[table].size}
            trailingIcon="ios-share"
            onPress={() => shareTable(table)}
          />
        ))}
      </SettingsGroup>
      {hasFailed && <ErrorMessage text={t('error.actionFailed')} />}
    </Sheet>
  );
}
