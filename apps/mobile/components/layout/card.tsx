import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';

interface CardProps {
  onPress?: () => void;
  /** Makes the card one element for screen readers, spoken with this text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded surface with 12 points between its children; a button when it has `onPress`. */
export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
});
