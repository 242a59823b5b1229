import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateToTab } from '@/features/navigation/navigate-to-tab';
import { useIsOnline } from '@/features/offline/connectivity';
import { useProfile } from '@/features/session/profile';
import { useApiClient } from '@/lib/api/api-client';
import { useServices } from '@/services/context';
import type { NotificationData } from '@/services/notifications';
import { createPushGateway, registerDevice } from './push-gateway';

function getPatientHref({ type, invoice_id: invoiceId }: NotificationData): Href | null {
  return type === 'invoice_updated' && typeof invoiceId === 'string'
    ? { pathname: '/invoice/[id]', params: { id: invoiceId } }
    : null;
}

function getPartnerHref({ type }: NotificationData): Href | null {
  switch (type) {
    case 'commission_updated':
      return '/dashboard';
    case 'flyer_order_shipped':
      return '/flyers';
    default:
      return null;
  }
}

/** Keeps this device registered for the session, and opens the screen that a tapped message is about. */
export function usePushNotifications(): void {
  const { t } = useTranslation('push');
  const { notifications } = useServices();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { role } = useProfile();
  const isAtRootRoute = usePathname() === '/';

  useEffect(() => {
    void notifications.configurePresentation(t('channelName'));
  }, [notifications, t]);

  useEffect(() => {
    if (isOnline) {
      // After a failure, the next launch or reconnect tries again.
      registerDevice(notifications, createPushGateway(apiClient)).catch(() => undefined);
    }
  }, [apiClient, isOnline, notifications]);

  useEffect(() => {
    // The root route's redirect would replace the screen that a tap opens.
    if (isAtRootRoute) {
      return undefined;
    }
    return notifications.subscribeToTaps((data) => {
      const href = role === 'patient' ? getPatientHref(data) : getPartnerHref(data);
      if (href && role === 'patient') {
        router.navigate(href);
      } else if (href) {
        navigateToTab(href);
      }
    });
  }, [isAtRootRoute, notifications, role]);
}
