import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';

interface TrackedField {
  view: View;
  isFocused: boolean;
  hasError: boolean;
}

/** Registers a field that must stay visible, and returns the function that unregisters it. */
export const FieldScrollContext = createContext<((field: TrackedField) => () => void) | null>(null);

/** Scrolls to a field when it gains focus or an error, and again when the keyboard resizes the view. */
export function FieldScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const fields = useRef(new Set<TrackedField>());

  const scrollToField = useCallback((field: TrackedField | undefined) => {
    if (!field || !contentRef.current) return;
    field.view.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewport.current;
      const minOffset = top + fieldHeight + Spacing.sm - height;
      const y = Math.max(0, Math.min(Math.max(offset, minOffset), top - Spacing.xs));
      if (height > 0 && y !== offset) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  const keepVisible = useCallback(
    (field: TrackedField) => {
      // When a submit reports several errors, the first one stays in view.
      const hasEarlierError = [...fields.current].some((other) => other.hasError);
      fields.current.add(field);
      if (field.isFocused || !hasEarlierError) scrollToField(field);
      return () => void fields.current.delete(field);
    },
    [scrollToField],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToField([...fields.current].find((field) => field.isFocused));
      }}
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollContext value={keepVisible}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, flexShrink: 1 },
  content: { gap: Spacing.ms, paddingHorizontal: Spacing.md, paddingBottom: Spacing.sm },
});
