import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from '@/components';
import { applyOpacity, radii, spacing } from '@/constants';

const CORNER_SIZE = 40;
const CORNER_STROKE = 4;
const HINT_OPACITY = 0.78;

const cornerPositions = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners and a hint, drawn over the camera's picture. */
export function EdgeGuide({ hint }: { hint: string }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors.background, HINT_OPACITY);

  return (
    <View style={styles.guide}>
      {cornerPositions.map((position, index) => (
        <View
          key={index}
          style={[
            styles.corner,
            position,
            { borderColor: colors.primary, transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        />
      ))}
      <View style={[styles.hint, { backgroundColor }]}>
        <Text variant="captionStrong" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: spacing.gutter,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: radii.control,
  },
  hint: {
    marginBottom: CORNER_SIZE + spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
