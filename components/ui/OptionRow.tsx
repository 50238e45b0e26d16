import type { ReactElement } from 'react';

import { Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { getSurfaceStyle } from './Card';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  caption?: string;
  dotColor?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, caption, dotColor, isSelected, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <ColorDot color={dotColor} size={10} />
      <Column fill>
        <AppText preset="title" numberOfLines={2}>
          {label}
        </AppText>
        {caption && (
          <AppText preset="caption" color="subtext">
            {caption}
          </AppText>
        )}
      </Column>
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  row: {
    ...getSurfaceStyle(theme),
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.ms,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    marginBottom: Spacing.sm,
  },
}));
