import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { motion } from '@/constants';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingArcProps {
  circle: { cx: number; cy: number; r: number; strokeWidth: number };
  fraction: number;
  color: string;
}

/** An arc that fills clockwise from the top; Reanimated skips the timing under reduced motion. */
export function RingArc({ circle, fraction, color }: RingArcProps): ReactElement {
  const circumference = 2 * Math.PI * circle.r;
  const drawnFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  useEffect(() => {
    drawnFraction.set(
      withTiming(fraction, { duration: motion.ringDurationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [drawnFraction, fraction]);

  return (
    <AnimatedCircle
      {...circle}
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeDasharray={[circumference, circumference]}
      strokeLinecap="round"
    />
  );
}
