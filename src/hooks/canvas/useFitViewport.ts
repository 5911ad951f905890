import { useStore } from 'jotai';
import { withTiming } from 'react-native-reanimated';

import { calculateFitViewport } from '@/domain/canvas/fitViewport';
import type { Frame } from '@/domain/geometry/types';
import { layersAtom } from '@/store/openBoard';
import { selectedElementAtom } from '@/store/selection';
import { saveViewportAtom, visibleAreaAtom } from '@/store/viewport';
import { motion } from '@/theme';

import type { CanvasValues } from './useCanvasValues';

export function useFitViewport(viewport: CanvasValues['viewport']) {
  const store = useStore();

  function fitFrames(frames: readonly Frame[]) {
    const fittedViewport = calculateFitViewport(frames, store.get(visibleAreaAtom));
    viewport.set(withTiming({ ...fittedViewport }, { duration: motion.standardMs }));
    store.set(saveViewportAtom, fittedViewport);
  }

  function fitSelection() {
    const element = store.get(selectedElementAtom);
    if (element) fitFrames([element]);
  }

  return { fitContent: () => fitFrames(store.get(layersAtom)), fitSelection };
}
