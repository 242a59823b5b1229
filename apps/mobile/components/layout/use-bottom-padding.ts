import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants';

/** The padding that keeps a screen's last element clear of the home indicator or the tab bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? spacing.md : Math.max(bottom + spacing.xs, spacing.lg);
}
