import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, Radius, Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText preset="overline" color={isSelected ? 'text' : 'subtext'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isHighContrast }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: Radius.md + 2,
    backgroundColor: colors.subtextTint,
  },
  target: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.md - 1,
    borderWidth: 2,
    borderColor: colors.subtextTint,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    borderColor: isHighContrast ? colors.border : colors.selectedSegment,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
