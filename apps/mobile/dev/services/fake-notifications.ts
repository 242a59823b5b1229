import { Platform } from 'react-native';
import type { NotificationData, Notifications, PushToken } from '@/services/notifications';

/** Needs no APNs or FCM credentials. The dev server logs what it would send to the token. */
export class FakeNotifications implements Notifications {
  readonly pushToken: PushToken = {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    token: 'fa4e'.repeat(16),
  };
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers when `requestPermission` prompts. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  channelName: string | null = null;
  isTokenRevoked = false;
  private tapListener: ((data: NotificationData) => void) | null = null;
  private readonly unreportedTaps: NotificationData[] = [];

  async configurePresentation(channelName: string): Promise<void> {
    this.channelName = channelName;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
  }

  async getPushToken(): Promise<PushToken | null> {
    return this.permission === 'granted' ? this.pushToken : null;
  }

  async revokePushToken(): Promise<void> {
    this.isTokenRevoked = true;
  }

  subscribeToTaps(listener: (data: NotificationData) => void): () => void {
    this.tapListener = listener;
    this.unreportedTaps.splice(0).forEach((data) => listener(data));
    return () => {
      this.tapListener = null;
    };
  }

  tapNotification(data: NotificationData): void {
    if (this.tapListener) {
      this.tapListener(data);
    } else {
      this.unreportedTaps.push(data);
    }
  }
}
