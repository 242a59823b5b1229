import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants';

import { playLightHaptic } from '../base/haptics';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import { useIsLargeText } from '../base/use-is-large-text';
import type { Option } from '../sheets/options';

const MAX_EQUAL_WIDTH_SEGMENTS = 3;

export interface SegmentedControlProps<Value> {
  /** Spoken only; wrap the control in a `Field` to show a label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Two to four exclusive choices in one bar, which wraps when their labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const hasEqualWidths = !useIsLargeText() && options.length <= MAX_EQUAL_WIDTH_SEGMENTS;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              playLightHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surfaceElevated }]}>
              <Text variant="segment" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 13 },
});
