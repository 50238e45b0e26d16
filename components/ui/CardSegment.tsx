import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { CARD_RADIUS, getSurfaceStyle } from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst ? styles.first : styles.openTop,
        isLast ? styles.last : styles.openBottom,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  segment: { ...getSurfaceStyle(theme, CARD_RADIUS), paddingHorizontal: Spacing.md },
  first: { paddingTop: Spacing.sm },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  last: { paddingBottom: Spacing.sm, marginBottom: Spacing.ms },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
