import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState, type ReactElement } from 'react';

import { ScreenLayout, SheetLayout } from '@/components/navigation/ScreenLayouts';
import { TabBar } from '@/components/navigation/TabBar';
import type { RootStackParamList, TabParamList } from '@/constants/routes';
import { useAppState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useReminderResponses } from '@/hooks/useReminderResponses';

import { AboutScreen } from './AboutScreen';
import { DeficitScreen } from './DeficitScreen';
import { HomeScreen } from './HomeScreen';
import { NonWorkingDaysScreen } from './NonWorkingDaysScreen';
import { ProjectsScreen } from './ProjectsScreen';
import { RadarScreen } from './RadarScreen';
import { SettingsScreen } from './SettingsScreen';
import { SnapshotsScreen } from './SnapshotsScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskEditorSheet } from './TaskEditorSheet';
import { TasksScreen } from './TasksScreen';
import { WaitingEditorSheet } from './WaitingEditorSheet';
import { WaitingScreen } from './WaitingScreen';
import { WorkloadScreen } from './WorkloadScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

/** Sheet draws its own animation and drag; a native form sheet on Android cannot ask before discarding edits. */
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none', gestureEnabled: false } as const;
const SHEET_ROUTES: readonly string[] = ['TaskEditor', 'WaitingEditor'];

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Waiting" component={WaitingScreen} />
    </Tab.Navigator>
  );
}

const StackNavigator = memo(function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="Workload" component={WorkloadScreen} />
        <Stack.Screen name="Deficit" component={DeficitScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="NonWorkingDays" component={NonWorkingDaysScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
      <Stack.Group
        screenOptions={SHEET_OPTIONS}
        screenLayout={({ children }) => <SheetLayout>{children}</SheetLayout>}
      >
        <Stack.Screen name="TaskEditor" component={TaskEditorSheet} />
        <Stack.Screen name="WaitingEditor" component={WaitingEditorSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
});

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [canNavigate, setCanNavigate] = useState(false);
  const hasClosedTasks = useAppState((state) => state.hasClosedTasks);
  useReminderResponses(navigation, canNavigate && hasClosedTasks);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  const handleRouteChange = (): void =>
    setCanNavigate(!SHEET_ROUTES.includes(navigation.getCurrentRoute()?.name ?? ''));

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
