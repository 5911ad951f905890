import BottomSheet from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layout, radius, spacing } from '@/theme';

import { Tools, type ToolHandlers } from './Tools';

const HANDLE_HEIGHT = 22;
const TOOLS_HEIGHT = 66;

/** The phone's toolbar. A spacer of its height keeps the preceding siblings docked above it. */
export function ToolbarSheet(toolHandlers: ToolHandlers) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  const expansion = useSharedValue(1);
  const collapsedHeight = Math.max(HANDLE_HEIGHT + bottom, layout.minTouchTarget);
  const expandedHeight = HANDLE_HEIGHT + TOOLS_HEIGHT + Math.max(bottom, spacing.md);
  const toolsStyle = useAnimatedStyle(() => ({ opacity: expansion.get() }));

  return (
    <>
      <View style={[styles.spacer, { height: isExpanded ? expandedHeight : collapsedHeight }]} />
      <BottomSheet
        index={isExpanded ? 1 : 0}
        snapPoints={[collapsedHeight, expandedHeight]}
        animatedIndex={expansion}
        onChange={(index) => setIsExpanded(index === 1)}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Otherwise a screen reader treats the whole sheet as one control.
        accessible={false}
        accessibilityRole="toolbar"
        accessibilityLabel="Tools"
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <Pressable
          role="button"
          aria-label={isExpanded ? 'Hide tools' : 'Show tools'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.handle}
        >
          <View style={styles.handleBar} />
        </Pressable>
        <Animated.View
          aria-hidden={!isExpanded}
          style={[styles.tools, !isExpanded && styles.collapsedTools, toolsStyle]}
        >
          <Tools {...toolHandlers} toolStyle={styles.tool} />
        </Animated.View>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  spacer: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handle: { height: layout.minTouchTarget, alignItems: 'center', paddingTop: spacing.sm },
  handleBar: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.sheetHandle,
  },
  tools: {
    flexDirection: 'row',
    height: TOOLS_HEIGHT,
    marginTop: HANDLE_HEIGHT - layout.minTouchTarget,
    paddingHorizontal: spacing.md,
  },
  collapsedTools: { pointerEvents: 'none' },
  tool: { flex: 1 },
}));
