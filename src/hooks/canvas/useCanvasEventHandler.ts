import { useSetAtom } from 'jotai';

import { transformElement } from '@/domain/actions/element';
import type { CanvasEvent } from '@/domain/gestures/types';
import { triggerImpactHaptic, triggerSelectionHaptic } from '@/services/haptics';
import { showToast } from '@/services/toasts';
import { lockedDragAtom, pressedElementIdAtom, selectedElementIdAtom } from '@/store/selection';
import { saveViewportAtom } from '@/store/viewport';

import { useCommitAction } from '../useCommitAction';
import { useRoomDrawing } from '../useRoomDrawing';

/** Returns the function that applies a gesture's events to the store. */
export function useCanvasEventHandler() {
  const setPressedElementId = useSetAtom(pressedElementIdAtom);
  const setSelectedElementId = useSetAtom(selectedElementIdAtom);
  const setLockedDrag = useSetAtom(lockedDragAtom);
  const saveViewport = useSetAtom(saveViewportAtom);
  const commitAction = useCommitAction();
  const { changeVertices, finishDrawing } = useRoomDrawing();

  return (event: CanvasEvent): void => {
    switch (event.type) {
      case 'press':
        setPressedElementId(event.elementId);
        break;
      case 'select':
        setSelectedElementId(event.elementId);
        if (event.elementId !== null) triggerSelectionHaptic();
        break;
      case 'transform': {
        const { elementId, type, frame } = event.transform;
        commitAction(transformElement(elementId, type, frame));
        break;
      }
      case 'rotationSnap':
        triggerSelectionHaptic();
        break;
      case 'lockedDrag':
        setLockedDrag(event);
        triggerImpactHaptic();
        break;
      case 'verticesChange':
        changeVertices(event.vertices);
        break;
      case 'vertexOverlap':
        showToast('Zoom in to add a corner this close to another.');
        break;
      case 'polygonClose':
        finishDrawing();
        break;
      case 'viewportChange':
        saveViewport(event.viewport);
        break;
    }
  };
}
