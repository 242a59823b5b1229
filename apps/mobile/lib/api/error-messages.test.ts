import { renderHook } from '@testing-library/react-native';
import { createFormControl } from 'react-hook-form';
import { applyFieldErrors, useErrorMessage } from './error-messages';

function buildProblemError(code: string, fields: string[] = []) {
  const errors = fields.map((field) => ({ field, code: 'required' }));
  return { isAxiosError: true, response: { status: 422, data: { code, errors } } };
}

describe('useErrorMessage', () => {
  test.each([
    {
      cause: 'a known code',
      error: buildProblemError('no_matching_contract'),
      expected: 'No contract covers this date',
    },
    {
      cause: 'an unknown code',
      error: buildProblemError('added_later'),
      expected: 'Something went wrong',
    },
    {
      cause: 'a missing response',
      error: { isAxiosError: true },
      expected: 'This needs a connection',
    },
    {
      cause: 'an exception',
      error: new TypeError('x is undefined'),
      expected: 'Something went wrong',
    },
  ])('$cause reads "$expected"', ({ error, expected }) => {
    const getErrorMessage = renderHook(useErrorMessage).result.current;

    expect(getErrorMessage(error)).toContain(expected);
  });
});

describe('applyFieldErrors', () => {
  test('an error is set on the field of the same name', () => {
    const form = createFormControl({ defaultValues: { iban: '' } });

    expect(applyFieldErrors(buildProblemError('validation_failed', ['iban']), form)).toBe(true);
    expect(form.getFieldState('iban').error?.message).toBe('required');
  });

  test('an error for a field that the form lacks is left to the caller', () => {
    const form = createFormControl({ defaultValues: { iban: '' } });

    expect(applyFieldErrors(buildProblemError('validation_failed', ['iban', 'name']), form)).toBe(
      false,
    );
  });

  test('a problem without field errors is left to the caller', () => {
    const form = createFormControl({ defaultValues: { iban: '' } });

    expect(applyFieldErrors(buildProblemError('rate_limited'), form)).toBe(false);
  });
});
