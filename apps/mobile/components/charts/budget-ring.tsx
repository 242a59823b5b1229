import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { useIsLargeText } from '../base/use-is-large-text';
import { computeFractions, type ChartValue } from './fractions';
import { RingArc } from './ring-arc';

const MAX_INNER_FONT_SCALE = 1.1;

const ringSizes = {
  large: {
    diameter: 172,
    strokeWidth: 12,
    valueVariant: 'amountMedium',
    captionVariant: 'caption',
  },
  medium: { diameter: 76, strokeWidth: 8, valueVariant: 'amount', captionVariant: 'footnote' },
  small: { diameter: 44, strokeWidth: 5, valueVariant: 'amountSmall', captionVariant: 'footnote' },
} as const;

interface BudgetRingProps {
  size: keyof typeof ringSizes;
  used: ChartValue;
  pending: ChartValue;
  total: ChartValue;
  /** What screen readers say in place of the ring and its texts. */
  summary: string;
  value?: string;
  caption?: string;
  icon?: IconName;
}

/** A budget as a used and a pending arc, around an icon or texts; large text moves below it. */
export function BudgetRing({
  size,
  used,
  pending,
  total,
  summary,
  value,
  caption,
  icon,
}: BudgetRingProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { diameter, strokeWidth, valueVariant, captionVariant } = ringSizes[size];
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - strokeWidth) / 2,
    strokeWidth,
  };
  const [usedFraction = 0, pendingFraction = 0] = computeFractions([used, pending], total);
  const isContentInside = icon !== undefined || !isLargeText;
  const textProps = isContentInside && { maxFontSizeMultiplier: MAX_INNER_FONT_SCALE };

  return (
    <View accessible role="img" aria-label={summary} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} fill="none" stroke={colors.surfaceElevated} />
          {pendingFraction > 0 && (
            <RingArc
              circle={circle}
              fraction={usedFraction + pendingFraction}
              color={colors.graphic.warning}
            />
          )}
          {usedFraction > 0 && (
            <RingArc circle={circle} fraction={usedFraction} color={colors.graphic.success} />
          )}
        </Svg>
      </View>
      <View
        style={[
          styles.content,
          isContentInside && [StyleSheet.absoluteFill, { padding: strokeWidth }],
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        {value ? (
          <Text variant={valueVariant} align="center" {...textProps}>
            {value}
          </Text>
        ) : null}
        {caption ? (
          <Text variant={captionVariant} color="muted" align="center" {...textProps}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', alignSelf: 'center' },
  // An SVG circle's stroke starts on the right; the arcs start at the top.
  arcs: { transform: [{ rotate: '-90deg' }] },
  content: { alignItems: 'center', justifyContent: 'center' },
});
