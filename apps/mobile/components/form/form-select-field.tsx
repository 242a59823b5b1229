import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '../fields/select-field';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `SelectField` bound to react-hook-form. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SelectFieldProps<unknown>, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField(control, name);
  return <SelectField {...props} value={value} onChange={onChange} error={error} />;
}
