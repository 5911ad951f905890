import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Point } from '@/domain/geometry/types';

import { VERTEX_BADGE_SIZE, VertexBadge } from '../../room/VertexBadge';

interface DraftVertexProps {
  /** A polygon's vertices, in screen points. */
  points: DerivedValue<Point[]>;
  index: number;
}

export function DraftVertex({ points, index }: DraftVertexProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const point = points.get()[index];
    if (!point) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] };
  });

  return (
    <Animated.View testID="draft-vertex" style={[styles.vertex, animatedStyle]}>
      <VertexBadge index={index} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  vertex: { position: 'absolute', margin: -VERTEX_BADGE_SIZE / 2 },
});
