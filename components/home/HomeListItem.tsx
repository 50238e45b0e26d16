import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddTaskButton } from '@/components/task/AddTaskButton';
import { ScheduleIllustration } from '@/components/task/ScheduleIllustration';
import { TaskListRow } from '@/components/task/TaskListRow';
import { TaskRow } from '@/components/task/TaskRow';
import { formatDue } from '@/components/task/taskText';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headings';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { TIMELINE_NODE_SIZE, TimelineConnector } from '@/components/ui/TimelineConnector';
import { WaitingRow } from '@/components/waiting/WaitingRow';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import type { Checkpoint, Task } from '@/domain/records';
import { selectOpenTasks } from '@/store/selectors';

import type { HomeItem, HomeSectionId } from './homeItems';
import { PlanNote } from './PlanNote';

const SECTION_ICONS: Record<HomeSectionId, { icon: IconName; tone: Tone }> = {
  startToday: { icon: 'play-arrow', tone: 'accent' },
  overdueStart: { icon: 'priority-high', tone: 'critical' },
  startEarly: { icon: 'fast-forward', tone: 'high' },
  inProgress: { icon: 'timelapse', tone: 'accent' },
  checkpointsToday: { icon: 'outlined-flag', tone: 'done' },
  followUpsDue: { icon: 'reply', tone: 'high' },
  comingUp: { icon: 'event', tone: 'subtext' },
};

function TimelineHeader({
  section,
  itemCount,
  isFirst,
}: Extract<HomeItem, { type: 'header' }>): ReactElement {
  const { t } = useLocale();
  const node = <IconBadge {...SECTION_ICONS[section]} size={TIMELINE_NODE_SIZE} isRound />;
  return (
    <TimelineConnector node={node} isFirst={isFirst}>
      <SectionHeader
        title={t(`home.section.${section}`)}
        detail={section === 'comingUp' ? undefined : itemCount}
      />
    </TimelineConnector>
  );
}

function CheckpointTaskRow({ task, checkpoint }: { task: Task; checkpoint: Checkpoint }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isReviewed = checkpoint.actualPercent !== null;
  return (
    <TaskListRow
      task={task}
      subtitle={`${t('checkpoint.target', { percent: checkpoint.targetPercent })} · ${formatDue(task, locale)}`}
      trailing={
        <Badge
          label={t(isReviewed ? 'checkpoint.reviewed' : 'checkpoint.toReview')}
          tone={isReviewed ? 'subtext' : 'done'}
        />
      }
    />
  );
}

function HomeEmptyState(): ReactElement {
  const { t } = useLocale();
  const hasOpenTasks = useAppState((state) => selectOpenTasks(state).length > 0);
  return (
    <View style={!hasOpenTasks && styles.spacious}>
      <EmptyState
        illustration={<ScheduleIllustration />}
        title={t('home.emptyTitle')}
        message={t(hasOpenTasks ? 'home.emptyWithTasksMessage' : 'home.emptyMessage')}
      >
        <AddTaskButton />
      </EmptyState>
    </View>
  );
}

export function HomeListItem({ item }: { item: HomeItem }): ReactElement {
  if (item.type === 'empty') return <HomeEmptyState />;
  if (item.type === 'header') return <TimelineHeader {...item} />;
  return (
    <TimelineConnector>
      {item.type === 'task' && (
        <TaskRow task={item.task} showsStart={item.section === 'comingUp'}>
          <PlanNote task={item.task} />
        </TaskRow>
      )}
      {item.type === 'checkpoint' && <CheckpointTaskRow task={item.task} checkpoint={item.checkpoint} />}
      {item.type === 'waiting' && <WaitingRow item={item.waitingItem} />}
    </TimelineConnector>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingTop: '16%' },
});
