import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { parseAmount, useFormat } from '@/lib/format';

import { useFormField } from './use-form-field';

/** Like `useFormField`, for a typed amount. On blur it shows how the amount was understood. */
export function useAmountField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
): ReturnType<typeof useFormField<Values, Output, Name>> {
  const field = useFormField(control, name);
  const { formatAmountInput } = useFormat();

  function normalizeText(): void {
    const amount = parseAmount(field.value);
    const text = amount === null ? field.value : formatAmountInput(amount);
    if (text !== field.value) field.onChange(text);
    field.onBlur();
  }

  return { ...field, onBlur: normalizeText };
}
