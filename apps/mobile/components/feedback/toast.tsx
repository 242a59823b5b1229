import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, type Tone } from '@/constants';

import { Entrance } from '../base/entrance';
import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import { useAnnouncement } from '../base/use-announcement';
import { useIsLargeText } from '../base/use-is-large-text';
import type { Action } from '../buttons/button';
import { toneIcons } from './tone-icons';

interface ToastProps {
  message: string;
  tone: Tone;
  action?: Action;
  onDismiss: () => void;
}

/** The message that `ToastProvider` shows at the top of the window; a press dismisses it. */
export function Toast({ message, tone, action, onDismiss }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.position, { top: insets.top + spacing.xs }]}>
      <Entrance
        style={[
          styles.toast,
          !isLargeText && styles.row,
          { backgroundColor: colors.control, borderColor: colors.switchTrack },
        ]}
      >
        <Touchable role="alert" onPress={onDismiss} style={[styles.target, styles.message]}>
          <Icon name={toneIcons[tone]} size={22} color={tone} />
          <Text variant="rowTitle" style={styles.message}>
            {message}
          </Text>
        </Touchable>
        {action && (
          <Touchable onPress={runAction} style={styles.target}>
            <Text variant="bannerTitle" color="success">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  // Covers a header completely, so that no part of its title shows beside the toast.
  toast: {
    minHeight: sizes.row,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  row: { flexDirection: 'row' },
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
