import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '@/constants';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DIMMED_OPACITY = 0.45;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** Defaults to `disabled`. */
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: fades and shrinks while pressed, and only fades under reduced motion. */
export function Touchable({ disabled, dimmed, style, ...props }: TouchableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const restingOpacity = (dimmed ?? disabled) ? DIMMED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * (1 - motion.pressOpacity),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
