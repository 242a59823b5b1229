import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenContent } from './screen-content';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { useScrollProps } from './use-scroll-props';

interface ScreenProps extends ScreenFrameProps {
  /** Buttons fixed below the content. */
  footer?: ReactNode;
  /** Centres short content vertically. */
  centered?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen with safe areas, gutters and 16 points between its children. */
export function Screen({
  footer,
  centered,
  onRefresh,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const hasFooter = Boolean(footer);
  const scrollProps = useScrollProps({ onRefresh, hasFooter });
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        <ScreenContent centered={centered}>{children}</ScreenContent>
      </ScrollView>
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}
