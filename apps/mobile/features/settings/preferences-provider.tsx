import { useLocales } from 'expo-localization';
import {
  createContext,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ThemeProvider } from '@/components';
import { i18n, selectLanguage } from '@/lib/i18n';
import { useRequiredContext } from '@/lib/use-required-context';
import { useServices } from '@/services/context';
import { readPreferences, writePreferences, type Preferences } from './preferences';

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}

/** Applies the stored theme and language. Renders nothing until they are read. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStore } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const deviceLanguage = selectLanguage(useLocales());
  const languagePreference = preferences?.language ?? 'system';
  const language = languagePreference === 'system' ? deviceLanguage : languagePreference;

  useEffect(() => {
    void readPreferences(secureStore).then(setPreferences);
  }, [secureStore]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  if (!preferences) {
    return null;
  }

  const updatePreferences = async (changes: Partial<Preferences>): Promise<void> => {
    const nextPreferences = { ...preferences, ...changes };
    await writePreferences(secureStore, nextPreferences);
    setPreferences(nextPreferences);
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>
    </PreferencesContext>
  );
}
