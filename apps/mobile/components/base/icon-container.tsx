import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '@/constants';

import { Icon, type IconName } from './icon';
import { useTheme } from './theme-provider';

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

/** An icon on a rounded square (40 points) or a circle (48 points). */
export function IconContainer({ icon, tone, shape = 'square' }: IconContainerProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors.tint[tone] : colors.surfaceElevated;
  return (
    <View style={[styles.container, styles[shape], { backgroundColor }]}>
      <Icon name={icon} size={shape === 'circle' ? 24 : 20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  square: { width: sizes.iconContainer, height: sizes.iconContainer, borderRadius: radii.icon },
  circle: { width: 48, height: 48, borderRadius: radii.full },
});
