import { useAtomValue } from 'jotai';
import { useDerivedValue } from 'react-native-reanimated';

import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { layersAtom } from '@/store/openBoard';
import { lockedDragAtom, selectedElementIdAtom } from '@/store/selection';
import { zoomAtom } from '@/store/viewport';

import { LockBadge } from './LockBadge';

/** In screen points. A badge would hide a smaller element and its neighbours. */
const MIN_BADGED_SIDE = 11;
/**
 * Keeps the editor below the 100 views that a low-end phone can animate at once. Above this count,
 * badges scale with the board during a pinch and regain their size on release.
 */
const MAX_ANIMATED_BADGE_COUNT = 64;

export function LockBadges({ viewport }: Pick<CanvasValues, 'viewport'>) {
  const layers = useAtomValue(layersAtom);
  const storedZoom = useAtomValue(zoomAtom);
  const selectedElementId = useAtomValue(selectedElementIdAtom);
  const lockedDrag = useAtomValue(lockedDragAtom);
  const badgedElements = layers.filter(({ id, locked, width, height }) => {
    const isActive = id === selectedElementId || id === lockedDrag?.elementId;
    return locked && (isActive || Math.max(width, height) * storedZoom >= MIN_BADGED_SIDE);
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
