import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, Radius, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { createStyles } from '@/contexts/ThemeContext';
import { useToastStore, type Toast } from '@/contexts/ToastContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar with its floating button, and a screen's footer. */
const BOTTOM_OFFSET = 88;

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const visibleFraction = useSharedValue(0);
  useEffect(() => visibleFraction.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [visibleFraction]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
    transform: [{ translateY: (1 - visibleFraction.get()) * Spacing.ms }],
  }));

  const handleUndo = (): void => {
    onDismiss();
    toast.onUndo?.();
  };

  return (
    <View style={[styles.frame, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Animated.View style={[styles.toast, entranceStyle]}>
        <AppText role="status" preset="overline" color="background" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Touchable onPress={handleUndo} style={styles.action}>
            <AppText preset="button" color="inverseAccent">
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const toastStore = useToastStore();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  return toast && <ToastView toast={toast} onDismiss={() => toastStore.setState({ toast: null })} />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: Spacing.md,
    right: Spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * Spacing.md,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: Radius.lg,
    backgroundColor: colors.text,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: Spacing.md },
}));
