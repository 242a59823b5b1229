import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants';

import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import type { Action } from './button';

interface PillButtonProps extends Action {
  variant?: 'primary' | 'secondary';
  disabled?: boolean;
  /** Replaces a `label` that is unclear out of context, such as "All". */
  accessibilityLabel?: string;
}

/** A rounded button as wide as its label. */
export function PillButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  disabled,
  accessibilityLabel = label,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const isPrimary = variant === 'primary';
  const labelColor = isPrimary ? 'onPrimary' : 'text';
  const backgroundColor = isPrimary ? colors.primary : colors.control;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isPrimary && styles.primary, { backgroundColor }]}>
        {icon && <Icon name={icon} size={18} color={labelColor} />}
        <Text
          variant={isPrimary ? 'button' : 'captionStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  primary: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.inset },
  label: { flexShrink: 1 },
});
