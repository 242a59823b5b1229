import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../base/text';
import { FieldMessage, type FieldMessages } from './field-message';

export interface FieldProps extends FieldMessages {
  label: string;
}

/** Puts a label above any control and its hint, warning or error below. */
export function Field({
  label,
  children,
  ...messages
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
