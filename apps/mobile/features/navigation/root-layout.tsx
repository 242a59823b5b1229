import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastProvider } from '@/components';
import { fontAssets } from '@/constants/fonts';
import { LockGate } from '@/features/lock/lock-gate';
import { useConnectivityMonitor } from '@/features/offline/connectivity';
import { SessionProvider } from '@/features/session/session-provider';
import { PreferencesProvider } from '@/features/settings/preferences-provider';
import { UploadQueueProvider } from '@/features/upload-queue/upload-queue-provider';
import { useHiddenSplashScreen } from '@/lib/use-hidden-splash-screen';
import { RootNavigator } from './root-navigator';
import { SystemTheme } from './system-theme';

/** The splash screen stays until the fonts, the preferences and the session are loaded. */
export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useConnectivityMonitor();

  // After a failure the system font stands in.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PreferencesProvider>
          <SystemTheme>
            <SessionProvider>
              <LoadedApp />
            </SessionProvider>
          </SystemTheme>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp(): ReactElement {
  useHiddenSplashScreen();

  return (
    <LockGate>
      <ToastProvider>
        <UploadQueueProvider>
          <RootNavigator />
        </UploadQueueProvider>
      </ToastProvider>
    </LockGate>
  );
}
