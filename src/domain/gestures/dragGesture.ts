'worklet';

import type { Point } from '../geometry/types';
import { convertScreenToBoard } from '../geometry/viewport';
import { previewVertexMove } from './drawingGesture';
import { selectTarget } from './selectionGesture';
import { commitTransform, previewTransform } from './transformGesture';
import type { Drag, DragSession, GestureContext } from './types';
import { calculateGestureViewport } from './viewportGesture';

export function startDrag(context: GestureContext, drag: Drag): void {
  if (drag.type === 'transform') selectTarget(context, drag.target.id);
  if (drag.type === 'locked') context.emitEvent({ type: 'lockedDrag', elementId: drag.elementId });
}

/** Computes from the touch-down position, so the drag threshold loses no distance. */
export function updateDrag(context: GestureContext, session: DragSession, point: Point): void {
  const { drag, startPoint, startViewport } = session;
  const path = {
    start: convertScreenToBoard(startPoint, startViewport),
    end: convertScreenToBoard(point, startViewport),
  };
  if (drag.type === 'transform') previewTransform(context, drag.target, drag.handle, path);
  if (drag.type === 'vertex') previewVertexMove(context, drag.vertices, drag.index, path);
  if (drag.type === 'pan') {
    context.viewport.set(calculateGestureViewport(startViewport, [startPoint], [point]));
  }
}

export function finishDrag(context: GestureContext, drag: Drag): void {
  const vertices = context.vertices.get();
  if (drag.type === 'vertex' && vertices) context.emitEvent({ type: 'verticesChange', vertices });
  if (drag.type === 'transform') commitTransform(context);
  context.preview.set(null);
}

export function cancelDrag(context: GestureContext, drag: Drag): void {
  if (drag.type === 'vertex' && context.vertices.get()) context.vertices.set(drag.vertices);
  context.preview.set(null);
}
