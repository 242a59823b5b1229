import { Appearance as NativeAppearance } from 'react-native';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Sets the colour scheme of native controls, such as the keyboard and the date picker. */
  setTheme(theme: ThemePreference): void;
}

export const deviceAppearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
