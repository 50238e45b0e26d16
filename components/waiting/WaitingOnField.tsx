import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { useField } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { Column, WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { suggestNames } from '@/domain/waiting';
import { selectUsedNames } from '@/store/selectors';

export function WaitingOnField(): ReactElement {
  const { t } = useLocale();
  const { value, setValue } = useField<string>('waitingOn');
  const suggestions = suggestNames(useAppState(selectUsedNames), value);
  return (
    <Column gap={suggestions.length > 0 ? Spacing.xs : 0}>
      <TextField
        name="waitingOn"
        label={t('waiting.waitingOn')}
        placeholder={t('waiting.waitingOnPlaceholder')}
      />
      <WrapRow gap={6}>
        {suggestions.map((name) => (
          <Chip key={name} label={name} onPress={() => setValue(name)} />
        ))}
      </WrapRow>
    </Column>
  );
}
