import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { useField } from '@/components/form/useField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { Icon } from '@/components/ui/Icon';
import { Column, WrapRow } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import type { TaskFormInput } from '@/domain/forms';
import { FREQUENCIES, type Frequency } from '@/domain/records';

export function RepeatField(): ReactElement {
  const { t } = useLocale();
  const { value: frequency, setValue: setFrequency } = useField<Frequency | null>('frequency');
  const dueDate = useWatch<TaskFormInput, 'dueDate'>({ name: 'dueDate' });
  const [hasBeenOpened, setHasBeenOpened] = useState(frequency !== null);
  const formatFrequency = (value: Frequency | null): string => t(`repeat.frequency.${value ?? 'never'}`);

  if (!hasBeenOpened) {
    return (
      <Touchable
        aria-label={t('repeat.label')}
        aria-expanded={false}
        onPress={() => setHasBeenOpened(true)}
        style={styles.row}
      >
        <Icon name="repeat" size={18} color="subtext" />
        <AppText preset="title" color="subtext" style={styles.label}>
          {t('repeat.label')}
        </AppText>
        <AppText color="subtext">{formatFrequency(null)}</AppText>
        <Icon name="expand-more" color="subtext" />
      </Touchable>
    );
  }

  return (
    <Column gap={2}>
      <Eyebrow text={t('repeat.label')} />
      <WrapRow role="radiogroup" aria-label={t('repeat.label')} gap={6}>
        {[null, ...FREQUENCIES].map((value) => (
          <Chip
            key={value}
            label={formatFrequency(value)}
            isSelected={value === frequency}
            onPress={() => setFrequency(value)}
          />
        ))}
      </WrapRow>
      {frequency && (
        <Column style={styles.endDate}>
          <DateField
            name="endDate"
            label={t('repeat.endDate')}
            placeholder={t('repeat.noEndDate')}
            minDate={dueDate || undefined}
            isOptional
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginVertical: -6,
  },
  label: { flex: 1 },
  endDate: { marginTop: Spacing.sm },
});
