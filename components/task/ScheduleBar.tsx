import { Fragment, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row, WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { countDays, getDayOfMonth, type CalendarDate } from '@/domain/calendarDate';
import { listScheduleDays, type ScheduleDay, type TaskSchedule } from '@/domain/startDate';
import { selectCalendar, selectToday } from '@/store/selectors';

import { ScheduleCell } from './ScheduleCell';

const MAX_CELL_COUNT = 9;
const MAX_COMPACT_CELL_COUNT = 7;

interface DaysProps {
  days: ScheduleDay[];
  today: CalendarDate;
}

function DayCells({ days, today }: DaysProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useLocale();
  return (
    <View style={styles.cells}>
      {days.map(({ date, kind }, index) => (
        <Fragment key={date}>
          {countDays(days[index - 1]?.date ?? date, date) > 1 && <View style={styles.gap} />}
          <Column fill gap={Spacing.xs}>
            <AppText preset="cell" color={date === today ? 'text' : 'subtext'} style={styles.weekday}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
            <ScheduleCell
              kind={kind}
              isToday={date === today}
              style={styles.cell}
              {...(kind === 'due' ? { icon: 'flag' } : { text: String(getDayOfMonth(date)) })}
            />
          </Column>
        </Fragment>
      ))}
    </View>
  );
}

/** For a schedule too long for day cells: one segment per kind, as wide as its share of the days. */
function ProportionalSegments({ days, today }: DaysProps): ReactElement {
  const styles = useStyles();
  const todayIndex = today < days[0]!.date ? -1 : days.findIndex((day) => day.date >= today);

  return (
    <View style={styles.cells}>
      {(['work', 'buffer'] as const).map((kind) => {
        const firstIndex = days.findIndex((day) => day.kind === kind);
        if (firstIndex < 0) return null;
        const dayCount = days.filter((day) => day.kind === kind).length;
        const todayFraction = (todayIndex - firstIndex + 0.5) / dayCount;
        return (
          <View key={kind} style={[styles.segment, { flex: dayCount }]}>
            <ScheduleCell kind={kind} style={styles.cell} />
            {todayFraction > 0 && todayFraction < 1 && (
              <View style={[styles.todayMarker, { left: `${todayFraction * 100}%` }]} />
            )}
          </View>
        );
      })}
      <ScheduleCell
        kind="due"
        icon="flag"
        isToday={days.at(-1)?.date === today}
        style={[styles.cell, styles.dueCell]}
      />
    </View>
  );
}

interface ScheduleBarProps extends TaskSchedule {
  /** Replaces the count of work days in the legend. */
  effortLabel?: string;
}

export function ScheduleBar({
  dueDate,
  effortHours,
  bufferDays,
  effortLabel,
}: ScheduleBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { isCompact } = useTheme();
  const today = useAppState(selectToday);
  const calendar = useAppState(selectCalendar);
  const days = useMemo(
    () => listScheduleDays({ dueDate, effortHours, bufferDays }, calendar),
    [dueDate, effortHours, bufferDays, calendar],
  );
  const Days =
    days.length <= (isCompact ? MAX_COMPACT_CELL_COUNT : MAX_CELL_COUNT) ? DayCells : ProportionalSegments;

  const renderLegend = (kind: ScheduleDay['kind'], label: string): ReactElement => (
    <Row gap={5}>
      <ScheduleCell kind={kind} style={styles.swatch} />
      <AppText preset="caption" color="subtext">
        {label}
      </AppText>
    </Row>
  );

  return (
    <Column gap={Spacing.sm}>
      <View aria-hidden>
        <Days days={days} today={today} />
      </View>
      <WrapRow gap={Spacing.ms}>
        {renderLegend('work', effortLabel ?? t('schedule.workDays', { count: days.length - bufferDays - 1 }))}
        {renderLegend('buffer', t('schedule.bufferDays', { count: bufferDays }))}
        {renderLegend('due', t('schedule.due'))}
      </WrapRow>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  cell: { height: 30 },
  weekday: { textAlign: 'center' },
  gap: {
    width: 6,
    height: 3,
    marginBottom: 14,
    marginHorizontal: -1,
    borderRadius: 2,
    backgroundColor: colors.marker,
  },
  segment: { minWidth: 18 },
  dueCell: { width: 34 },
  todayMarker: {
    position: 'absolute',
    bottom: 8,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: 7,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
