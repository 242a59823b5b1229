import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Text } from '../base/text';
import { IconButton, type IconButtonProps } from '../buttons/icon-button';

const MAX_TITLE_FONT_SCALE = 1.4;
const leadingIcons = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigateBack`. */
  onBack?: () => void;
  action?: IconButtonProps;
  /** Centred content other than a title, such as `StepDots`. */
  children?: ReactNode;
}

/** Goes back, or to the root route when a link opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a stacked page: back or close, a centred title and one icon button. */
export function StackHeader({
  title,
  leading = 'back',
  onBack = navigateBack,
  action,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {leading !== 'none' && (
          <IconButton icon={leadingIcons[leading]} label={t(leading)} onPress={onBack} />
        )}
      </View>
      <View style={styles.center}>
        {title ? (
          <Text
            role="heading"
            variant="cardTitle"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      <View style={styles.slot}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  center: { flex: 1, justifyContent: 'center' },
});
