import type { ComponentProps, ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { motion } from '@/constants';

const animations = {
  rise: {
    animationName: { from: { opacity: 0, transform: [{ translateY: motion.entranceOffset }] } },
    animationDuration: motion.entranceDurationMs,
    animationTimingFunction: 'ease-out',
  },
  fade: {
    animationName: { from: { opacity: 0 } },
    animationDuration: motion.sheetDurationMs,
  },
  slide: {
    animationName: {
      from: { transform: [{ translateY: '100%' }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    animationDuration: motion.sheetDurationMs,
    animationTimingFunction: 'ease-out',
  },
} satisfies Record<string, CSSAnimationProperties>;

type EntranceProps = ComponentProps<typeof Animated.View> & { animation?: keyof typeof animations };

/** A view that animates in when it mounts, except under reduced motion. */
export function Entrance({ animation = 'rise', style, ...props }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && animations[animation]]} {...props} />;
}
