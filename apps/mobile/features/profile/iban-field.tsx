import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, TextField, useFormField, useIsNarrowWindow } from '@/components';
import { useProfile } from '@/features/session/profile';
import { formatIban } from '@/lib/format';
import { ibanSchema } from '@/lib/forms';

interface IbanFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the hint for the user's role. */
  hint?: string;
  onSubmitEditing?: () => void;
}

/** The user's own IBAN, with a check mark once it is valid. */
export function IbanField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  onSubmitEditing,
}: IbanFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'iban' });
  const { role } = useProfile();
  const { ref, value, error, onChange, onBlur } = useFormField(control, name);
  const isNarrowWindow = useIsNarrowWindow();
  const isValid = !error && ibanSchema.safeParse(value).success;

  return (
    <TextField
      ref={ref}
      label={t('label')}
      hint={hint ?? t(role === 'midwife' ? 'midwifeHint' : 'patientHint')}
      error={error}
      value={value}
      trailing={isValid && !isNarrowWindow && <Icon name="checkmark-circle" color="success" />}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      onChangeText={onChange}
      // Regrouping during input would move the caret to the end.
      onBlur={() => {
        onChange(formatIban(value));
        onBlur();
      }}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
