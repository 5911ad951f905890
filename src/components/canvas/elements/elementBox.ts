import { getCenter } from '@/domain/geometry/frame';
import type { Frame } from '@/domain/geometry/types';

// Every element is a box of this fixed size, which one transform moves, rotates and stretches to
// its frame. The content scales itself to fill the box. So a gesture changes only that transform,
// and the element stays in position whether React or the UI thread applies a change first.
export const ELEMENT_BOX_SIDE = 100;

export const ELEMENT_BOX_STYLE = {
  position: 'absolute',
  left: -ELEMENT_BOX_SIDE / 2,
  top: -ELEMENT_BOX_SIDE / 2,
  width: ELEMENT_BOX_SIDE,
  height: ELEMENT_BOX_SIDE,
} as const;

export function getElementTransform(frame: Frame) {
  'worklet';
  const { x, y } = getCenter(frame);
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${frame.rotation}deg` },
    { scaleX: frame.width / ELEMENT_BOX_SIDE },
    { scaleY: frame.height / ELEMENT_BOX_SIDE },
  ];
}
