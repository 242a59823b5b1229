import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from '@/constants';

import { Entrance } from '../base/entrance';
import { useTheme } from '../base/theme-provider';
import { Overlay } from './overlay';
import { SheetPanel } from './sheet-panel';
import { useIsScreenFocused } from './use-is-screen-focused';

// On Android the overlay is a dialog window, which fades out as a whole.
const scrimExit = Platform.select({ ios: FadeOut.duration(motion.sheetDurationMs) });
const panelExit = Platform.select({ ios: SlideOutDown.duration(motion.sheetDurationMs) });

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons fixed below the content, above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and gutters to the children, such as a FlatList. */
  fullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet as high as its content, which scrolls when needed and avoids the keyboard. */
export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  fullHeight = false,
  children,
}: SheetProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The overlay is above every screen, also one that a link or a notification has opened since.
  const isScreenFocused = useIsScreenFocused();
  if (!visible || !isScreenFocused) return null;

  return (
    <Overlay onRequestClose={onClose}>
      <Entrance animation="fade" exiting={scrimExit} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        />
      </Entrance>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the panel's padding for it slides underneath.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Entrance
          animation="slide"
          exiting={panelExit}
          style={fullHeight ? styles.fill : styles.fitContent}
        >
          <SheetPanel title={title} subtitle={subtitle} onClose={onClose}>
            {fullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={styles.fitContent}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fitContent: { flexGrow: 0, flexShrink: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
