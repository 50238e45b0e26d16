import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, BackHandler, PixelRatio } from 'react-native';

import type { Device } from './types';

export const device: Device = {
  getLocale() {
    const { languageCode, regionCode } = getLocales()[0];
    return { languageCode, regionCode, uses24HourClock: getCalendars()[0].uses24hourClock ?? false };
  },

  getFontScale: () => PixelRatio.getFontScale(),

  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
