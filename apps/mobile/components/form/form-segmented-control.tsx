import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '../fields/field';
import { SegmentedControl, type SegmentedControlProps } from '../fields/segmented-control';
import { useFormField, type FormFieldProps } from './use-form-field';

/** A `SegmentedControl` with a visible label, bound to react-hook-form. */
export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  warning,
  ...props
}: FormFieldProps<SegmentedControlProps<unknown> & FieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useFormField(control, name);
  return (
    <Field label={props.label} hint={hint} warning={warning} error={error}>
      <SegmentedControl {...props} value={value} onChange={onChange} />
    </Field>
  );
}
