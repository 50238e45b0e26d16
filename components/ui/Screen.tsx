import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, Spacing } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, clear of the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      <View style={[styles.column, styles.content]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + Spacing.ms }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** The content of a screen that has a fixed number of items. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom + Spacing.lg }]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.ms },
  content: { flex: 1 },
  footer: { borderTopWidth: borderWidth, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: Spacing.sm, paddingHorizontal: Spacing.md, paddingTop: Spacing.ms },
  scrollContent: { flexGrow: 1, gap: Spacing.md, paddingHorizontal: Spacing.md },
}));
