import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from '@/components';
import { usePreferences } from '@/features/settings/preferences-provider';
import { useServices } from '@/services/context';

/** Applies the theme to what the kit does not draw: status bar, native controls and transitions. */
export function SystemTheme({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const { preferences } = usePreferences();
  const { scheme, colors } = useTheme();

  useEffect(() => appearance.setTheme(preferences.theme), [appearance, preferences.theme]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
