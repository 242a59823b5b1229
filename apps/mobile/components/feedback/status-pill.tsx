import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status in words on its tone's tint, centred in its parent. */
export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tint[tone] }]}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
