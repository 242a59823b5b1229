import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AmountField } from '../fields/amount-field';
import type { TextFieldProps } from '../fields/text-field';
import { useAmountField } from './use-amount-field';
import type { FormFieldProps } from './use-form-field';

/** An `AmountField` bound to react-hook-form. On blur it shows how the amount was understood. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Omit<TextFieldProps, 'onBlur'>, Values, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useAmountField(control, name);
  return (
    <AmountField
      {...props}
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
