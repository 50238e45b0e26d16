import { useState, type ReactElement } from 'react';

import { describeBackupError } from '@/components/backup/backupText';
import { SnapshotRows } from '@/components/backup/SnapshotRows';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ChoiceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { NewerSchemaError } from '@/db/migrations';
import { createEmptyDataset, type UserData } from '@/domain/dataset';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSnapshots } from '@/hooks/useSnapshots';
import { readBackup, recreateDatabase } from '@/store/importData';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

function RecoveryContent({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const confirm = useConfirmation();
  const { snapshots } = useSnapshots();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [firstError] = useState(error);
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const cause = error instanceof NewerSchemaError ? 'newer' : 'unreadable';

  /** `loadData` validates its source before the database is touched, and resolves to null when cancelled. */
  const restoreData = (loadData: () => Promise<UserData | null>): Promise<void> =>
    runExclusively(async () => {
      setRestoreError(null);
      try {
        const data = await loadData();
        if (!data) return;
        const isConfirmed = await confirm({
          title: t('recovery.confirmTitle'),
          message: t('recovery.confirmMessage', {
            contents: t('backup.count.tasks', { count: data.tasks.size }),
          }),
          confirmLabel: t('recovery.confirm'),
        });
        if (!isConfirmed) return;
        await recreateDatabase(services, data);
        onRetry();
      } catch (caught) {
        services.logError('Restoring the database failed', caught);
        setRestoreError(caught);
      }
    });

  const readPickedFile = async (): Promise<UserData | null> => {
    const file = await services.files.pickFile();
    return file && readBackup(file);
  };

  const footer = (
    <>
      {restoreError !== null && (
        <Notice {...describeBackupError(restoreError, t('recovery.restoreFailed'), locale)} />
      )}
      {isRunning ? (
        <Notice tone="accent" icon="hourglass-top" title={t('recovery.working')} />
      ) : (
        <Button
          icon="refresh"
          label={t(error === firstError ? 'common.retry' : 'recovery.retryAgain')}
          onPress={onRetry}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="storage"
          tone="high"
          title={t(`recovery.${cause}Title`)}
          message={t(`recovery.${cause}Message`)}
        />
        {Array.isArray(snapshots) && snapshots.length > 0 && (
          <SnapshotRows
            title={t('snapshot.title')}
            snapshots={snapshots}
            onSelect={({ name }) => restoreData(() => readBackup(services.snapshotFiles.open(name)))}
          />
        )}
        <SettingsGroup>
          <LinkRow
            icon="file-download"
            label={t('recovery.fromFile')}
            onPress={() => restoreData(readPickedFile)}
          />
          <LinkRow
            icon="note-add"
            label={t('recovery.startEmpty')}
            onPress={() => restoreData(async () => createEmptyDataset(locale.language))}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

/** Shown when the database cannot be opened. No action here deletes it. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  return (
    <OverlayHost isFocused>
      <RecoveryContent {...props} />
    </OverlayHost>
  );
}
