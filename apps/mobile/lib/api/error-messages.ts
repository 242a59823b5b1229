import { useCallback } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getProblem, isConnectionError } from './problem';

/** Returns a function that describes any error in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      if (isConnectionError(error)) {
        return t('connection');
      }
      const problem = getProblem(error);
      // A newer server may send a code that this version of the app does not know.
      return problem ? t([`codes.${problem.code}`, 'unexpected']) : t('unexpected');
    },
    [t],
  );
}

/**
 * Shows the server's field errors beside the fields of `form` that have the same names.
 * Returns false if `error` is not fully shown that way, so the caller must show its message.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = getProblem(error)?.errors ?? [];
  const formErrors = fieldErrors
    .map(({ field, code }) => ({ name: field as Path<Values>, code }))
    .filter(({ name }) => form.getValues(name) !== undefined);

  // The kit's fields translate a message that is a key of the validation namespace.
  formErrors.forEach(({ name, code }, index) =>
    form.setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 }),
  );
  return formErrors.length > 0 && formErrors.length === fieldErrors.length;
}
