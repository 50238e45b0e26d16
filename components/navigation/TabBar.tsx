import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParamList } from '@/constants/routes';
import { MAX_CONTENT_WIDTH, Radius, Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useAppState } from '@/contexts/SessionContext';
import { createStyles } from '@/contexts/ThemeContext';
import { selectRadarBadgeCount } from '@/store/selectors';

/** How far the "+" button rises above the bar. */
export const FAB_OVERHANG = 14;

const FAB_SIZE = 56;
const MAX_BADGE_COUNT = 99;

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Radar: 'radar',
  Tasks: 'checklist',
  Waiting: 'hourglass-top',
};

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const badgeCount = useAppState((state) => (name === 'Radar' ? selectRadarBadgeCount(state) : 0));
  const label = t(`tab.${name}`);
  const color = isSelected ? 'accent' : 'subtext';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tab.withBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} size={24} color={color} />
      <AppText preset="cell" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText preset="cell" color="onAccent">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const selectedName = state.routes[state.index]?.name;
  const isWaitingTab = selectedName === 'Waiting';

  const renderTab = (name: TabName): ReactElement => (
    <Tab name={name} isSelected={name === selectedName} onPress={() => navigation.navigate(name)} />
  );

  return (
    // The container includes the overhang, so that the whole "+" button receives touches.
    <View style={styles.container}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {renderTab('Home')}
          {renderTab('Radar')}
          <View style={styles.fabSpace} />
          {renderTab('Tasks')}
          {renderTab('Waiting')}
        </View>
      </View>
      <Touchable
        aria-label={t(isWaitingTab ? 'waiting.new' : 'task.new')}
        onPress={() => navigation.navigate(isWaitingTab ? 'WaitingEditor' : 'TaskEditor', {})}
        style={styles.fab}
      >
        <Icon name="add" size={28} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  container: { marginTop: -FAB_OVERHANG, paddingTop: FAB_OVERHANG, pointerEvents: 'box-none' },
  bar: { borderTopWidth: borderWidth, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: Spacing.xs,
    left: '54%',
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.full,
    backgroundColor: colors.critical,
  },
  fabSpace: { width: FAB_SIZE + Spacing.ms },
  fab: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.glow}`,
  },
}));
