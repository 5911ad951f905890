import { useStore } from 'jotai';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { GestureSession, TransformPreview } from '@/domain/gestures/types';
import { drawingVerticesAtom } from '@/store/roomDraft';
import { selectedElementIdAtom } from '@/store/selection';
import { viewportAtom, visibleAreaAtom } from '@/store/viewport';

import { useHitTargets } from './useHitTargets';
import { useSharedAtom } from './useSharedAtom';

export type CanvasValues = ReturnType<typeof useCanvasValues>;

/** Creates the open board's state on the UI thread, where gestures change it without React. */
export function useCanvasValues() {
  const store = useStore();
  const viewport = useSharedValue(store.get(viewportAtom));
  const session = useSharedValue<GestureSession | null>(null);
  const preview = useSharedValue<TransformPreview | null>(null);
  const targets = useHitTargets();
  const selectedId = useSharedAtom(selectedElementIdAtom);
  const vertices = useSharedAtom(drawingVerticesAtom);
  const visibleArea = useSharedAtom(visibleAreaAtom);

  /** The selected target, with the frame that a gesture in progress gives it. */
  const selection = useDerivedValue(() => {
    const elementId = selectedId.get();
    const target = elementId === null ? undefined : targets.get()[elementId];
    const transform = preview.get();
    if (!target) return null;
    return transform?.elementId === target.id ? { ...target, ...transform.frame } : target;
  });

  return { viewport, session, preview, targets, selectedId, vertices, visibleArea, selection };
}
