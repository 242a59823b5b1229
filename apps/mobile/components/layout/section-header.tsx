import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Text } from '../base/text';
import { PillButton } from '../buttons/pill-button';

export interface SectionHeaderProps {
  title: string;
  action?: ComponentProps<typeof PillButton>;
}

/** The capital label above a card, with an optional pill button; also a SectionList's header. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The pill's touch target is taller than its fill and supplies most of the spacing.
  withAction: { marginTop: -6, paddingBottom: 2 },
  withoutAction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  title: { flexShrink: 1 },
});
