import { PUSH_CHANNEL_ID } from '@portal/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushDevice } from './push.types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android drops no banner down for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

/** Android shows nothing on a channel that the app has not made, and asks for permission only once it has one. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Reminders and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushDevice: PushDevice = {
  async readPermission() {
    if (!Constants.expoConfig?.extra?.eas?.projectId) return 'unavailable';
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'refused';
  },

  async askPermission() {
    await makeChannel();
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    await (canAskAgain ? Notifications.requestPermissionsAsync() : Linking.openSettings());
  },

  async token() {
    await makeChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  onTap(listener) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
