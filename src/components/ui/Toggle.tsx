import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerSelectionHaptic } from '@/services/haptics';
import { createThemedStyles, layout, motion, radius } from '@/theme';

import { SpringPressable } from './SpringPressable';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Toggle({ label, value, onValueChange }: ToggleProps) {
  const styles = useStyles();

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));

  function handlePress() {
    triggerSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: TRACK_WIDTH, height: layout.minTouchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.toggleThumb,
  },
}));
