import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Row, WrapRow } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { addMonths, getDayOfMonth, getWeekStart, listDates } from '@/domain/calendarDate';
import * as fields from '@/domain/fields';
import type { DatePickerProps } from '@/services/types';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface MonthGridProps {
  selectedDate: string;
  isAllowed: (date: string) => boolean;
  onSelect: (date: string) => void;
}

function MonthGrid({ selectedDate, isAllowed, onSelect }: MonthGridProps): ReactElement {
  const { formatDate } = useLocale();
  const { colors } = useTheme();
  const [monthStart, setMonthStart] = useState(`${selectedDate.slice(0, 7)}-01`);
  const month = monthStart.slice(0, 7);
  const dates = listDates(getWeekStart(monthStart), 42);

  return (
    <View>
      <Row style={styles.navigation}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <AppText preset="title">{month}</AppText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <WrapRow gap={0}>
        {dates.slice(0, 7).map((date) => (
          <AppText key={date} preset="cell" color="subtext" style={styles.weekday}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
        {dates.map((date) =>
          date.startsWith(month) ? (
            <Touchable
              key={date}
              aria-label={formatDate(date, 'full')}
              disabled={!isAllowed(date)}
              onPress={() => onSelect(date)}
              style={[styles.day, date === selectedDate && { backgroundColor: colors.accent }]}
            >
              <AppText preset="cell" color={date === selectedDate ? 'onAccent' : 'text'}>
                {getDayOfMonth(date)}
              </AppText>
            </Touchable>
          ) : (
            <View key={date} style={styles.weekday} />
          ),
        )}
      </WrapRow>
    </View>
  );
}

/** Replaces the system picker with a month grid and a typed value. Like it, it cannot leave the given range. */
export function FakeDatePicker({
  mode,
  title,
  value,
  minDate,
  maxDate,
  onConfirm,
}: DatePickerProps): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState(value);
  const isAllowed = (date: string): boolean => date >= minDate && date <= maxDate;
  const isValid =
    mode === 'time'
      ? fields.time.safeParse(text).success
      : fields.date.safeParse(text).success && isAllowed(text);
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const error = mode === 'date' ? `${minDate} – ${maxDate}` : '00:00 – 23:59';

  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => isValid && onConfirm(text)} />}
    >
      {mode === 'date' && (
        <MonthGrid selectedDate={isValid ? text : value} isAllowed={isAllowed} onSelect={setText} />
      )}
      <Field error={isValid ? undefined : error}>
        {({ frameStyle, focusHandlers }) => (
          <Input
            label={format}
            placeholder={format}
            value={text}
            onChangeText={setText}
            style={[frameStyle, styles.input]}
            {...focusHandlers}
          />
        )}
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  navigation: { justifyContent: 'space-between' },
  weekday: { width: '14.28%', textAlign: 'center' },
  day: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  input: { textAlign: 'center' },
});
