import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../rows/switch-row';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `SwitchRow` bound to react-hook-form. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SwitchRowProps, Values, Output>): ReactElement {
  const { value, onChange } = useFormField(control, name);
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
