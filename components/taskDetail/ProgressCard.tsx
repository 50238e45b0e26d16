import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTaskActions } from '@/components/task/useTaskActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import { WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import type { Task } from '@/domain/records';
import { getRemainingHours } from '@/domain/task';
import { useCommands } from '@/hooks/useCommands';
import { setTaskProgress } from '@/store/commands/tasks';

export function ProgressCard({ task }: { task: Task }): ReactElement {
  const { t, formatHours } = useLocale();
  const { run } = useCommands();
  const { changeStatus } = useTaskActions();
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const progressPercent = draggedPercent ?? task.progressPercent;

  const handleCommit = async (percent: number): Promise<void> => {
    setDraggedPercent(percent);
    await run(setTaskProgress(task.id, percent));
    setDraggedPercent(null);
  };

  return (
    <Card style={styles.card}>
      <WrapRow>
        <AppText role="heading" preset="title" style={styles.title}>
          {t('task.progress')}
        </AppText>
        <AppText preset="caption" color="subtext">
          {t('task.hoursLeft', { hours: formatHours(getRemainingHours({ ...task, progressPercent })) })}
        </AppText>
        <AppText preset="heading" color="accent">{`${progressPercent}%`}</AppText>
      </WrapRow>
      <Slider
        label={t('task.progress')}
        percent={progressPercent}
        onChange={setDraggedPercent}
        onCommit={handleCommit}
      />
      {task.progressPercent === 100 && (
        <Button
          size="medium"
          variant="success"
          icon="check"
          label={t('task.offerDone')}
          onPress={() => changeStatus(task, 'complete')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: Spacing.sm },
  title: { flexGrow: 1 },
});
