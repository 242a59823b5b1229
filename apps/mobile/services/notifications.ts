import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export type NotificationData = Record<string, unknown>;

/** The operating system's side of push messages. */
export interface Notifications {
  /** Shows messages while the app is open too. Android lists `channelName` in its settings. */
  configurePresentation(channelName: string): Promise<void>;
  /** Shows the system prompt, unless permission is granted or the system no longer asks. */
  requestPermission(): Promise<void>;
  /** Returns the APNs or FCM token, or null without the user's permission. */
  getPushToken(): Promise<PushToken | null>;
  revokePushToken(): Promise<void>;
  /** Reports each tap once, also one from before the call. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

// app.json names the same id as the default channel of FCM messages.
const ANDROID_CHANNEL_ID = 'default';

export const deviceNotifications: Notifications = {
  async configurePresentation(channelName) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
    }
  },

  async requestPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) {
      await requestPermissionsAsync();
    }
  },

  async getPushToken() {
    if (!(await getPermissionsAsync()).granted) {
      return null;
    }
    const { data } = await getDevicePushTokenAsync();
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
  },

  revokePushToken: () => unregisterForNotificationsAsync(),

  subscribeToTaps(listener) {
    function reportTap(response: NotificationResponse): void {
      clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const earlierResponse = getLastNotificationResponse();
    if (earlierResponse) {
      reportTap(earlierResponse);
    }
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
