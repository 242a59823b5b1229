import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../base/theme-provider';

export interface ScreenFrameProps {
  /** A `TabHeader` or `StackHeader`, fixed above the content. */
  header?: ReactNode;
  /** Draws the green gradient behind the top of the screen. */
  backdrop?: boolean;
  children?: ReactNode;
}

/** A screen that neither scrolls nor pads: for a camera, or a virtualised list with `useScrollProps`. */
export function ScreenFrame({
  header,
  backdrop = false,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeAreaPadding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.frame, safeAreaPadding, { backgroundColor: colors.background }]}>
      {backdrop && (
        <LinearGradient colors={[colors.backdrop, colors.background]} style={styles.backdrop} />
      )}
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 354 },
});
