import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getAngle, getDistance, getMidpoint } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { boardColors } from '@/theme';

const LAYOUT_LENGTH = 100;
const THICKNESS = 2;

interface DraftEdgeProps {
  /** A polygon's vertices, in screen points. */
  points: DerivedValue<Point[]>;
  index: number;
  opacity?: number;
}

/** A polygon's edge as a stretched view, which needs no layout or bitmap at any length. */
export function DraftEdge({ points, index, opacity = 1 }: DraftEdgeProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const edge = getEdge(points.get(), index);
    const length = edge ? getDistance(edge.start, edge.end) : 0;
    // Android ignores a transform that scales by 0.
    if (!edge || length < 1) return { opacity: 0 };
    const { x, y } = getMidpoint(edge.start, edge.end);
    return {
      opacity,
      transform: [
        { translateX: x - LAYOUT_LENGTH / 2 },
        { translateY: y - THICKNESS / 2 },
        { rotate: `${getAngle(edge.start, edge.end).toFixed(3)}deg` },
        { scaleX: length / LAYOUT_LENGTH },
      ],
    };
  });

  return <Animated.View style={[styles.edge, animatedStyle]} />;
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    width: LAYOUT_LENGTH,
    height: THICKNESS,
    backgroundColor: boardColors.selection,
  },
});
