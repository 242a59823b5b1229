import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Sheets draw above every other view, the app lock included. While this context holds a node, each
 * open sheet hides its content without unmounting it, and draws that node instead.
 */
export const SheetCoverContext = createContext<ReactNode>(null);

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactElement {
  const cover = use(SheetCoverContext);
  const isCovered = Boolean(cover);

  useEffect(() => {
    // An open keyboard belongs to a field that this layer or its cover now hides.
    if (isCovered || Keyboard.isVisible()) Keyboard.dismiss();
  }, [isCovered]);

  function requestClose(): void {
    if (!isCovered) onRequestClose();
  }

  const layers = (
    <GestureHandlerRootView style={styles.fill}>
      <View
        aria-hidden={isCovered}
        onAccessibilityEscape={requestClose}
        style={[styles.fill, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </GestureHandlerRootView>
  );

  // iOS presents one view controller at a time, so a Modal that is still closing would block the
  // next sheet, the share sheet or the photo picker. A window overlay is no view controller.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layers}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      {layers}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
