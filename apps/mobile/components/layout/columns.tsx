import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { useIsLargeText } from '../base/use-is-large-text';

/** Children side by side in equal widths, or below each other when text is large. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
