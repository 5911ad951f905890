import { useAtomValue } from 'jotai';
import { useDerivedValue } from 'react-native-reanimated';

import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { layersAtom } from '@/store/openBoard';
import { lockedDragAtom } from '@/store/selection';

import { LockBadge } from './LockBadge';

export function LockBadges({ viewport }: Pick<CanvasValues, 'viewport'>) {
  const layers = useAtomValue(layersAtom);
  const lockedDrag = useAtomValue(lockedDragAtom);
  // Badges move with the board, so a pan does not have to update them.
  const zoom = useDerivedValue(() => viewport.get().zoom);

  return layers
    .filter(({ locked }) => locked)
    .map((element) => (
      <LockBadge
        key={element.id}
        frame={element}
        zoom={zoom}
        lockedDrag={lockedDrag?.elementId === element.id ? lockedDrag : null}
      />
    ));
}
