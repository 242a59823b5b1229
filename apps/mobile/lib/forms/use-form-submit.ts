import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyFieldErrors, useErrorMessage } from '@/lib/api/error-messages';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** Describes a failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Validates `form` and passes its output to `saveValues`, one call at a time. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (output: Output) => Promise<unknown>,
): FormSubmit {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  // formState.isSubmitting would end early when a save replaces the form's values.
  const [isSubmitting, setIsSubmitting] = useState(false);
  // The return key also submits, and a busy button does not disable it.
  const isRunning = useRef(false);

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await form.handleSubmit(saveValues)();
    } catch (error) {
      if (!applyFieldErrors(error, form)) setErrorMessage(getErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return { submitForm, isSubmitting, errorMessage };
}
