import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { proposeCheckpoints, proposeNextCheckpoint } from '@/domain/checkpoints';
import type { Checkpoint, Task } from '@/domain/records';
import { isOpen } from '@/domain/task';
import { selectCalendar } from '@/store/selectors';

import { CheckpointEditorSheet } from './CheckpointEditorSheet';

export function CheckpointsHeader({
  task,
  checkpoints,
}: {
  task: Task;
  checkpoints: readonly Checkpoint[];
}): ReactElement {
  const { t } = useLocale();
  const showOverlay = useOverlay();
  const calendar = useAppState(selectCalendar);
  const last = checkpoints.at(-1);

  const openProposal = (): void => {
    const proposals = last
      ? [proposeNextCheckpoint(task, last, calendar)]
      : proposeCheckpoints(task, calendar);
    const initialValues = proposals.map((proposal, index) => ({
      ...proposal,
      label: t('checkpoint.numbered', { number: checkpoints.length + index + 1 }),
    }));
    void showOverlay(() => <CheckpointEditorSheet task={task} initialValues={initialValues} />);
  };

  return (
    <Column>
      <WrapRow style={styles.heading}>
        <AppText role="heading" preset="title">
          {t('checkpoint.title')}
        </AppText>
        {last && isOpen(task) && (
          <Button
            size="pill"
            variant="tinted"
            icon="add"
            label={t('common.add')}
            accessibilityLabel={t('checkpoint.add', { count: 1 })}
            onPress={openProposal}
          />
        )}
      </WrapRow>
      {!last && (
        <Column gap={Spacing.ms} style={styles.proposal}>
          <AppText preset="caption" color="subtext">
            {t('checkpoint.empty')}
          </AppText>
          <Button
            size="medium"
            variant="tinted"
            icon="outlined-flag"
            label={t('checkpoint.propose')}
            onPress={openProposal}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 36, justifyContent: 'space-between' },
  proposal: { paddingBottom: Spacing.sm },
});
