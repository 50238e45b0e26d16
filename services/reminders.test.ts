import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  __esModule: true,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const LABELS = { channelName: '할 일 알림', startAction: '시작' };

function buildResponse(actionIdentifier: string) {
  return { actionIdentifier, notification: { date: 1, request: { identifier: 'start:task' } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.getNotificationChannelAsync.mockResolvedValue(null);
  library.getLastNotificationResponse.mockReturnValue(null);
});

test('a reminder uses a date trigger with the channel, and its id as the identifier', async () => {
  await createReminders().schedule('start:task', 1_800_000_000_000, 'Title', 'Body', true);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'start:task',
    content: {
      title: 'Title',
      body: 'Body',
      sound: 'default',
      data: { fireAt: 1_800_000_000_000 },
      categoryIdentifier: 'taskStart',
    },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test('a reminder without the Start action has no category', async () => {
  await createReminders().schedule('followUp:item', 1, 'Title', 'Body');
  expect(library.scheduleNotificationAsync.mock.calls[0][0].content).not.toHaveProperty('categoryIdentifier');
});

test('schedule does nothing without permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await createReminders().schedule('start:task', 1, 'Title', 'Body');
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancel passes the id', async () => {
  await createReminders().cancel('start:task');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('start:task');
});

test('listScheduled reads the instant from the content', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'start:task', content: { data: { fireAt: 5 } } },
  ]);
  expect(await createReminders().listScheduled()).toEqual([{ id: 'start:task', fireAt: 5 }]);
});

test.each([
  ['a fresh Android 13 install', { granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  ['a final refusal', { granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  [
    'provisional iOS permission',
    { granted: false, status: 'undetermined', canAskAgain: true, ios: { status: 3 } },
    'granted',
  ],
])('%s has the right status', async (_name, permission, expected) => {
  library.getPermissionsAsync.mockResolvedValue(permission);
  expect(await createReminders().permissionStatus()).toBe(expected);
});

test('a blocked channel counts as denied on Android', async () => {
  library.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });
  expect(await createReminders().permissionStatus()).toBe({ ios: 'granted', android: 'denied' }[Platform.OS]);
});

test('the channel is created on Android only', async () => {
  await createReminders().setLabels(LABELS);
  const expected = {
    ios: [],
    android: [['reminders', { name: '할 일 알림', importance: Notifications.AndroidImportance.HIGH }]],
  };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expected[Platform.OS]);
});

test('the Start action opens the app', async () => {
  await createReminders().setLabels(LABELS);
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('taskStart', [
    { identifier: 'start', buttonTitle: '시작', options: { opensAppToForeground: true } },
  ]);
});

test('a reminder is shown while the app is in the foreground', async () => {
  createReminders();
  const behavior = await library.setNotificationHandler.mock.calls[0][0].handleNotification();
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true });
});

describe('the response that launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('start'));
    createReminders().subscribeToResponses(listener);
  });

  test('is delivered once, although it also arrives as an event', () => {
    library.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('start'));
    expect(listener.mock.calls).toEqual([[{ reminderId: 'start:task', action: 'start' }]]);
  });

  test('is cleared', () => {
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
