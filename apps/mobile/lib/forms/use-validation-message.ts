import { useTranslation } from 'react-i18next';

import { validation } from '@/lib/i18n/locales/en/validation';

function isValidationKey(message: string): message is keyof typeof validation {
  return Object.hasOwn(validation, message);
}

/**
 * Returns a function that translates a field error's message if it is a key of the `validation`
 * namespace. Any other message counts as already translated.
 */
export function useValidationMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation('validation');
  return (message) => (message && isValidationKey(message) ? t(message) : message);
}
