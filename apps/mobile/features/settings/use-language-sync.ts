import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/features/offline/connectivity';
import { profileQueryKey, useProfile } from '@/features/session/profile';
import { useApiClient } from '@/lib/api/api-client';
import { useLanguage } from '@/lib/i18n';

/** Tells the server the app's language, in which it writes push messages and mail. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  // A changed profile is no trigger, or two devices with different languages would alternate forever.
  const syncLanguage = useEffectEvent(() => {
    if (profile.language !== language) {
      apiClient
        .patch('/me', { language })
        .then(() => queryClient.invalidateQueries({ queryKey: profileQueryKey }))
        .catch(() => undefined);
    }
  });

  useEffect(() => {
    if (isOnline) {
      syncLanguage();
    }
  }, [isOnline, language]);
}
