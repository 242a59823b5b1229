import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getMaxFontScale, typography, type TextVariant } from '@/constants';

import { useTheme } from '../base/theme-provider';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without box or label, for custom fields such as an amount inside a card. */
export function TextInput({
  variant = 'bodyStrong',
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // The variant's line height is left out, because it moves an input's text off centre on iOS.
  const { fontFamily, fontSize } = typography[variant];
  const color = props.editable === false ? colors.muted : colors.text;
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.graphic.success}
      style={[styles.input, { fontFamily, fontSize, color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
