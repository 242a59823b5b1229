import { useMutation } from '@tanstack/react-query';
import { useApiClient } from '@/lib/api/api-client';
import { useServices } from '@/services/context';
import { createPushGateway, registerDevice } from './push-gateway';

/**
 * Returns a function to call once the user expects news, such as after a submission. A failure is
 * not shown, because the next launch or reconnect registers the device again.
 */
export function useRequestPushPermission(): () => void {
  const apiClient = useApiClient();
  const { notifications } = useServices();

  return useMutation({
    mutationFn: async () => {
      await notifications.requestPermission();
      await registerDevice(notifications, createPushGateway(apiClient));
    },
  }).mutate;
}
