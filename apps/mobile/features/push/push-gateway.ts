import type { AxiosInstance } from 'axios';
import type { Schemas } from '@/lib/api/schemas';
import type { Notifications } from '@/services/notifications';

/** The app's half of push delivery. The server's `PushGateway` has the other half, `send`. */
interface PushGateway {
  register(token: Schemas['PushTokenRequest']): Promise<void>;
}

export function createPushGateway(apiClient: AxiosInstance): PushGateway {
  return {
    async register(token) {
      await apiClient.put('/push-token', token);
    },
  };
}

/** Does nothing without the user's permission. */
export async function registerDevice(
  notifications: Notifications,
  pushGateway: PushGateway,
): Promise<void> {
  const token = await notifications.getPushToken();
  if (token) {
    await pushGateway.register(token);
  }
}
