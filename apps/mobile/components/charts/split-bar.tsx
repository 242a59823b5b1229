import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { computeFractions, type ChartValue } from './fractions';

const BAR_HEIGHT = 6;

interface SplitBarProps {
  segments: readonly { value: ChartValue; tone: Tone }[];
  /** The value of the full width. Defaults to the sum of the segments. */
  total?: ChartValue;
  /** What screen readers say in place of the bar. */
  summary: string;
}

/** A thin progress bar made of coloured segments. */
export function SplitBar({ segments, total, summary }: SplitBarProps): ReactElement {
  const { colors } = useTheme();
  const values = segments.map(({ value }) => Number(value));
  const fractions = computeFractions(
    values,
    total ?? values.reduce((sum, value) => sum + value, 0),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.track, { backgroundColor: colors.surfaceElevated }]}
    >
      {segments.map(({ tone }, index) => {
        const fraction = fractions[index];
        if (!fraction) return null;
        return (
          <View
            key={index}
            style={[
              styles.segment,
              { width: `${fraction * 100}%`, backgroundColor: colors.graphic[tone] },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, flexDirection: 'row', gap: 2, borderRadius: radii.bar },
  segment: { flexShrink: 1, minWidth: BAR_HEIGHT, borderRadius: radii.bar },
});
