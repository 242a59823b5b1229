import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextColor } from '@/constants';

import { Text } from '../base/text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

/** A read-only row of a `RowGroup`; a value that does not fit moves below its label. */
export function KeyValueRow({ label, value, valueColor }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" color="muted" style={styles.text}>
        {label}
      </Text>
      <Text variant="rowTitle" color={valueColor} selectable style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
});
