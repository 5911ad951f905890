import { range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { GRID_STEP } from '@/domain/geometry/snapping';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { boardColors } from '@/theme';

/** In points. On screen the spacing is one to two times this, depending on the zoom. */
const DOT_SPACING = 16;
const DOT_DIAMETER = 1.7;

/** One window-sized drawing of dots, which a transform keeps aligned with the board. */
export function DotGrid({ viewport }: Pick<CanvasValues, 'viewport'>) {
  const windowSize = useWindowDimensions();
  const width = Math.ceil(windowSize.width) + 2 * DOT_SPACING;
  const height = Math.ceil(windowSize.height) + 2 * DOT_SPACING;
  const rows = range(0, height, DOT_SPACING).map((y) => `M0 ${y}H${width}`);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    const exponent = Math.log2((GRID_STEP * zoom) / DOT_SPACING);
    const scale = 2 ** (exponent - Math.floor(exponent));
    const spacing = DOT_SPACING * scale;
    return {
      transform: [
        { translateX: (x % spacing) - spacing },
        { translateY: (y % spacing) - spacing },
        { scale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.grid, animatedStyle]}>
      <Svg width={width} height={height}>
        {/* A very short dash with round caps is a dot. */}
        <Path
          d={rows.join('')}
          stroke={boardColors.gridDot}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_SPACING - 0.01]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', transformOrigin: 'left top' },
});
