import { startActivityAsync } from 'expo-intent-launcher';
import { getCalendars } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

import { clock } from './clock';
import { device } from './device';
import { createSystemSettings } from './systemSettings';

jest.mock('expo-localization');
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

test('the time zone is read from the system on every call', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ timeZone: 'Asia/Seoul' }])
    .mockReturnValueOnce([{ timeZone: 'Europe/London' }]);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Asia/Seoul', 'Europe/London']);
});

test('the system theme resets the colour scheme with "unspecified"', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => undefined);
  device.setColorScheme('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('Android 12 opens this app’s exact-alarm page, and iOS has none', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  await createSystemSettings().openExactAlarmSettings?.();
  const expected = {
    ios: [],
    android: [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.startline.planner' }]],
  };
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(expected[Platform.OS]);
});

test('Android 11 has no exact-alarm page', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  expect(createSystemSettings().openExactAlarmSettings).toBeNull();
});
