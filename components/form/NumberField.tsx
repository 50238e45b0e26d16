import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import type { NumberRange } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { parseDecimal } from '@/domain/text';

import { useField } from './useField';

interface NumberFieldProps {
  name: string;
  label: string;
  range: NumberRange;
  getUnit: (value: number) => string;
}

/** A number that can be typed or stepped. The form holds it as text until it is validated. */
export function NumberField({ name, label, range, getUnit }: NumberFieldProps): ReactElement {
  const { value: text, setValue: setText, error } = useField<string>(name);
  const value = parseDecimal(text);
  return (
    <Field label={label} error={error}>
      {({ frameStyle, focusHandlers }) => (
        <View style={frameStyle}>
          <Stepper label={label} value={value} range={range} onChange={(stepped) => setText(String(stepped))}>
            <Row fill gap={3}>
              <Input
                label={label}
                preset="title"
                value={text}
                onChangeText={setText}
                inputMode={Number.isInteger(range.step) ? 'numeric' : 'decimal'}
                selectTextOnFocus
                style={styles.input}
                {...focusHandlers}
              />
              <AppText aria-hidden preset="title" numberOfLines={1} style={styles.unit}>
                {getUnit(Number.isNaN(value) ? 0 : value)}
              </AppText>
            </Row>
          </Stepper>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1.1, minHeight: MIN_TOUCH_SIZE, textAlign: 'right' },
  unit: { flex: 1 },
});
