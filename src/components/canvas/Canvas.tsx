import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCanvasGesture } from '@/hooks/canvas/useCanvasGesture';
import { useCanvasResize } from '@/hooks/canvas/useCanvasResize';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { isDrawingAtom } from '@/store/roomDraft';
import { boardColors } from '@/theme';

import { DotGrid } from './DotGrid';
import { ElementLayer } from './ElementLayer';
import { DraftFill } from './overlays/DraftFill';
import { DraftOutline } from './overlays/DraftOutline';
import { LockBadges } from './overlays/LockBadges';
import { SelectionOverlay } from './overlays/SelectionOverlay';

/**
 * One transparent view on top takes every touch and hit-tests by geometry. `pointerEvents: 'none'`
 * on the content would do the same, but also hide it from TalkBack's explore-by-touch.
 */
export function Canvas({ values }: { values: CanvasValues }) {
  const { viewport, selection, vertices } = values;
  const isDrawing = useAtomValue(isDrawingAtom);
  const gesture = useCanvasGesture(values);
  const handleLayout = useCanvasResize(viewport);

  const boardStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <View testID="canvas" onLayout={handleLayout} style={styles.canvas}>
      <DotGrid viewport={viewport} />
      <Animated.View style={[styles.board, boardStyle]}>
        <ElementLayer selection={selection} />
        <DraftFill />
      </Animated.View>
      {isDrawing ? (
        <DraftOutline viewport={viewport} vertices={vertices} />
      ) : (
        <SelectionOverlay values={values} />
      )}
      <Animated.View style={[styles.board, boardStyle]}>
        <LockBadges viewport={viewport} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: boardColors.canvas },
  board: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
