import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { getSurfaceStyle } from './Card';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is one of a set of choices; otherwise it is a button. */
  isSelected?: boolean;
  dotColor?: string;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected, dotColor, trailingIcon }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'subtext';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText preset="captionBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: Spacing.xs,
  },
  chip: {
    ...getSurfaceStyle(theme, 24),
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 2,
  },
  selected: { backgroundColor: theme.colors.text, borderColor: theme.colors.text },
  label: { flexShrink: 1 },
}));
