import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCanvasGesture } from '@/hooks/canvas/useCanvasGesture';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { isDrawingAtom } from '@/store/roomDraft';
import { boardColors } from '@/theme';

import { DotGrid } from './DotGrid';
import { ElementLayer } from './ElementLayer';
import { DraftFill } from './overlays/DraftFill';
import { DraftOutline } from './overlays/DraftOutline';
import { LockBadges } from './overlays/LockBadges';
import { SelectionOverlay } from './overlays/SelectionOverlay';

/** The content takes no touches: one gesture on the untransformed view hit-tests by geometry. */
export function Canvas({ values }: { values: CanvasValues }) {
  const { viewport, selection, vertices } = values;
  const isDrawing = useAtomValue(isDrawingAtom);
  const gesture = useCanvasGesture(values);

  const boardStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" collapsable={false} style={styles.canvas}>
        <View style={styles.content}>
          <DotGrid viewport={viewport} />
          <Animated.View style={[styles.board, boardStyle]}>
            <ElementLayer selection={selection} />
            <DraftFill />
            <LockBadges viewport={viewport} />
          </Animated.View>
          {isDrawing ? (
            <DraftOutline viewport={viewport} vertices={vertices} />
          ) : (
            <SelectionOverlay values={values} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: boardColors.canvas },
  content: { flex: 1, pointerEvents: 'none' },
  board: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
