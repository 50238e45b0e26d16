import type { ReactElement } from 'react';

import { Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Column, WrapRow } from './Stack';

interface InfoRowProps {
  label: string;
  value: string;
  caption?: string;
}

/** A read-only row of a list. It takes keyboard focus, so that a list of only these rows can be scrolled. */
export function InfoRow({ label, value, caption }: InfoRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible tabIndex={0} style={styles.row}>
      <WrapRow style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText preset="caption" color="subtext">
          {value}
        </AppText>
      </WrapRow>
      {caption && (
        <AppText preset="caption" color="subtext">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: Spacing.sm + 2, borderBottomWidth: 1, borderColor: colors.border },
  line: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
}));
