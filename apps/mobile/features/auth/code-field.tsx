import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { Field, Text, TextInput, useTheme } from '@/components';
import { radii, sizes, spacing } from '@/constants';
import { CODE_LENGTH, extractCode } from './sign-in-code';

interface CodeFieldProps {
  ref: Ref<NativeTextInput>;
  label: string;
  hint: string;
  error: string | undefined;
  value: string;
  onChange: (code: string) => void;
}

/** One box a digit, under a single invisible input, so that paste and autofill work. */
export function CodeField({ ref, value, onChange, ...fieldProps }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (fieldProps.error) return colors.graphic.danger;
    return isFocused && index === Math.min(value.length, CODE_LENGTH - 1)
      ? colors.graphic.success
      : colors.border;
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="amountLarge">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
    borderWidth: sizes.border,
  },
  // iOS passes no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
