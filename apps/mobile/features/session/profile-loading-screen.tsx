import type { QueryObserverResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonCard, SkeletonRows } from '@/components';
import { SignOutSheet } from '@/features/settings/sign-out-sheet';
import { useErrorMessage } from '@/lib/api/error-messages';
import { useHiddenSplashScreen } from '@/lib/use-hidden-splash-screen';

interface ProfileLoadingScreenProps {
  profileQuery: QueryObserverResult;
}

/** Stands in for the app while a restored session has no cached profile. */
export function ProfileLoadingScreen({ profileQuery }: ProfileLoadingScreenProps): ReactElement {
  const { t } = useTranslation(['profile', 'settings']);
  const getErrorMessage = useErrorMessage();
  const [isSigningOut, setIsSigningOut] = useState(false);
  useHiddenSplashScreen();

  return (
    <Screen centered>
      {profileQuery.isError ? (
        <ErrorState
          title={t('loadFailed')}
          message={getErrorMessage(profileQuery.error)}
          onRetry={() => void profileQuery.refetch()}
          secondaryAction={{
            label: t('settings:signOut.action'),
            onPress: () => setIsSigningOut(true),
          }}
        />
      ) : (
        <>
          <SkeletonCard />
          <SkeletonRows />
        </>
      )}
      <SignOutSheet visible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
