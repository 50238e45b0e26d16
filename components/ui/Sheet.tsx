import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, Radius, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useSheetControl } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { SheetSizeContext } from './SheetSizeContext';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
/** Below this height, measured in unscaled text points, a sheet's footer must be minimal. */
const SHORT_HEIGHT = 620;
/** Reached only on a tablet. */
const MAX_HEIGHT = 900;
const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  /** Stays in view while the content scrolls or the keyboard is open. */
  footer?: ReactNode;
  /** When set, the close button, backdrop, drag and Back call this instead of closing the sheet. */
  onRequestClose?: () => void;
  /** The content is a virtualised list: the sheet takes the full height and does not scroll it. */
  hasList?: boolean;
  /** Keeps the content still when the footer changes height. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  const { title, footer, onRequestClose, hasList = false, isFullHeight = hasList, children } = props;
  const styles = useStyles();
  const { t } = useLocale();
  const { textScale } = useTheme();
  const { device } = useServices();
  const { isOpen, isFocused, close } = useSheetControl();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const isShort = availableHeight / textScale < SHORT_HEIGHT;
  const requestClose = onRequestClose ?? close;
  const isGuarded = onRequestClose !== undefined;

  const handleBack = useEffectEvent(() => requestClose());
  useEffect(
    () => (isFocused ? device.subscribeToBackButton(() => handleBack()) : undefined),
    [device, isFocused],
  );

  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useEffect(() => openFraction.set(withTiming(isOpen ? 1 : 0, TIMING)), [isOpen, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (!isDismissed || isGuarded) dragOffset.set(withTiming(0));
      if (isDismissed) scheduleOnRN(requestClose);
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openFraction.get()) * windowHeight }],
  }));

  return (
    <View style={[styles.root, !isOpen && styles.closing]} aria-hidden={!isOpen}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
          style={[styles.frame, { paddingTop: insets.top + (isShort ? Spacing.xs : Spacing.lg) }]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom + Spacing.ms },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText role="heading" preset="sheetTitle" numberOfLines={3} style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton variant="plain" icon="close" label={t('common.close')} onPress={requestClose} />
                </View>
              </View>
            </GestureDetector>
            <SheetSizeContext value={{ isShort }}>
              {hasList ? children : <FieldScrollView>{children}</FieldScrollView>}
              {footer && <View style={styles.footer}>{footer}</View>}
            </SheetSizeContext>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, isDark, borderWidth }) => ({
  root: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: MAX_HEIGHT,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: Radius.xl,
    borderTopRightRadius: Radius.xl,
    borderTopWidth: isDark || isHighContrast ? borderWidth : 0,
    borderColor: colors.border,
  },
  handle: {
    width: 38,
    height: 4,
    marginTop: Spacing.sm,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.marker,
    opacity: 0.45,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: Spacing.xs, paddingLeft: Spacing.md },
  footer: { gap: Spacing.sm + 2, paddingHorizontal: Spacing.md, paddingTop: Spacing.sm },
}));
