import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 0, fill = false, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = Spacing.sm, style, ...props }: StackProps): ReactElement {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** A row whose children continue on the next line when they do not fit. */
export function WrapRow({ gap = Spacing.sm, style, ...props }: Omit<StackProps, 'fill'>): ReactElement {
  return <View style={[styles.row, styles.wrap, { columnGap: gap }, style]} {...props} />;
}

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function SplitRow({ children }: { children: ReactElement[] }): ReactElement {
  const { isCompact } = useTheme();
  return (
    <View style={isCompact ? styles.stacked : styles.split}>
      {children.map((child, index) => (
        <Column key={index} fill={!isCompact}>
          {child}
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  split: { flexDirection: 'row', gap: 10 },
  stacked: { gap: Spacing.ms },
});
