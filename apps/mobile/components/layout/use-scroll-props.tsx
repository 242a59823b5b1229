import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { useBottomPadding } from './use-bottom-padding';

interface ScrollOptions {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Whether a `ScreenFooter` follows, which then keeps clear of the home indicator itself. */
  hasFooter?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Gutters, bottom padding and pull to refresh, to spread on a ScrollView, FlatList or SectionList. */
export function useScrollProps({ onRefresh, hasFooter = false }: ScrollOptions = {}): ScrollProps {
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    // A failed refresh shows through the screen's own error state.
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: hasFooter ? spacing.xl : bottomPadding + spacing.sm,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.muted}
        colors={[colors.success]}
        progressBackgroundColor={colors.control}
      />
    ),
  };
}
