import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants';

import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

const MAX_BAR_HEIGHT = 86;
const MIN_BAR_HEIGHT = 3;
// Six columns share the card's width.
const MAX_LABEL_FONT_SCALE = 1.2;

interface BarChartProps {
  /** In chronological order; the last bar is highlighted as the current period. */
  bars: readonly { label: string; value: number }[];
  /** What screen readers say in place of the chart. */
  summary: string;
}

/** A monochrome bar chart of about six periods, with each value above its bar. */
export function BarChart({ bars, summary }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ label, value }, index) => {
        const isCurrent = index === bars.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
        return (
          <View key={index} style={styles.column}>
            <Text
              variant="amountSmall"
              color={isCurrent ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {value}
            </Text>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: isCurrent ? colors.text : colors.border },
              ]}
            />
            <Text
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  column: { flex: 1, gap: 5 },
  bar: { borderRadius: radii.bar },
});
