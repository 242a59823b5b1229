import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type TextColor } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import { useIsLargeText } from '../base/use-is-large-text';

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, TextColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'secondary',
  danger: 'danger',
};

/** A full-width button. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  busy = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const labelColor = labelColors[variant];
  const isPlain = variant === 'plain';
  const backgroundColor = {
    primary: colors.primary,
    secondary: colors.secondaryButton,
    plain: 'transparent',
    danger: colors.tint.danger,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      dimmed={disabled && !busy}
      onPress={() => onPress()}
      style={[styles.button, isPlain && styles.plain, { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator color={colors[labelColor]} />}
      {!busy && !isLargeText && icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant={isPlain ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  // Without a fill, the touch target's own padding already separates it from its neighbours.
  plain: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
  label: { flexShrink: 1 },
});
