import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../fields/text-field';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `TextField` bound to react-hook-form; `form.setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<TextFieldProps, Values, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useFormField(control, name);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}
