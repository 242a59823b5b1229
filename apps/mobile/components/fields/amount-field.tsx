import type { ReactElement } from 'react';

import { Text } from '../base/text';
import { TextField, type TextFieldProps } from './text-field';

/** A `TextField` for euros. Its value is the typed text, which `amountSchema` parses. */
export function AmountField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      trailing={
        <Text variant="bodyStrong" color="muted">
          €
        </Text>
      }
      {...props}
    />
  );
}
