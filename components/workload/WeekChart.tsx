import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Radius, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekStart,
  listDates,
  type CalendarDate,
} from '@/domain/calendarDate';
import { getWorkloadDay, sumHours, type WorkloadDay } from '@/domain/workloadQueries';
import { roundHours } from '@/locales/locale';
import { selectCalendar, selectPlan, selectProjectsById, selectToday } from '@/store/selectors';

const BAR_HEIGHT = 132;

interface DayColumnProps {
  day: WorkloadDay;
  isSelected: boolean;
  isPast: boolean;
  onPress: () => void;
}

function DayColumn({ day, isSelected, isPast, onPress }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatDate, formatHours } = useLocale();
  const projects = useAppState(selectProjectsById);
  const { focusHoursPerDay } = useAppState(selectCalendar);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.date)}, ${day.isWorkDay ? formatHours(day.hours) : t('workload.dayOff')}`}
      disabled={isPast}
      onPress={onPress}
      style={styles.column}
    >
      <AppText preset="cell" color="subtext" numberOfLines={1}>
        {day.isWorkDay ? t('unit.hoursShort', { value: roundHours(day.hours) }) : t('workload.off')}
      </AppText>
      <View style={[styles.bar, day.isWorkDay ? styles.workBar : styles.offBar]}>
        {day.allocations.map(({ task, hours }, index) => (
          <View
            key={task.id}
            style={[
              index < day.allocations.length - 1 && styles.separator,
              {
                height: (BAR_HEIGHT * hours) / focusHoursPerDay,
                backgroundColor: projects.get(task.projectId ?? '')?.color ?? colors.marker,
              },
            ]}
          />
        ))}
      </View>
      <AppText preset="cell" color="subtext">
        {formatDate(day.date, 'weekdayInitial')}
      </AppText>
      <View style={[styles.date, isSelected && styles.selectedDate]}>
        <AppText preset="cell" color={isSelected ? 'background' : 'text'}>
          {getDayOfMonth(day.date)}
        </AppText>
      </View>
    </Touchable>
  );
}

interface WeekChartProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function WeekChart({ selectedDate, onSelectDate }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate, formatHours } = useLocale();
  const today = useAppState(selectToday);
  const plan = useAppState(selectPlan);
  const calendar = useAppState(selectCalendar);

  const weekStart = getWeekStart(selectedDate);
  const days = listDates(weekStart, DAYS_PER_WEEK).map((date) => getWorkloadDay(plan, calendar, date));
  const capacityHours =
    days.filter((day) => day.isWorkDay && day.date >= today).length * calendar.focusHoursPerDay;

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('workload.previousWeek')}
          isDisabled={weekStart <= today}
          onPress={() => onSelectDate(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <Column fill>
          <AppText role="heading" preset="title" style={styles.centered}>
            {`${formatDate(weekStart, 'short')} – ${formatDate(days.at(-1)!.date, 'short')}`}
          </AppText>
          <AppText preset="caption" color="subtext" style={styles.centered}>
            {t('workload.weekTotal', {
              planned: roundHours(sumHours(days)),
              capacity: formatHours(capacityHours),
            })}
          </AppText>
        </Column>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('workload.nextWeek')}
          onPress={() => onSelectDate(addDays(weekStart, DAYS_PER_WEEK))}
        />
      </Row>
      <Row role="radiogroup" gap={0}>
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            isPast={day.date < today}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, borderWidth, isHighContrast }) => ({
  card: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.ms },
  centered: { textAlign: 'center' },
  column: { flex: 1, alignItems: 'center', gap: Spacing.xs },
  bar: {
    height: BAR_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'column-reverse',
    marginHorizontal: Spacing.xs,
    borderRadius: Radius.md,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  workBar: { backgroundColor: colors.subtextTint, borderWidth: isHighContrast ? 1 : 0 },
  offBar: { borderWidth, borderStyle: 'dashed' },
  separator: { borderTopWidth: 2, borderColor: colors.surface },
  date: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  selectedDate: { backgroundColor: colors.text },
}));
