import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ThemeProvider } from '@/components';
import { useHiddenSplashScreen } from '@/lib/use-hidden-splash-screen';

/** Replaces the root layout after an error in rendering, so none of its providers is available. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'crash' });
  useHiddenSplashScreen();

  return (
    <ThemeProvider preference="system">
      <Screen centered>
        <ErrorState title={t('title')} message={t('message')} onRetry={retry} />
      </Screen>
    </ThemeProvider>
  );
}
