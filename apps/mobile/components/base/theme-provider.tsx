import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from '@/constants';

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

const SchemeContext = createContext<ColorScheme>('dark');

/** Sets the colour scheme of its subtree; nest one to keep a screen dark, such as the camera. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
