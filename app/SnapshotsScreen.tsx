import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ImportSheet } from '@/components/backup/ImportSheet';
import { SnapshotRows } from '@/components/backup/SnapshotRows';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { Snapshot } from '@/store/snapshots';

export function SnapshotsScreen(): ReactElement {
  const { t } = useLocale();
  const { snapshotFiles } = useServices();
  const showOverlay = useOverlay();
  const { snapshots, reload } = useSnapshots();

  const openPreview = async ({ name }: Snapshot): Promise<void> => {
    await showOverlay(() => <ImportSheet title={t('snapshot.restore')} file={snapshotFiles.open(name)} />);
    reload();
  };

  function renderContent(): ReactElement {
    if (snapshots === 'loading') return <ActivityIndicator aria-label={t('common.loading')} />;
    if (snapshots === 'failed') {
      return (
        <EmptyState
          icon="error-outline"
          tone="critical"
          title={t('snapshot.failedTitle')}
          message={t('backup.unchanged')}
        >
          <Button label={t('common.retry')} onPress={reload} />
        </EmptyState>
      );
    }
    if (snapshots.length === 0)
      return (
        <EmptyState icon="restore" title={t('snapshot.emptyTitle')} message={t('snapshot.emptyMessage')} />
      );
    return <SnapshotRows snapshots={snapshots} onSelect={openPreview} />;
  }

  return (
    <Screen header={<BackBar />}>
      <ScrollContent>
        <ScreenTitle title={t('snapshot.title')} subtitle={t('snapshot.subtitle')} />
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
