import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, spacing } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { useBottomPadding } from './use-bottom-padding';

/** The buttons fixed at the bottom of a screen; scrolling content fades out above them. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { background } = useTheme().colors;
  const paddingBottom = useBottomPadding();
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom, backgroundColor: background }]}
    >
      <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
