import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeRisk } from '@/components/radar/riskText';
import { ScheduleBar } from '@/components/task/ScheduleBar';
import { getStatusBadge } from '@/components/task/taskText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import { Column, Row, WrapRow } from '@/components/ui/Stack';
import { describeOutlook } from '@/components/workload/workloadText';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Task } from '@/domain/records';
import { listTaskRisks } from '@/domain/risk';
import { isOpen } from '@/domain/task';
import { getTaskOutlook } from '@/domain/workloadQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectNow, selectPlan, selectProject, selectTaskCheckpoints } from '@/store/selectors';

import { ProgressCard } from './ProgressCard';

const LONG_TITLE_LENGTH = 40;

function TaskHeading({ task }: { task: Task }): ReactElement {
  const locale = useLocale();
  const project = useAppState((state) => selectProject(state, task.projectId));
  const checkpoints = useAppState((state) => selectTaskCheckpoints(state, task.id));
  const risks = listTaskRisks(task, checkpoints, useAppState(selectNow));
  return (
    <Column gap={Spacing.xs}>
      <Row>
        <ColorDot color={project?.color} />
        <AppText preset="captionBold" color="subtext" style={styles.shrink}>
          {project?.name ?? locale.t('project.none')}
        </AppText>
      </Row>
      <WrapRow style={styles.spread}>
        <AppText
          role="heading"
          preset={task.title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'screenTitle'}
          style={styles.shrink}
        >
          {task.title}
        </AppText>
        <Badge {...getStatusBadge(task, locale)} />
      </WrapRow>
      {risks.map((risk, index) => (
        <IconLabel key={index} {...describeRisk(risk, locale)} />
      ))}
    </Column>
  );
}

function ScheduleCard({ task }: { task: Task }): ReactElement {
  const { t, formatDate, formatTime, formatHours } = useLocale();
  const { isCompact } = useTheme();
  const renderValue = (label: string, lines: (string | null)[], isTrailing = false): ReactElement => (
    <Column accessible gap={2} style={[styles.value, isTrailing && !isCompact && styles.trailing]}>
      <Eyebrow text={label} />
      {lines.filter(Boolean).map((line) => (
        <AppText key={line} preset="heading">
          {line}
        </AppText>
      ))}
    </Column>
  );
  return (
    <Card>
      <WrapRow style={styles.values}>
        {renderValue(t('schedule.startBy'), [formatDate(task.startBy)])}
        {renderValue(
          t('schedule.due'),
          [formatDate(task.dueDate), task.dueTime && formatTime(task.dueTime)],
          true,
        )}
      </WrapRow>
      <ScheduleBar {...task} effortLabel={t('schedule.effort', { hours: formatHours(task.effortHours) })} />
    </Card>
  );
}

function OutlookNotice({ task }: { task: Task }): ReactElement | null {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const outlook = getTaskOutlook(useAppState(selectPlan), task.id);
  if (!outlook) return null;
  const openDetails = (): void => navigation.navigate(outlook.type === 'deficit' ? 'Deficit' : 'Workload');
  return <Notice {...describeOutlook(outlook, locale)} onPress={openDetails} />;
}

export function TaskOverview({ task }: { task: Task }): ReactElement {
  const { t } = useLocale();
  return (
    <Column gap={Spacing.ms} style={styles.overview}>
      <TaskHeading task={task} />
      <ScheduleCard task={task} />
      <OutlookNotice task={task} />
      {isOpen(task) && <ProgressCard task={task} />}
      {task.notes.trim() !== '' && (
        <Card style={styles.notes}>
          <Eyebrow text={t('common.notes')} />
          <AppText selectable>{task.notes}</AppText>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: Spacing.xs },
  shrink: { flexShrink: 1 },
  spread: { justifyContent: 'space-between', rowGap: Spacing.xs },
  values: { justifyContent: 'space-between', alignItems: 'flex-start', rowGap: Spacing.sm },
  value: { maxWidth: '100%' },
  trailing: { alignItems: 'flex-end' },
  notes: { gap: Spacing.xs },
});
