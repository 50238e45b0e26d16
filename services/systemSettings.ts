import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import appConfig from '@/app.json';

import type { SystemSettings } from './types';

/** Android 12, which introduced SCHEDULE_EXACT_ALARM. */
const EXACT_ALARM_API_LEVEL = 31;

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${appConfig.expo.android.package}`,
  });
}

export function createSystemSettings(): SystemSettings {
  const hasExactAlarmPermission = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;
  return {
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmPermission ? openExactAlarmSettings : null,
  };
}
