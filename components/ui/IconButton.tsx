import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, Radius, Spacing, type ColorName } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Short text shown after the icon. */
  caption?: string;
  color?: ColorName;
  variant?: 'square' | 'plain';
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, caption, variant = 'square', isDisabled = false } = props;
  const { color = variant === 'square' ? 'text' : 'subtext' } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'square' && styles.square,
        caption !== undefined && styles.captioned,
      ]}
    >
      <Icon name={icon} color={color} />
      {caption !== undefined && <AppText preset="cell">{caption}</AppText>}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  square: {
    borderRadius: Radius.md + 2,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  captioned: { paddingHorizontal: Spacing.ms },
}));
