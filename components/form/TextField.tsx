import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';

import { useField } from './useField';

interface TextFieldProps extends Pick<
  InputProps,
  'label' | 'placeholder' | 'multiline' | 'autoFocus' | 'preset'
> {
  name: string;
  /** For a field whose placeholder already names it. */
  isLabelHidden?: boolean;
}

export function TextField({ name, isLabelHidden = false, ...inputProps }: TextFieldProps): ReactElement {
  const { value, setValue, error } = useField<string>(name);
  return (
    <Field label={isLabelHidden ? undefined : inputProps.label} error={error}>
      {({ frameStyle, focusHandlers }) => (
        <View style={frameStyle}>
          <Input
            value={value}
            onChangeText={setValue}
            returnKeyType={inputProps.multiline ? 'default' : 'done'}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...focusHandlers}
            {...inputProps}
          />
        </View>
      )}
    </Field>
  );
}

export function NotesField(): ReactElement {
  const label = useLocale().t('common.notes');
  return <TextField name="notes" label={label} placeholder={label} isLabelHidden multiline />;
}

const styles = StyleSheet.create({
  input: { minHeight: 46, paddingHorizontal: 14, paddingVertical: Spacing.ms },
  multiline: { minHeight: 68, maxHeight: 120, textAlignVertical: 'top' },
});
