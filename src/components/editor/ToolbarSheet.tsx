import { useState } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createSheetStyle, createThemedStyles, layout, motion, spacing } from '@/theme';

import { SheetHandle } from '../ui/SheetHandle';
import { Tools, type ToolHandlers } from './Tools';

const TOOLS_TOP = 22;
const TOOLS_HEIGHT = 66;
/** A release settles where the finger would have been after this long. */
const PROJECTION_SECONDS = 0.1;

/** The phone's toolbar: a bottom sheet that collapses to its handle on a swipe or a tap. */
export function ToolbarSheet(toolHandlers: ToolHandlers) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  /** From 0 (collapsed) to 1 (expanded). */
  const expansion = useSharedValue(1);
  const collapsedHeight = Math.max(TOOLS_TOP + bottom, layout.minTouchTarget);
  const dragRange = TOOLS_TOP + TOOLS_HEIGHT + Math.max(bottom, spacing.md) - collapsedHeight;

  function snapSheet(shouldExpand: boolean) {
    setIsExpanded(shouldExpand);
    expansion.set(withTiming(shouldExpand ? 1 : 0, { duration: motion.fastMs }));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('toolbar-drag')
    .activeOffsetY([-spacing.sm, spacing.sm])
    .onChange(({ changeY }) => {
      'worklet';
      expansion.set(clamp(expansion.get() - changeY / dragRange, 0, 1));
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      scheduleOnRN(snapSheet, expansion.get() - (velocityY * PROJECTION_SECONDS) / dragRange > 0.5);
    });

  const sheetStyle = useAnimatedStyle(() => ({
    height: collapsedHeight + expansion.get() * dragRange,
  }));
  const toolsStyle = useAnimatedStyle(() => ({ opacity: expansion.get() }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View role="toolbar" aria-label="Tools" style={[styles.sheet, sheetStyle]}>
        <Pressable
          role="button"
          aria-label={isExpanded ? 'Hide tools' : 'Show tools'}
          aria-expanded={isExpanded}
          onPress={() => snapSheet(!isExpanded)}
          style={styles.handle}
        >
          <SheetHandle />
        </Pressable>
        <Animated.View
          aria-hidden={!isExpanded}
          style={[styles.tools, !isExpanded && styles.collapsedTools, toolsStyle]}
        >
          <Tools {...toolHandlers} toolStyle={styles.tool} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sheet: createSheetStyle(theme),
  handle: { height: layout.minTouchTarget },
  tools: {
    position: 'absolute',
    top: TOOLS_TOP,
    left: spacing.md,
    right: spacing.md,
    height: TOOLS_HEIGHT,
    flexDirection: 'row',
  },
  collapsedTools: { pointerEvents: 'none' },
  tool: { flex: 1 },
}));
