import { useAtomValue } from 'jotai';
import { useDerivedValue } from 'react-native-reanimated';

import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { layersAtom } from '@/store/openBoard';
import { lockedDragAtom, selectedElementIdAtom } from '@/store/selection';
import { zoomAtom } from '@/store/viewport';

import { LockBadge } from './LockBadge';

/** In screen points. A badge would hide a smaller element and its neighbours. */
const MIN_ELEMENT_SIZE = 11;
/** A low-end phone animates about 100 views at once. More badges are resized after a pinch. */
const MAX_ANIMATED_BADGE_COUNT = 32;

export function LockBadges({ viewport }: Pick<CanvasValues, 'viewport'>) {
  const layers = useAtomValue(layersAtom);
  const storedZoom = useAtomValue(zoomAtom);
  const selectedElementId = useAtomValue(selectedElementIdAtom);
  const lockedDrag = useAtomValue(lockedDragAtom);
  const badgedElements = layers.filter(({ id, locked, width, height }) => {
    const isActive = id === selectedElementId || id === lockedDrag?.elementId;
    return locked && (isActive || Math.max(width, height) * storedZoom >= MIN_ELEMENT_SIZE);
  });
  const isAnimated = badgedElements.length <= MAX_ANIMATED_BADGE_COUNT;
  // Badges move with the board, so only the zoom updates them.
  const zoom = useDerivedValue(() => (isAnimated ? viewport.get().zoom : storedZoom));

  return badgedElements.map((element) => (
    <LockBadge
      key={element.id}
      frame={element}
      zoom={zoom}
      lockedDrag={lockedDrag?.elementId === element.id ? lockedDrag : null}
    />
  ));
}
