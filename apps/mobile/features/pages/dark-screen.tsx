import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from '@/components';

/** Keeps a screen and its status bar dark in both themes, so that a white page stands out. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
