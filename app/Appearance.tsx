import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { LocaleProvider } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/SessionContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import type { CalendarDate } from '@/domain/calendarDate';
import { createEmptyDataset } from '@/domain/dataset';
import type { Settings } from '@/domain/records';
import { detectLanguage } from '@/locales/locale';
import type { DeviceLocale } from '@/locales/types';
import { selectSettings, selectToday } from '@/store/selectors';
import { readEnvironment } from '@/store/state';

interface AppearanceProps {
  settings: Settings;
  deviceLocale: DeviceLocale;
  fontScale: number;
  today: CalendarDate;
  children: ReactNode;
}

function SystemChrome(): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

function Appearance({ settings, deviceLocale, fontScale, today, children }: AppearanceProps): ReactElement {
  const { device } = useServices();
  useLayoutEffect(() => device.setColorScheme(settings.theme), [device, settings.theme]);
  return (
    <ThemeProvider settings={settings} fontScale={fontScale}>
      <LocaleProvider language={settings.language} deviceLocale={deviceLocale} today={today}>
        <SystemChrome />
        {children}
      </LocaleProvider>
    </ThemeProvider>
  );
}

/** Provides the theme and language from the user's settings. */
export function UserAppearance({ children }: { children: ReactNode }): ReactElement {
  const settings = useAppState(selectSettings);
  const deviceLocale = useAppState((state) => state.deviceLocale);
  const fontScale = useAppState((state) => state.fontScale);
  const today = useAppState(selectToday);
  return <Appearance {...{ settings, deviceLocale, fontScale, today }}>{children}</Appearance>;
}

/** Provides the device's theme and language, for when the settings cannot be read. */
export function DeviceAppearance({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [{ deviceLocale, fontScale, now }] = useState(() => readEnvironment(services));
  const { settings } = createEmptyDataset(detectLanguage(deviceLocale));
  return <Appearance {...{ settings, deviceLocale, fontScale, today: now.date }}>{children}</Appearance>;
}
