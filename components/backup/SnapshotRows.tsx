import type { ReactElement } from 'react';

import { LinkRow, SettingsGroup } from '@/components/ui/SettingsRows';
import { useLocale } from '@/contexts/LocaleContext';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import type { Snapshot } from '@/store/snapshots';

interface SnapshotRowsProps {
  title?: string;
  /** At most ten are retained, so the rows are not virtualised. */
  snapshots: Snapshot[];
  onSelect: (snapshot: Snapshot) => void;
}

export function SnapshotRows({ title, snapshots, onSelect }: SnapshotRowsProps): ReactElement {
  const { t } = useLocale();
  const formatInstant = useInstantFormatter();
  return (
    <SettingsGroup title={title}>
      {snapshots.map((snapshot) => (
        <LinkRow
          key={snapshot.name}
          icon={snapshot.kind === 'daily' ? 'today' : 'file-download'}
          label={formatInstant(snapshot.createdAt)}
          caption={t(`snapshot.kind.${snapshot.kind}`)}
          onPress={() => onSelect(snapshot)}
        />
      ))}
    </SettingsGroup>
  );
}
