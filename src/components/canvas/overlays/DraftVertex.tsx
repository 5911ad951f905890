import { StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Point } from '@/domain/geometry/types';
import { boardColors, fontFamilies, radius } from '@/theme';

const DIAMETER = 24;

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
      <Text allowFontScaling={false} style={styles.number}>
        {index + 1}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  vertex: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: boardColors.paper,
    borderRadius: radius.pill,
    backgroundColor: boardColors.selectionStrong,
  },
  number: { fontFamily: fontFamilies.bold, fontSize: 12, color: boardColors.paper },
});
