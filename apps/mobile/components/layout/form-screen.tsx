import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants';

import { useIsLargeText } from '../base/use-is-large-text';
import { ScreenContent } from './screen-content';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { useBottomPadding } from './use-bottom-padding';
import { useScrollProps } from './use-scroll-props';

/** Room below the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

interface FormScreenProps extends ScreenFrameProps {
  footer: ReactNode;
}

/**
 * A `Screen` for forms: the footer stays above the keyboard, and the focused field above both.
 * With large text that would leave no room for the field, so the footer scrolls with the content.
 */
export function FormScreen({ footer, children, ...frameProps }: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterFixed = !useIsLargeText();
  const scrollProps = useScrollProps({ hasFooter: isFooterFixed });
  // The keyboard covers the home indicator, so the footer's padding for it slides underneath.
  const keyboardOverlap = useBottomPadding() - spacing.sm;
  const footerOffset = isFooterFixed ? footerHeight - keyboardOverlap : 0;

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView {...scrollProps} bottomOffset={footerOffset + CARET_CLEARANCE}>
        <ScreenContent>{children}</ScreenContent>
        {!isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
      {isFooterFixed && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollingFooter: { gap: spacing.sm, paddingTop: spacing.xl },
});
