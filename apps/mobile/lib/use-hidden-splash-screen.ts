import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the caller has rendered. */
export function useHiddenSplashScreen(): void {
  useEffect(() => {
    hide();
  }, []);
}
