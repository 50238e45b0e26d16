import type { ReactElement, ReactNode } from 'react';

import { Spacing, type Tone } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  /** Actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={Spacing.md} style={styles.state}>
      {icon ? <IconBadge icon={icon} tone={tone} size={64} /> : illustration}
      <Column gap={6}>
        <AppText role="heading" preset="sheetTitle" style={styles.text}>
          {title}
        </AppText>
        <AppText color="subtext" style={styles.text}>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ isCompact }) => ({
  state: {
    alignItems: 'center',
    paddingVertical: isCompact ? Spacing.md : Spacing.xxl,
    paddingHorizontal: isCompact ? 0 : Spacing.md,
  },
  text: { maxWidth: 320, textAlign: 'center' },
}));
