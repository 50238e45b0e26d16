import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FontFamily } from '@/constants/theme';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionContext } from '@/contexts/SessionContext';
import { createToastStore, ToastContext } from '@/contexts/ToastContext';
import { useSessionLoader } from '@/hooks/useSessionLoader';
import type { Services } from '@/services/types';

import { DeviceAppearance, UserAppearance } from './Appearance';
import { CrashScreen } from './CrashScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  [FontFamily.regular]: require('../assets/fonts/Pretendard-Regular.otf'),
  [FontFamily.bold]: require('../assets/fonts/Pretendard-Bold.otf'),
  ...MaterialIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Renders nothing, behind the splash screen, until the fonts and the database have loaded. */
function AppContent({ services }: { services: Services }): ReactElement | null {
  const { result, reload } = useSessionLoader(services);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [toastStore] = useState(createToastStore);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if ('error' in result) {
    return (
      <DeviceAppearance>
        <RecoveryScreen error={result.error} onRetry={reload} />
      </DeviceAppearance>
    );
  }
  return (
    <SessionContext value={result.session}>
      <ToastContext value={toastStore}>
        <UserAppearance>
          <ErrorBoundary
            Fallback={CrashScreen}
            onError={(error) => services.logError('Rendering failed', error)}
          >
            <RootNavigator />
          </ErrorBoundary>
        </UserAppearance>
      </ToastContext>
    </SessionContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppContent services={services} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
