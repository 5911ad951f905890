import Lock from 'lucide-react-native/icons/lock';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { convertRelativeToBoard } from '@/domain/geometry/frame';
import type { Frame } from '@/domain/geometry/types';
import { boardColors, motion, radius } from '@/theme';

const BADGE_DIAMETER = 22;
const PULSE_SCALE = 1.5;

interface LockBadgeProps {
  frame: Frame;
  zoom: DerivedValue<number>;
  /** The badge pulses whenever this becomes a new object. */
  lockedDrag: object | null;
}

/** Sits on the top right corner of `frame` in board units, and keeps its screen size. */
export const LockBadge = memo(function LockBadge({ frame, zoom, lockedDrag }: LockBadgeProps) {
  const { x, y } = convertRelativeToBoard({ x: 1, y: 0 }, frame);
  const pulseScale = useSharedValue(1);

  useEffect(() => {
    if (!lockedDrag) return;
    const growth = withTiming(PULSE_SCALE, { duration: motion.fastMs });
    pulseScale.set(withSequence(growth, withSpring(1, motion.spring)));
  }, [lockedDrag, pulseScale]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { scale: pulseScale.get() / zoom.get() }],
  }));

  return (
    <Animated.View testID="lock-badge" style={[styles.badge, animatedStyle]}>
      <Lock size={12} color={boardColors.paper} strokeWidth={2.25} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: -BADGE_DIAMETER / 2,
    top: -BADGE_DIAMETER / 2,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: boardColors.paper,
    borderRadius: radius.pill,
    backgroundColor: boardColors.symbolOutline,
  },
});
