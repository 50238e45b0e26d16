import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

export const TIMELINE_NODE_SIZE = 26;

interface TimelineConnectorProps {
  /** Sits on the line, centred on the content. */
  node?: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** Draws one row's part of a vertical line, so that a virtualised list shows the line as continuous. */
export function TimelineConnector({ node, isFirst, isLast, children }: TimelineConnectorProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.gutter}>
        <View style={[styles.line, isFirst && styles.hidden]} />
        {node}
        <View style={[styles.line, isLast && styles.hidden]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: Spacing.sm },
  gutter: { width: TIMELINE_NODE_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  content: { flex: 1 },
}));
