import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

/** A horizontal line, optionally with a caption in its middle. */
export function Divider({ label }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.border }]} />;
  return (
    <View style={styles.divider}>
      {line}
      {label ? (
        <>
          <Text variant="caption" color="muted" align="center" style={styles.label}>
            {label}
          </Text>
          {line}
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  line: { flexGrow: 1, height: sizes.border },
  label: { flexShrink: 1 },
});
