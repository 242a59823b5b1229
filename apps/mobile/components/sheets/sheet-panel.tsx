import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, sizes, spacing } from '@/constants';

import { Subtitle } from '../base/subtitle';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { IconButton } from '../buttons/icon-button';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
const MAX_TITLE_FONT_SCALE = 1.5;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The surface of a sheet, with a header that closes it when dragged down. */
export function SheetPanel({ title, subtitle, onClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // `onClose` may keep the sheet open, for example to ask about unsaved input.
      dragOffset.set(withTiming(0));
    });

  const surfaceStyle = {
    paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.lg),
    backgroundColor: colors.background,
    borderColor: colors.border,
  };

  return (
    <Animated.View style={[styles.panel, surfaceStyle, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="sheetTitle"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {title}
              </Text>
              <Subtitle text={subtitle} />
            </View>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    // The side borders only shape the top corners, so they lie outside the window.
    marginHorizontal: -sizes.border,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 44, height: 4, alignSelf: 'center', marginTop: 10, borderRadius: radii.full },
  header: { flexDirection: 'row', gap: spacing.md, padding: spacing.gutter },
  titles: { flex: 1, justifyContent: 'center' },
});
