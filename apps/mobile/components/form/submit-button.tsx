import type { ComponentProps, ReactElement } from 'react';

import type { FormSubmit } from '@/lib/forms';

import { Button } from '../buttons/button';
import { Banner } from '../feedback/banner';

type SubmitButtonProps = FormSubmit & Omit<ComponentProps<typeof Button>, 'busy' | 'onPress'>;

/** The button for the result of `useFormSubmit`, below the failure of the last attempt. */
export function SubmitButton({
  submitForm,
  isSubmitting,
  errorMessage,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button {...buttonProps} busy={isSubmitting} onPress={submitForm} />
    </>
  );
}
