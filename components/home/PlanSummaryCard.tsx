import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getBrandCardStyle } from '@/components/ui/Card';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { formatDeficit } from '@/components/workload/workloadText';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createStyles } from '@/contexts/ThemeContext';
import { countDays, DAYS_PER_WEEK, listDates } from '@/domain/calendarDate';
import { findLastFullDate, findNextPlannedDate, getWorkloadDay } from '@/domain/workloadQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { roundHours } from '@/locales/locale';
import { selectCalendar, selectDeficits, selectPlan, selectToday } from '@/store/selectors';

const BAR_HEIGHT = 48;

/** Today's planned hours and the next seven days. Renders nothing when no work is planned. */
export function PlanSummaryCard(): ReactElement | null {
  const styles = useStyles();
  const locale = useLocale();
  const { t, formatDate, formatHours } = locale;
  const navigation = useAppNavigation();
  const today = useAppState(selectToday);
  const plan = useAppState(selectPlan);
  const calendar = useAppState(selectCalendar);
  const deficit = useAppState(selectDeficits).at(-1);
  if (plan.entries.length === 0) return null;

  const days = listDates(today, DAYS_PER_WEEK).map((date) => getWorkloadDay(plan, calendar, date));
  const todayHours = days[0]!.hours;
  const formatNearDate = (date: string): string =>
    formatDate(date, countDays(today, date) < DAYS_PER_WEEK ? 'weekday' : 'short');

  function formatStatus(): string {
    if (deficit) return formatDeficit(deficit, locale);
    if (todayHours === 0)
      return t('home.nextWork', { date: formatNearDate(findNextPlannedDate(plan, today) ?? today) });
    const lastFullDate = findLastFullDate(plan, calendar, today);
    if (!lastFullDate)
      return t('home.hoursFree', { hours: formatHours(calendar.focusHoursPerDay - todayHours) });
    return lastFullDate === today
      ? t('home.fullToday')
      : t('home.fullUntil', { date: formatNearDate(lastFullDate) });
  }

  return (
    <Touchable onPress={() => navigation.navigate('Workload')} style={styles.card}>
      <Column gap={2} style={styles.summary}>
        <Eyebrow text={t('home.todaysPlan')} color="onBrandSubtext" />
        {days[0]!.isWorkDay ? (
          <AppText preset="screenTitle" color="onBrand">
            {roundHours(todayHours)}
            <AppText preset="title" color="onBrand">
              {` ${t('home.ofHours', { hours: formatHours(calendar.focusHoursPerDay) })}`}
            </AppText>
          </AppText>
        ) : (
          <AppText preset="screenTitle" color="onBrand">
            {t('workload.dayOff')}
          </AppText>
        )}
        <AppText
          preset={deficit ? 'captionBold' : 'caption'}
          color={deficit ? 'onBrandCritical' : 'onBrandSubtext'}
        >
          {formatStatus()}
        </AppText>
      </Column>
      <Row aria-hidden gap={Spacing.xs} style={styles.bars}>
        {days.map(({ date, hours }) => (
          <Column key={date} gap={Spacing.xs} style={styles.day}>
            <View style={styles.track}>
              <View
                style={[
                  styles.fill,
                  date === today && styles.todayFill,
                  { height: (BAR_HEIGHT * hours) / calendar.focusHoursPerDay },
                ]}
              />
            </View>
            <AppText preset="cell" color={date === today ? 'onBrand' : 'onBrandSubtext'}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          </Column>
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  card: { ...getBrandCardStyle(theme), gap: Spacing.ms },
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 90 * theme.textScale },
  bars: { flexGrow: 1, justifyContent: 'space-between' },
  day: { minWidth: 16, alignItems: 'center' },
  track: {
    width: 12,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: theme.colors.onBrandTrack,
  },
  fill: { borderRadius: 6, backgroundColor: theme.colors.onBrandMuted },
  todayFill: { backgroundColor: theme.colors.onBrandAccent },
}));
