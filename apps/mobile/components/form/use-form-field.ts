import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { useValidationMessage } from '@/lib/forms';

/** The props of a field, with `control` and `name` in place of its value, handler and error. */
export type FormFieldProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Registers a field with react-hook-form, and translates its error. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
): ControllerRenderProps<Values, Name> & { error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  const getValidationMessage = useValidationMessage();
  return { ...field, error: getValidationMessage(fieldState.error?.message) };
}
