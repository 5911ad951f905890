import { StyleSheet, TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import type { HandleLayout } from '@/domain/canvas/handles';
import { clampCenter, createRectAround, getBounds, getCenter } from '@/domain/geometry/frame';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { boardColors, fontFamilies, radius } from '@/theme';

// Unlike a Text's children, a TextInput's text can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const READOUT_SIZE = { width: 104, height: 28 };
const READOUT_DISTANCE = 32;

interface TransformReadoutProps extends Pick<CanvasValues, 'preview' | 'visibleArea'> {
  layout: DerivedValue<HandleLayout | null>;
}

/** Shows the size during a resize and the angle during a rotation, above the element. */
export function TransformReadout({ layout, preview, visibleArea }: TransformReadoutProps) {
  const text = useDerivedValue(() => {
    const transform = preview.get();
    if (!transform || transform.type === 'move') return '';
    const { width, height, rotation } = transform.frame;
    if (transform.type === 'rotate') return `${rotation}°`;
    return `${Math.round(width)} × ${Math.round(height)}`;
  });

  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  const animatedStyle = useAnimatedStyle(() => {
    const corners = layout.get()?.corners;
    if (!corners || text.get() === '') return { opacity: 0 };
    const bounds = getBounds(corners);
    const anchor = { x: getCenter(bounds).x, y: bounds.y - READOUT_DISTANCE };
    const center = clampCenter(anchor, READOUT_SIZE, visibleArea.get());
    const { x, y } = createRectAround(center, READOUT_SIZE);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.readout, animatedStyle]}>
      <AnimatedTextInput
        testID="transform-readout"
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={styles.text}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', borderRadius: radius.pill, backgroundColor: boardColors.text },
  text: {
    ...READOUT_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    fontVariant: ['tabular-nums'],
    color: boardColors.paper,
  },
});
