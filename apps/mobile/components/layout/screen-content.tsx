import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants';

import { Entrance } from '../base/entrance';

interface ScreenContentProps {
  centered?: boolean;
  children: ReactNode;
}

/** The column of a scrolling screen: spaces its sections and lets them rise in. */
export function ScreenContent({ centered = false, children }: ScreenContentProps): ReactElement {
  return <Entrance style={[styles.content, centered && styles.centered]}>{children}</Entrance>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  centered: { justifyContent: 'center' },
});
