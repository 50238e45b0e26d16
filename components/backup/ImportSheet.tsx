import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ChoiceSheet';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Column, SplitRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useSheetControl } from '@/contexts/OverlayContext';
import { useCommands } from '@/hooks/useCommands';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { ReadableFile } from '@/services/types';
import type { ImportMode } from '@/store/importData';

import { describeBackupError } from './backupText';
import { ImportPreviewCards } from './ImportPreviewCards';
import { useImport } from './useImport';

export function ImportSheet({ title, file }: { title: string; file: ReadableFile }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { close } = useSheetControl();
  const confirm = useConfirmation();
  const { reportResult } = useCommands();
  const { runExclusively } = useExclusiveAction();
  const { state, startImport } = useImport(file);

  const confirmReplace = (): Promise<boolean> =>
    confirm({
      title: t('backup.replaceTitle'),
      message: t('backup.replaceMessage'),
      confirmLabel: t('backup.replaceConfirm'),
    });

  const handleImport = (mode: ImportMode): Promise<void> =>
    runExclusively(async () => {
      if (mode === 'replace' && !(await confirmReplace())) return;
      const result = await startImport(mode);
      if (!result) return;
      reportResult(result, { message: t(`toast.${mode}`) });
      close();
    });

  if (state.step === 'unreadable') {
    return (
      <Sheet title={title} footer={<Button variant="secondary" label={t('common.ok')} onPress={close} />}>
        <Notice {...describeBackupError(state.error, t('backup.readFailed'), locale)} />
        <AppText color="subtext">{t('backup.unchanged')}</AppText>
      </Sheet>
    );
  }

  if (state.step === 'preview') {
    const footer = (
      <>
        {state.error !== undefined && (
          <Notice
            {...describeBackupError(state.error, t('backup.importFailed'), locale)}
            title={t('backup.importFailed')}
          />
        )}
        <SplitRow>
          <Button variant="destructive" label={t('backup.replace')} onPress={() => handleImport('replace')} />
          <Button label={t('backup.merge')} onPress={() => handleImport('merge')} />
        </SplitRow>
      </>
    );
    return (
      <Sheet title={title} footer={footer}>
        <ImportPreviewCards exportedAt={state.backup.exportedAt} preview={state.preview} />
      </Sheet>
    );
  }

  const percent = Math.round(state.fraction * 100);
  const label = t(`backup.${state.step}`);
  return (
    // The transaction cannot be cancelled, so the sheet stays open until its result is known.
    <Sheet title={title} onRequestClose={state.step === 'importing' ? () => undefined : undefined}>
      <Column
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap={Spacing.ms}
        style={styles.progress}
      >
        <AppText color="subtext">{`${label} ${percent}%`}</AppText>
        <ProgressBar percent={percent} height={8} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: Spacing.xl },
});
