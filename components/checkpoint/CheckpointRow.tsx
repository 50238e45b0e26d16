import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, WrapRow } from '@/components/ui/Stack';
import { TIMELINE_NODE_SIZE, TimelineConnector } from '@/components/ui/TimelineConnector';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing, type Tone } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { isMissed } from '@/domain/checkpoints';
import type { Checkpoint, Task } from '@/domain/records';
import { isOpen } from '@/domain/task';
import { useCommands } from '@/hooks/useCommands';
import { reviewCheckpoint } from '@/store/commands/checkpoints';
import { selectToday } from '@/store/selectors';

import { CheckpointEditorSheet } from './CheckpointEditorSheet';
import { CheckpointReviewSheet } from './CheckpointReviewSheet';

interface CheckpointRowProps {
  task: Task;
  checkpoint: Checkpoint;
  isFirst: boolean;
  isLast: boolean;
}

export function CheckpointRow({ task, checkpoint, isFirst, isLast }: CheckpointRowProps): ReactElement {
  const { t, formatDate } = useLocale();
  const { run } = useCommands();
  const showOverlay = useOverlay();
  const today = useAppState(selectToday);
  const { id, date, label, targetPercent, actualPercent } = checkpoint;
  const isMet = actualPercent !== null && actualPercent >= targetPercent;
  const isBehind = isOpen(task) && isMissed(checkpoint, today);
  const isReviewable = isOpen(task) && date <= today;

  function getTone(): Tone {
    if (isMet) return 'done';
    if (isBehind) return 'high';
    return isReviewable ? 'accent' : 'subtext';
  }

  function renderAction(): ReactElement {
    if (isBehind && task.progressPercent >= targetPercent) {
      const recordCaughtUp = (): Promise<boolean> =>
        run(reviewCheckpoint(id, task.progressPercent), { message: t('toast.caughtUp'), isUndoable: true });
      return (
        <Button size="pill" variant="success" label={t('checkpoint.caughtUp')} onPress={recordCaughtUp} />
      );
    }
    return (
      <Button
        size="pill"
        variant={actualPercent === null ? 'primary' : 'tinted'}
        label={t(actualPercent === null ? 'checkpoint.review' : 'checkpoint.updateReview')}
        onPress={() => showOverlay(() => <CheckpointReviewSheet task={task} checkpoint={checkpoint} />)}
      />
    );
  }

  const progressText =
    actualPercent === null
      ? t('checkpoint.target', { percent: targetPercent })
      : t('checkpoint.actual', { actual: actualPercent, target: targetPercent });
  const node = (
    <IconBadge icon={isMet ? 'check' : 'outlined-flag'} tone={getTone()} size={TIMELINE_NODE_SIZE} isRound />
  );

  return (
    <TimelineConnector node={node} isFirst={isFirst} isLast={isLast}>
      <WrapRow>
        <Touchable
          onPress={() =>
            showOverlay(() => (
              <CheckpointEditorSheet task={task} initialValues={[checkpoint]} checkpointId={id} />
            ))
          }
          style={styles.summary}
        >
          <Column fill>
            <AppText preset="title">{label || t('checkpoint.unnamed')}</AppText>
            <AppText preset="caption" color={isBehind ? 'high' : 'subtext'}>
              {`${date === today ? t('common.today') : formatDate(date)} · ${progressText}`}
            </AppText>
          </Column>
          {!isReviewable && <Icon name="chevron-right" color="subtext" />}
        </Touchable>
        {isReviewable && renderAction()}
      </WrapRow>
    </TimelineConnector>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: Spacing.sm - 1,
    paddingLeft: 2,
  },
});
