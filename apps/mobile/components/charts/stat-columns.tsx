import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/constants';

import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

/** The window width that one column needs at a font scale of 1, with its share of the margins. */
const MIN_WIDTH_PER_COLUMN = 118;

interface StatColumnsProps {
  /** A `tone` adds the legend dot of the matching arc or bar segment. */
  stats: readonly { label: string; value: string; tone?: Tone }[];
}

/** The figures below a line at the bottom of a card: in columns, or in rows where those don't fit. */
export function StatColumns({ stats }: StatColumnsProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= stats.length * MIN_WIDTH_PER_COLUMN;
  const borderStyle = { borderColor: colors.border };

  return (
    <View style={[styles.container, hasColumns && styles.columns, borderStyle]}>
      {stats.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          style={
            hasColumns ? [styles.column, index > 0 && styles.separated, borderStyle] : styles.row
          }
        >
          <View style={styles.legend}>
            {tone && <View style={[styles.dot, { backgroundColor: colors.graphic[tone] }]} />}
            <Text variant="caption" color="muted" style={styles.label}>
              {label}
            </Text>
          </View>
          <Text variant="amount">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
  },
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, gap: 2 },
  separated: { paddingLeft: spacing.md, borderLeftWidth: sizes.border },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
