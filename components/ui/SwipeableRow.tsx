import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Radius, Spacing, type ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ROW_GAP, type RowAction } from './ListRow';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 74;

export interface SwipeAction extends RowAction {
  icon: IconName;
  background: ColorName;
  foreground: ColorName;
}

interface SwipeableRowProps {
  actions: SwipeAction[];
  /** Controlled by the list, so that one row is open at a time and a recycled row is closed. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactElement;
}

export function SwipeableRow({ actions, isOpen, onOpenChange, children }: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // An action remounts the row closed: the list may recycle it for another item before a spring could finish.
  const [actionCount, setActionCount] = useState(0);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  const renderAction = ({ label, icon, background, foreground, onPress }: SwipeAction): ReactElement => (
    <Touchable
      key={label}
      aria-label={label}
      onPress={() => {
        setActionCount(actionCount + 1);
        onOpenChange(false);
        onPress();
      }}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <AppText preset="cell" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      key={actionCount}
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      renderRightActions={() => (
        <View style={{ width: actions.length * ACTION_WIDTH }}>
          {isOpen && (
            <View style={[styles.actions, { backgroundColor: colors[actions[0]!.background] }]}>
              {actions.map(renderAction)}
            </View>
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(() => ({
  // Extends under the row's rounded corners.
  actions: {
    flex: 1,
    flexDirection: 'row',
    marginLeft: -Radius.lg,
    paddingLeft: Radius.lg,
    marginBottom: ROW_GAP,
    borderTopRightRadius: Radius.lg,
    borderBottomRightRadius: Radius.lg,
    overflow: 'hidden',
  },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: Spacing.xs },
}));
