import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveUpdates } from '@/features/live-updates/use-live-updates';
import { usePushNotifications } from '@/features/push/use-push-notifications';
import { useOptionalProfile } from '@/features/session/profile';
import { useSession } from '@/features/session/session-context';
import type { Session } from '@/features/session/session-store';
import { useExpiryToast } from '@/features/session/use-expiry-toast';
import { useLanguageSync } from '@/features/settings/use-language-sync';
import { getArea } from './areas';
import { useRefusedLinkRedirect } from './use-refused-link-redirect';

/** Keeps each role on its own screens. Routes that are not listed here are public. */
export function RootNavigator(): ReactElement {
  const area = getArea(useOptionalProfile());
  const { session } = useSession();
  useExpiryToast();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={area === 'signedOut'}>
          <Stack.Screen name="(signed-out)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={area === 'onboarding'}>
          <Stack.Screen name="(onboarding)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={area === 'patient'}>
          <Stack.Screen name="(patient)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={area === 'partner'}>
          <Stack.Screen name="(partner)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={area === 'patient' || area === 'partner'}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </Stack>
      {session && <SessionEffects key={session.token} session={session} />}
    </>
  );
}

function SessionEffects({ session }: { session: Session }): null {
  useLiveUpdates(session);
  usePushNotifications();
  useLanguageSync();
  useRefusedLinkRedirect();
  return null;
}
