import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Spacing, type Tone } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { TABLE_NAMES, type TableName } from '@/domain/dataset';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import type { ImportPreview, TablePreview } from '@/store/importData';

const DISPLAY_ORDER: TableName[] = ['tasks', ...TABLE_NAMES.filter((table) => table !== 'tasks')];

export function ImportPreviewCards({
  exportedAt,
  preview,
}: {
  exportedAt: string | null;
  preview: ImportPreview;
}): ReactElement {
  const { t } = useLocale();
  const formatInstant = useInstantFormatter();

  const formatCounts = (key: keyof TablePreview): string =>
    DISPLAY_ORDER.filter((table) => preview[table][key] > 0)
      .map((table) => t(`backup.count.${table}`, { count: preview[table][key] }))
      .join(', ') || t('backup.nothing');
  const getLossTone = (key: keyof TablePreview): Tone =>
    TABLE_NAMES.some((table) => preview[table][key] > 0) ? 'critical' : 'subtext';

  return (
    <>
      <Card style={styles.card}>
        <AppText preset="title">
          {exportedAt
            ? t('backup.savedOn', { date: formatInstant(Date.parse(exportedAt)) })
            : t('backup.dateUnknown')}
        </AppText>
        <IconLabel icon="description" text={formatCounts('fileCount')} />
      </Card>
      <Card style={styles.card}>
        <AppText preset="title">{t('backup.mergeHeading')}</AppText>
        <IconLabel icon="add" text={t('backup.adds', { counts: formatCounts('mergeAddedCount') })} />
        <IconLabel icon="sync" text={t('backup.updates', { counts: formatCounts('mergeUpdatedCount') })} />
      </Card>
      <Card style={styles.card}>
        <AppText preset="title">{t('backup.replaceHeading')}</AppText>
        <IconLabel
          icon="remove"
          tone={getLossTone('replaceRemovedCount')}
          text={t('backup.removes', { counts: formatCounts('replaceRemovedCount') })}
        />
        <IconLabel
          icon="undo"
          tone={getLossTone('replaceRevertedCount')}
          text={t('backup.reverts', { counts: formatCounts('replaceRevertedCount') })}
        />
        <IconLabel icon="settings" text={t('backup.replacesSettings')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs, paddingVertical: Spacing.ms },
});
