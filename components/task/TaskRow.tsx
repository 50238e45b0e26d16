import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { isMissed } from '@/domain/checkpoints';
import { isOpen } from '@/domain/task';
import { selectNow, selectProject, selectTaskCheckpoints } from '@/store/selectors';

import { TaskListRow, type TaskListRowProps } from './TaskListRow';
import {
  formatDue,
  formatDueDateTime,
  formatDueWarning,
  formatEffort,
  formatStart,
  getStatusBadge,
} from './taskText';

interface TaskRowProps extends Omit<TaskListRowProps, 'subtitle' | 'trailing'> {
  /** Shows the start date of a not-started task instead of its effort. */
  showsStart?: boolean;
}

/** A task with its due date, warnings, progress and status. */
export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { task, showsStart = false, children, ...rowProps } = props;
  const locale = useLocale();
  const now = useAppState(selectNow);
  const color = useAppState((state) => selectProject(state, task.projectId)?.color);
  const checkpoints = useAppState((state) => selectTaskCheckpoints(state, task.id));
  const hasMissedCheckpoint =
    isOpen(task) && checkpoints.some((checkpoint) => isMissed(checkpoint, now.date));
  const dueWarning = formatDueWarning(task, now, locale);

  function getSubtitleParts(): [emphasis: string | null, text: string] {
    const start = showsStart && task.status === 'not_started' ? formatStart(task, now, locale) : null;
    const hasStartPassed = task.startBy < now.date;
    if (dueWarning) return [dueWarning, start && !hasStartPassed ? start : formatDueDateTime(task, locale)];
    const due = formatDue(task, locale);
    if (!start) return [null, `${due} · ${formatEffort(task, locale)}`];
    return hasStartPassed ? [start, due] : [null, `${start} · ${due}`];
  }
  const [emphasis, text] = getSubtitleParts();

  const subtitle = emphasis ? (
    <>
      <AppText preset="captionBold" color="critical">
        {emphasis}
      </AppText>
      {` · ${text}`}
    </>
  ) : (
    text
  );

  return (
    <TaskListRow
      task={task}
      subtitle={subtitle}
      trailing={<Badge {...getStatusBadge(task, locale)} />}
      {...rowProps}
    >
      {hasMissedCheckpoint && (
        <IconLabel icon="outlined-flag" tone="high" text={locale.t('task.checkpointMissed')} />
      )}
      {children}
      {task.status === 'in_progress' && (
        <View style={styles.progress}>
          <ProgressBar percent={task.progressPercent} color={color} />
        </View>
      )}
    </TaskListRow>
  );
});

const styles = StyleSheet.create({
  progress: { marginTop: 5 },
});
