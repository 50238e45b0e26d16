import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useField } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { addDays } from '@/domain/calendarDate';
import { selectToday } from '@/store/selectors';

const PRESET_DAY_COUNTS = [3, 7, 14];

export function ExpectedDatePresets(): ReactElement {
  const { t } = useLocale();
  const today = useAppState(selectToday);
  const { value, setValue } = useField<string>('expectedDate');
  return (
    <WrapRow gap={6} style={styles.presets}>
      {PRESET_DAY_COUNTS.map((count) => (
        <Chip
          key={count}
          label={t('common.inDays', { count })}
          isSelected={value === addDays(today, count)}
          onPress={() => setValue(addDays(today, count))}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  presets: { marginTop: -Spacing.sm },
});
