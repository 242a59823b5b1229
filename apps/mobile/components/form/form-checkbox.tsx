import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from '../fields/checkbox';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `Checkbox` bound to react-hook-form. */
export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<CheckboxProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField(control, name);
  return <Checkbox {...props} value={value} onChange={onChange} error={error} />;
}
