import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { changeSystem, createScreenServices, getControl, launchApp, tap } from '@/test/screens';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getPickerOptions() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall[0];
}

async function openPicker(buttonName: RegExp) {
  await launchApp({ ...createScreenServices('Pacific/Auckland'), DatePicker: NativeDatePicker });
  await tap('New task');
  await tap(buttonName);
}

async function pickInstant(timestamp: string) {
  await changeSystem(() => getPickerOptions().onValueChange({}, new Date(timestamp)));
  if (Platform.OS === 'ios') await tap('Done');
}

test('opens on today in the device’s zone, limited to the accepted dates', async () => {
  await openPicker(/^Due date/);
  expect(getPickerOptions()).toMatchObject({
    mode: 'date',
    timeZoneName: 'Pacific/Auckland',
    value: new Date('2027-01-11T12:00+13:00'),
    minimumDate: new Date('2000-01-01T00:00+13:00'),
    maximumDate: new Date('2100-12-31T23:59+13:00'),
  });
});

test('reads the picked date in that zone', async () => {
  await openPicker(/^Due date/);
  await pickInstant('2027-01-22T00:30+13:00');
  expect(getControl('Due date, Fri, Jan 22')).toBeOnTheScreen();
});

test('reads the picked time in that zone', async () => {
  await openPicker(/^Due time/);
  await pickInstant('2001-01-10T15:45+13:00');
  expect(getControl(/^Due time, 3:45\sPM/)).toBeOnTheScreen();
});

test('cancelling returns to the editor without a value', async () => {
  await openPicker(/^Due date/);
  await (Platform.OS === 'android' ? changeSystem(getPickerOptions().onDismiss) : tap('Close'));
  expect(getControl('Due date, Choose date')).toBeOnTheScreen();
});
