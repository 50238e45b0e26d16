import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { NumberRange } from '@/constants/limits';
import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { createStyles } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  /** NaN when the typed text is not a number. */
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  /** The value's display or input, between the buttons. */
  children: ReactNode;
}

/** Returns the next multiple of the step in the given direction, inside the range. */
function stepValue(value: number, direction: 1 | -1, { min, max, step }: NumberRange): number {
  if (Number.isNaN(value)) return min;
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return Math.min(max, Math.max(min, stepCount * step));
}

export function Stepper({ label, value, range, onChange, children }: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();

  const renderButton = (direction: 1 | -1): ReactElement => (
    <Touchable
      aria-label={t(direction === 1 ? 'common.increase' : 'common.decrease', { label })}
      disabled={stepValue(value, direction, range) === value}
      onPress={() => onChange(stepValue(value, direction, range))}
      style={styles.target}
    >
      <View style={styles.button}>
        <Icon name={direction === 1 ? 'add' : 'remove'} size={18} />
      </View>
    </Touchable>
  );

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      {children}
      {renderButton(1)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: Spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.subtextTint,
  },
}));
