import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.55;

/** A pulsing block that stands for content being loaded. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: 6, backgroundColor: colors.border },
}));
