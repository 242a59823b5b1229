import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { playLightHaptic } from '../base/haptics';
import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import type { FieldProps } from './field';
import { FieldMessage } from './field-message';

export interface CheckboxProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A checkbox beside a statement of any length, such as a consent. */
export function Checkbox({ label, value, onChange, ...messages }: CheckboxProps): ReactElement {
  const uncheckedColor = messages.error ? 'danger' : 'muted';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => {
          playLightHaptic();
          onChange(!value);
        }}
        style={styles.control}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? 'success' : uncheckedColor}
        />
        <Text variant="bodySmall" color="secondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldMessage {...messages} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, paddingTop: 3 },
});
