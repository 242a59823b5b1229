import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'too_long');

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...props}
      hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType="go"
      secureTextEntry
    />
  );
}
