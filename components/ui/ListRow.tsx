import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { getSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export const ROW_GAP = Spacing.sm;

const LONG_PRESS_MS = 450;

export interface RowAction {
  label: string;
  onPress: () => void;
}

interface ListRowProps {
  title: string;
  /** Shown after the title. */
  titleIcon?: IconName;
  subtitle: ReactNode;
  /** Colour of the leading bar. Without it, the bar is neutral. */
  color?: string;
  /** A badge or value. It moves below the text in the compact layout. */
  trailing?: ReactNode;
  onPress: () => void;
  longPressAction?: RowAction;
  /** Offered to screen readers, in addition to longPressAction. */
  otherActions?: RowAction[];
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** Controls of their own, inside the card but outside its touchable area. */
  footer?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleIcon,
    subtitle,
    color,
    trailing,
    onPress,
    longPressAction,
    otherActions = [],
    children,
    footer,
  } = props;
  const styles = useStyles();
  const { colors, isCompact } = useTheme();
  const actions = longPressAction ? [longPressAction, ...otherActions] : otherActions;
  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .enabled(longPressAction !== undefined)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => longPressAction?.onPress());

  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.card}>
        <Touchable
          onPress={onPress}
          // A long-press handler makes Pressable skip onPress on release; longPressGesture performs the action.
          onLongPress={longPressAction && (() => undefined)}
          delayLongPress={LONG_PRESS_MS}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          style={styles.row}
        >
          <View style={[styles.bar, { backgroundColor: color ?? colors.marker }]} />
          <Column fill gap={2}>
            <Row gap={Spacing.xs}>
              <AppText preset="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {titleIcon && <Icon name={titleIcon} size={14} color="subtext" />}
            </Row>
            <AppText preset="caption" color="subtext">
              {subtitle}
            </AppText>
            {children}
            {isCompact && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
          </Column>
          {!isCompact && trailing}
        </Touchable>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((theme) => ({
  card: { ...getSurfaceStyle(theme), marginBottom: ROW_GAP },
  footer: { marginHorizontal: Spacing.ms, borderTopWidth: 1, borderColor: theme.colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    paddingVertical: 11,
    paddingHorizontal: Spacing.ms,
  },
  title: { flexShrink: 1 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: Spacing.xs },
}));
