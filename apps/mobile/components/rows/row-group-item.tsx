import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants';

import { useTheme } from '../base/theme-provider';

interface RowGroupItemProps {
  index: number;
  /** The number of rows in the item's section. */
  count: number;
  children: ReactNode;
}

/** Wraps one item of a FlatList or SectionList, so that its section looks like a `RowGroup`. */
export function RowGroupItem({ index, count, children }: RowGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: sizes.border, borderTopWidth: 0 },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
