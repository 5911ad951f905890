import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { HandleLayout } from '@/domain/canvas/handles';
import { RELATIVE_CORNERS } from '@/domain/geometry/frame';
import { boardColors, radius } from '@/theme';

const LINE_WIDTH = 2;
const CORNER_DIAMETER = 15;

interface SelectionFrameProps {
  layout: DerivedValue<HandleLayout | null>;
  hasCorners: DerivedValue<boolean>;
}

export function SelectionFrame({ layout, hasCorners }: SelectionFrameProps) {
  const frameStyle = useAnimatedStyle(() => {
    const frame = layout.get()?.frame;
    if (!frame) return { opacity: 0 };
    const { x, y, width, height, rotation } = frame;
    const transform = [{ translateX: x }, { translateY: y }, { rotate: `${rotation}deg` }];
    return { opacity: 1, width, height, transform };
  });
  const cornerStyle = useAnimatedStyle(() => ({ opacity: hasCorners.get() ? 1 : 0 }));

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <View style={styles.outline} />
      {RELATIVE_CORNERS.map(({ x, y }, index) => (
        <Animated.View
          key={index}
          testID={`handle-corner-${index}`}
          style={[styles.corner, { left: `${x * 100}%`, top: `${y * 100}%` }, cornerStyle]}
        />
      ))}
    </Animated.View>
  );
}

const lineStyle = { borderWidth: LINE_WIDTH, borderColor: boardColors.selection };

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  outline: { ...lineStyle, flex: 1, margin: -LINE_WIDTH / 2 },
  corner: {
    ...lineStyle,
    position: 'absolute',
    width: CORNER_DIAMETER,
    height: CORNER_DIAMETER,
    margin: -CORNER_DIAMETER / 2,
    borderRadius: radius.pill,
    backgroundColor: boardColors.paper,
  },
});
