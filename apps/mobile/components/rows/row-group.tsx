import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { Card } from '../layout/card';

/** A card of rows with a line between its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {Children.map(
          children,
          (child) =>
            child && <View style={[styles.row, { borderColor: colors.border }]}>{child}</View>,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, alignSelf: 'stretch', overflow: 'hidden' },
  // Moves the first row's line out of the card, which clips it.
  rows: { marginTop: -sizes.border },
  row: { borderTopWidth: sizes.border },
});
