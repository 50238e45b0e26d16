import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { toInstant, toLocalDateTime } from '@/domain/timeZone';
import type { DatePickerProps } from '@/services/types';

/** A date on which no time zone changes its offset, so that every time of day exists. */
const TIME_PICKER_DATE = '2001-01-10';

interface PickerOptions {
  mode: DatePickerProps['mode'];
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The picker works with instants. Both conversions use the named zone, never Date's own cached zone. */
function createPickerOptions(
  { mode, value, minDate, maxDate }: DatePickerProps,
  timeZoneName: string,
): PickerOptions {
  const toDate = (date: string, time: string): Date => new Date(toInstant({ date, time }, timeZoneName));
  if (mode === 'time') return { mode, timeZoneName, value: toDate(TIME_PICKER_DATE, value) };
  return {
    mode,
    timeZoneName,
    value: toDate(value, '12:00'),
    minimumDate: toDate(minDate, '00:00'),
    maximumDate: toDate(maxDate, '23:59'),
  };
}

function readPickedValue(picked: Date, { mode, timeZoneName }: PickerOptions): string {
  return toLocalDateTime(picked.getTime(), timeZoneName)[mode];
}

function AndroidDatePicker(props: DatePickerProps): null {
  const { clock, device, logError } = useServices();

  const openDialog = useEffectEvent(() => {
    const options = createPickerOptions(props, clock.getTimeZone());
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: device.getLocale().uses24HourClock,
      onValueChange: (_event, picked) => props.onConfirm(readPickedValue(picked, options)),
      onDismiss: props.onCancel,
      onError: (error) => {
        logError('Opening the date picker failed', error);
        props.onCancel();
      },
    });
  });
  useEffect(() => openDialog(), []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { clock } = useServices();
  const { t, tag } = useLocale();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);
  const options = createPickerOptions({ ...props, value }, clock.getTimeZone());

  return (
    <Sheet
      title={props.title}
      footer={<Button label={t('common.done')} onPress={() => props.onConfirm(value)} />}
    >
      <DateTimePicker
        {...options}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={tag}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, picked) => setValue(readPickedValue(picked, options))}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
