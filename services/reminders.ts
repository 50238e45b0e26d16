import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, Reminders } from './types';

const CHANNEL_ID = 'reminders';
const START_CATEGORY_ID = 'taskStart';
const START_ACTION_ID = 'start';

/** On Android the user can turn off the app's only channel while the permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // `status`, because on Android 13+ `granted` ignores the app's notification switch.
  const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // A fresh Android 13+ install has the status "denied" with canAskAgain set.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Local notifications only: nothing here requests a push token. */
export function createReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, fireAt, title, body, hasStartAction = false) {
      if ((await getPermissionStatus()) !== 'granted') return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: 'default',
          // iOS reports a date trigger back as a relative interval, so listScheduled reads the instant from here.
          data: { fireAt },
          ...(hasStartAction && { categoryIdentifier: START_CATEGORY_ID }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    permissionStatus: getPermissionStatus,

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
      return getPermissionStatus();
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAt: Number(content.data?.fireAt),
      }));
    },

    async setLabels({ channelName, startAction }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.setNotificationCategoryAsync(START_CATEGORY_ID, [
        // Without opensAppToForeground, a terminated app never receives the action.
        { identifier: START_ACTION_ID, buttonTitle: startAction, options: { opensAppToForeground: true } },
      ]);
    },

    subscribeToResponses(listener) {
      let lastResponseKey: string | undefined;
      const handleResponse = ({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): void => {
        const reminderId = notification.request.identifier;
        // The response that launched the app can arrive both as the last response and as an event.
        const responseKey = `${reminderId} ${notification.date} ${actionIdentifier}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after one of its actions is pressed.
        void Notifications.dismissNotificationAsync(reminderId);
        listener({ reminderId, action: actionIdentifier === START_ACTION_ID ? 'start' : 'open' });
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
