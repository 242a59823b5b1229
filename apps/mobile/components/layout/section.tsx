import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { SectionHeader, type SectionHeaderProps } from './section-header';

interface SectionProps extends Partial<SectionHeaderProps> {
  children: ReactNode;
}

/** Cards that belong together, 10 points apart, under an optional `SectionHeader`. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      {title ? <SectionHeader title={title} action={action} /> : null}
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
});
