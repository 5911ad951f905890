import { StyleSheet } from 'react-native';

import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import { createRectAround, getCenter } from '@/domain/geometry/frame';
import { scalePoint } from '@/domain/geometry/point';
import type { Frame } from '@/domain/geometry/types';

// An element's content fills a box, which is positioned in one of two ways.

/** A static box is positioned by layout, at `layoutScale` points per board unit. */
export function getStaticBoxStyle(frame: Frame, layoutScale: number) {
  const center = scalePoint(getCenter(frame), layoutScale);
  const { x, y, width, height } = createRectAround(center, getRasterSize(frame, layoutScale));
  const transform = frame.rotation === 0 ? [] : [{ rotate: `${frame.rotation}deg` }];
  return { position: 'absolute', left: x, top: y, width, height, transform } as const;
}

/**
 * An animated box has this fixed layout in board units, and one transform takes it to its frame.
 * So it stays in position whether React or the UI thread applies a change first.
 */
export const ANIMATED_BOX_STYLE = {
  position: 'absolute',
  left: -50,
  top: -50,
  width: 100,
  height: 100,
} as const;

export function getAnimatedBoxTransform(frame: Frame) {
  'worklet';
  const { x, y } = getCenter(frame);
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${frame.rotation}deg` },
    { scaleX: frame.width / ANIMATED_BOX_STYLE.width },
    { scaleY: frame.height / ANIMATED_BOX_STYLE.height },
  ];
}

/** Returns the style of a view that multiplies its children's coordinates by `scale`. */
export function getScaledLayerStyle(scale: number) {
  return { ...StyleSheet.absoluteFill, transformOrigin: 'left top', transform: [{ scale }] };
}
