import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from '../fields/date-field';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `DateField` bound to react-hook-form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<DateFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField(control, name);
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}
