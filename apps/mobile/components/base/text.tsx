import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getMaxFontScale, typography, type TextColor, type TextVariant } from '@/constants';

import { useTheme } from './theme-provider';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

/** Text in a variant of the type scale and a theme colour. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga's default. Without it, a browser does not shrink text in a row below its longest word.
  text: { minWidth: 0 },
});
