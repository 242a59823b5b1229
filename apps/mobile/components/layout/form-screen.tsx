import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants';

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

/** A `Screen` for forms: the footer stays above the keyboard, and the focused field above both. */
export function FormScreen({ footer, children, ...frameProps }: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useScrollProps({ hasFooter: true });
  // The keyboard covers the home indicator, so the footer's padding for it slides underneath.
  const keyboardOverlap = useBottomPadding() - spacing.sm;

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight - keyboardOverlap + CARET_CLEARANCE}
      >
        <ScreenContent>{children}</ScreenContent>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
