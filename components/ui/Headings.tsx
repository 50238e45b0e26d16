import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <Column gap={2}>
      <AppText role="heading" preset="screenTitle" style={styles.screenTitle}>
        {title}
      </AppText>
      {subtitle && (
        <AppText preset="subtitle" color="subtext">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

interface SectionHeaderProps {
  title: string;
  /** A count or total shown after the title. */
  detail?: string | number;
  leading?: ReactNode;
}

export function SectionHeader({ title, detail, leading }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.section}>
      {leading}
      <AppText role="heading" preset="title" numberOfLines={3} style={styles.sectionTitle}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText preset="captionBold" color="subtext">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  screenTitle: { letterSpacing: -0.5 },
  section: { paddingVertical: Spacing.sm },
  sectionTitle: { flexShrink: 1 },
});
