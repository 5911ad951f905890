import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import { createRectAround, getCenter } from '@/domain/geometry/frame';
import { scalePoint } from '@/domain/geometry/point';
import type { Frame, Size } from '@/domain/geometry/types';

// An element's content fills a box, which layout or a transform positions. In this file
// `layoutScale` is the number of points per board unit in the box's parent.

/**
 * An animated box keeps this size, so it stays in position whether React or the UI thread applies
 * a change first.
 */
export const ANIMATED_BOX_SIZE = { width: 100, height: 100 };

/** Positions a box by layout, which rounds its size to whole points. */
export function getLaidOutBoxStyle(frame: Frame, layoutScale: number) {
  const center = scalePoint(getCenter(frame), layoutScale);
  const { x, y, width, height } = createRectAround(center, getRasterSize(frame, layoutScale));
  const transform = frame.rotation === 0 ? [] : [{ rotate: `${frame.rotation}deg` }];
  return { position: 'absolute', left: x, top: y, width, height, transform } as const;
}

/** Returns the transform that takes a box of `size`, at its parent's origin, to `frame`. */
export function getBoxTransform(frame: Frame, size: Size, layoutScale: number) {
  'worklet';
  const { x, y } = scalePoint(getCenter(frame), layoutScale);
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${frame.rotation}deg` },
    { scaleX: (frame.width * layoutScale) / size.width },
    { scaleY: (frame.height * layoutScale) / size.height },
    { translateX: -size.width / 2 },
    { translateY: -size.height / 2 },
  ];
}

/** Positions a box of `size` by a transform, which is exact. */
export function getTransformedBoxStyle(frame: Frame, size: Size, layoutScale: number) {
  const transform = getBoxTransform(frame, size, layoutScale);
  return { position: 'absolute', ...size, transformOrigin: 'left top', transform } as const;
}
