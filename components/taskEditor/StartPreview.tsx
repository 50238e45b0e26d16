import { useContext, useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ScheduleBar } from '@/components/task/ScheduleBar';
import { formatRelativeDays } from '@/components/task/taskText';
import { AppText } from '@/components/ui/AppText';
import { CARD_RADIUS } from '@/components/ui/Card';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { IconLabel } from '@/components/ui/IconLabel';
import { SheetSizeContext } from '@/components/ui/SheetSizeContext';
import { WrapRow } from '@/components/ui/Stack';
import { Radius, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createStyles } from '@/contexts/ThemeContext';
import { countDays } from '@/domain/calendarDate';
import type { TaskFormInput } from '@/domain/forms';
import type { Task } from '@/domain/records';
import { selectToday } from '@/store/selectors';

import { HolidayWarning, WorkloadWarning } from './DraftWarnings';
import { useDraftTask } from './useDraftTask';

interface PreviewProps {
  /** Supplies the id, status and progress that the edited schedule is combined with. */
  baseTask: Task;
}

function FullPreview({ baseTask }: PreviewProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { t, formatDate } = locale;
  const today = useAppState(selectToday);
  const task = useDraftTask(baseTask);
  const hasDueDate = useWatch<TaskFormInput, 'dueDate'>({ name: 'dueDate' }) !== '';
  // Planning every open task must not delay the start date.
  const deferredTask = useDeferredValue(task);

  return (
    <View style={styles.card}>
      <View aria-live="polite">
        <WrapRow style={styles.spread}>
          <Eyebrow text={t('schedule.startBy')} color="accent" />
          {task && (
            <AppText preset="caption" color="subtext">
              {formatRelativeDays(countDays(today, task.startBy), locale)}
            </AppText>
          )}
        </WrapRow>
        {task ? (
          <AppText preset="sheetTitle">{formatDate(task.startBy, 'long')}</AppText>
        ) : (
          <AppText color="subtext">{t(hasDueDate ? 'editor.previewInvalid' : 'editor.previewEmpty')}</AppText>
        )}
      </View>
      {task && <ScheduleBar {...task} />}
      {task && task.startBy < today && task.status === 'not_started' && (
        <IconLabel icon="error" tone="critical" text={t('editor.startPassed')} />
      )}
      {task && deferredTask && <WorkloadWarning task={deferredTask} />}
      {task && <HolidayWarning task={task} />}
    </View>
  );
}

function OneLinePreview({ baseTask }: PreviewProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate } = useLocale();
  const today = useAppState(selectToday);
  const task = useDraftTask(baseTask);
  const hasPassed = !!task && task.startBy < today;
  return (
    <WrapRow aria-live="polite" style={[styles.card, styles.spread, styles.oneLine]}>
      <AppText preset="overline" color={hasPassed ? 'critical' : 'accent'}>
        {t(hasPassed ? 'editor.startPassedShort' : 'schedule.startBy')}
      </AppText>
      <AppText preset="button">{task ? formatDate(task.startBy) : '–'}</AppText>
    </WrapRow>
  );
}

/** The preview above Save. In a short sheet it is one line, and ScrollingStartPreview shows the rest. */
export function PinnedStartPreview(props: PreviewProps): ReactElement {
  return useContext(SheetSizeContext).isShort ? <OneLinePreview {...props} /> : <FullPreview {...props} />;
}

export function ScrollingStartPreview(props: PreviewProps): ReactElement | null {
  return useContext(SheetSizeContext).isShort ? <FullPreview {...props} /> : null;
}

const useStyles = createStyles(({ colors, isHighContrast }) => ({
  card: {
    rowGap: 6,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.ms,
    borderRadius: CARD_RADIUS,
    borderWidth: isHighContrast ? 2 : 0,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  spread: { justifyContent: 'space-between' },
  oneLine: { rowGap: 0, paddingVertical: 6, borderRadius: Radius.md },
}));
