import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.38;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  /** Pass 1 for a full-width row, which should only dim. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Shrinks and dims while pressed, and fades when disabled. With reduced motion it does not shrink. */
export function SpringPressable({
  pressedScale = 0.96,
  disabled,
  style,
  ...pressableProps
}: SpringPressableProps) {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressProgress = useSharedValue(0);

  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY], 'clamp'),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
