import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAB_OVERHANG } from '@/components/navigation/TabBar';
import { Spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

/** Has zero height until the ad reports that it has loaded, so a slow or refused ad takes no space. */
function AdContainer(): ReactElement {
  const { AdSlot } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setIsLoaded(false), []);
  return (
    <View testID="ad-area" aria-hidden={!isLoaded} style={isLoaded ? styles.loaded : styles.collapsed}>
      <AdSlot onLoad={handleLoad} onError={handleError} />
    </View>
  );
}

export function AdBanner(): ReactElement | null {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(false);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected ? <AdContainer /> : null;
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
  loaded: { alignItems: 'center', paddingTop: Spacing.xs, paddingBottom: FAB_OVERHANG + Spacing.xs },
});
