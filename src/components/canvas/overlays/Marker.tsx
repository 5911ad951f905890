import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Point } from '@/domain/geometry/types';

interface MarkerProps extends ViewProps {
  /** In screen points. The marker is hidden while there is no point at `index`. */
  points: Pick<DerivedValue<readonly (Point | undefined)[]>, 'get'>;
  index: number;
  diameter: number;
}

/** A circle that follows one of `points` on the UI thread. */
export function Marker({ points, index, diameter, style, ...viewProps }: MarkerProps) {
  const radius = diameter / 2;

  const animatedStyle = useAnimatedStyle(() => {
    const point = points.get()[index];
    if (!point) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateX: point.x - radius }, { translateY: point.y - radius }],
    };
  });

  return (
    <Animated.View
      style={[
        styles.marker,
        { width: diameter, height: diameter, borderRadius: radius },
        style,
        animatedStyle,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
