import type { QueryObserverResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, Screen, SkeletonCard, SkeletonRows } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { useHiddenSplashScreen } from '@/lib/use-hidden-splash-screen';

interface ProfileLoadingScreenProps {
  profileQuery: QueryObserverResult;
}

/** Stands in for the app while a restored session has no cached profile. */
export function ProfileLoadingScreen({ profileQuery }: ProfileLoadingScreenProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  useHiddenSplashScreen();

  if (profileQuery.isError) {
    return (
      <Screen centered>
        <ErrorState
          message={getErrorMessage(profileQuery.error)}
          onRetry={() => void profileQuery.refetch()}
        />
      </Screen>
    );
  }
  return (
    <Screen centered>
      <SkeletonCard />
      <SkeletonRows />
    </Screen>
  );
}
