import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/features/offline/connectivity';
import { useUpdateProfile } from '@/features/profile/use-update-profile';
import { useProfile } from '@/features/session/profile';
import { useLanguage } from '@/lib/i18n';

/** Tells the server the app's language, in which it writes push messages and mail. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();

  // A changed profile is no trigger, or two devices with different languages would alternate forever.
  const syncLanguage = useEffectEvent(() => {
    if (profile.language !== language) {
      updateProfile.mutate({ language });
    }
  });

  useEffect(() => {
    if (isOnline) {
      syncLanguage();
    }
  }, [isOnline, language]);
}
