import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { motion, radii } from '@/constants';

import { useTheme } from '../base/theme-provider';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: motion.skeletonDurationMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block that holds the place of loading content. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.bar,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && pulseAnimation,
      ]}
    />
  );
}
