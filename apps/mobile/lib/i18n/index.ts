import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export type Language = 'de' | 'en';

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode === 'de' || languageCode === 'en';
}

/** Returns the first supported language of `locales`, which are in the user's order of preference. */
export function selectLanguage(locales: { languageCode: string | null }[]): Language {
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { de, en },
  lng: selectLanguage(getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Returns the active language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return selectLanguage([{ languageCode: language }]);
}
