import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';

import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBarProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ label, query, onChange }: SearchBarProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field>
      {({ frameStyle, focusHandlers }) => (
        <View style={[frameStyle, styles.bar]}>
          <Icon name="search" color="subtext" />
          <Input
            label={label}
            placeholder={label}
            value={query}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            style={styles.input}
            {...focusHandlers}
          />
          {query !== '' && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, paddingLeft: 14 },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
