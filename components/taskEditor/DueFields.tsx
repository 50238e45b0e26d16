import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { useField } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { Column, SplitRow, WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { listDueDatePresets } from '@/domain/startDate';
import { selectToday } from '@/store/selectors';

export function DueFields(): ReactElement {
  const { t } = useLocale();
  const { value: dueDate, setValue: setDueDate } = useField<string>('dueDate');
  const dueDatePresets = listDueDatePresets(useAppState(selectToday));
  const { isCompact } = useTheme();

  const dateField = <DateField name="dueDate" label={t('editor.dueDate')} />;
  const timeField = (
    <DateField
      name="dueTime"
      mode="time"
      label={t('editor.dueTime')}
      placeholder={t('editor.addTime')}
      isOptional
    />
  );

  return (
    <Column gap={Spacing.xs}>
      {isCompact ? (
        dateField
      ) : (
        <SplitRow>
          {dateField}
          {timeField}
        </SplitRow>
      )}
      <WrapRow gap={6}>
        {dueDatePresets.map(({ key, date }) => (
          <Chip
            key={key}
            label={t(`editor.preset.${key}`)}
            isSelected={date === dueDate}
            onPress={() => setDueDate(date)}
          />
        ))}
      </WrapRow>
      {isCompact && timeField}
    </Column>
  );
}
