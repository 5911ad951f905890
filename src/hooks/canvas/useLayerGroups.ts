import { useAtomValue } from 'jotai';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { findGroupBoundaries, splitAtBoundaries } from '@/domain/canvas/layerGroups';
import { calculateLevelOfDetail, type ElementDetail } from '@/domain/canvas/levelOfDetail';
import { layersAtom } from '@/store/openBoard';
import { adjustedRoomIdAtom } from '@/store/roomDraft';
import { viewportAtom } from '@/store/viewport';

/** Returns the elements to draw, bottom first. A change of selection returns the same arrays. */
export function useLayerGroups(): ElementDetail[][] {
  const layers = useAtomValue(layersAtom);
  // A new level of detail can render thousands of elements, which must not delay the next tap.
  const viewport = useDeferredValue(useAtomValue(viewportAtom));
  const adjustedRoomId = useAtomValue(adjustedRoomIdAtom);
  const { width, height, scale } = useWindowDimensions();
  // Fixed while the board is open, because an element that changes group is mounted again.
  const [groupBoundaries] = useState(() => findGroupBoundaries(layers));
  // The draft replaces a room while its vertices are being adjusted.
  const elements = layers.filter(({ id }) => id !== adjustedRoomId);
  const details = calculateLevelOfDetail(elements, { viewport, width, height, pixelRatio: scale });
  return splitAtBoundaries(details, groupBoundaries);
}
