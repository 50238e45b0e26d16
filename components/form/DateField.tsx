import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { SelectButton } from '@/components/ui/SelectButton';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useDatePicker } from '@/hooks/useDatePicker';
import { selectToday } from '@/store/selectors';

import { useField } from './useField';

const DEFAULT_TIME = '18:00';

interface DateFieldProps {
  name: string;
  label: string;
  mode?: 'date' | 'time';
  placeholder?: string;
  isOptional?: boolean;
  minDate?: string;
  maxDate?: string;
  onPicked?: (value: string) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { name, label, mode = 'date', placeholder, isOptional = false, minDate, maxDate, onPicked } = props;
  const { value, setValue, error } = useField<string | null>(name);
  const { t, formatDate, formatTime } = useLocale();
  const today = useAppState(selectToday);
  const pickValue = useDatePicker();
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatTime;

  const handlePress = async (): Promise<void> => {
    const initialValue = value || (isDate ? today : DEFAULT_TIME);
    const picked = await pickValue({ mode, title: label, value: initialValue, minDate, maxDate });
    if (!picked) return;
    setValue(picked);
    onPicked?.(picked);
  };

  return (
    <Field label={label} error={error}>
      {({ frameStyle }) => (
        <SelectButton
          label={label}
          icon={isDate ? 'event' : 'schedule'}
          valueText={value ? formatValue(value) : undefined}
          placeholder={placeholder ?? t('common.chooseDate')}
          frameStyle={frameStyle}
          onPress={handlePress}
          onClear={isOptional ? () => setValue(null) : undefined}
        />
      )}
    </Field>
  );
}
