'worklet';

import { getDistance } from '../geometry/point';
import type { Point } from '../geometry/types';
import { cancelDrag, finishDrag, startDrag, updateDrag } from './dragGesture';
import { handleDrawingTap, resolveDrawingDrag } from './drawingGesture';
import { handleSelectionTap, resolveSelectionDrag } from './selectionGesture';
import type { DragSession, GestureContext } from './types';
import { calculateGestureViewport } from './viewportGesture';

/** In screen points. A shorter movement is a tap. */
const DRAG_THRESHOLD = 6;

function cancelActiveDrag(context: GestureContext): void {
  const session = context.session.get();
  if (session?.phase === 'dragging') cancelDrag(context, session.drag);
}

function startPinchSession(context: GestureContext, startTouches: readonly Point[]): void {
  cancelActiveDrag(context);
  context.session.set({ phase: 'pinching', startTouches, startViewport: context.viewport.get() });
}

function startDragSession(context: GestureContext, startPoint: Point): void {
  const vertices = context.vertices.get();
  const drag = vertices
    ? resolveDrawingDrag(context, vertices, startPoint)
    : resolveSelectionDrag(context, startPoint);
  const startViewport = context.viewport.get();
  context.session.set({ phase: 'pressed', startPoint, startViewport, drag });
  if (drag.type === 'transform') context.emitEvent({ type: 'press', elementId: drag.target.id });
}

function updateDragSession(context: GestureContext, session: DragSession, point: Point): void {
  if (session.phase === 'pressed') {
    if (getDistance(session.startPoint, point) < DRAG_THRESHOLD) return;
    context.session.set({ ...session, phase: 'dragging' });
    startDrag(context, session.drag);
  }
  updateDrag(context, session, point);
}

function handleTap(context: GestureContext, point: Point): void {
  const vertices = context.vertices.get();
  if (vertices) handleDrawingTap(context, vertices, point);
  else handleSelectionTap(context, point);
}

function endSession(context: GestureContext): void {
  context.session.set(null);
  context.emitEvent({ type: 'viewportChange', viewport: context.viewport.get() });
}

/** In each handler, `touches` are the fingers that are down after the event. */
export function handleTouchesDown(context: GestureContext, touches: readonly Point[]): void {
  const [firstTouch, secondTouch] = touches;
  if (secondTouch) startPinchSession(context, touches);
  else if (firstTouch) startDragSession(context, firstTouch);
}

export function handleTouchesMove(context: GestureContext, touches: readonly Point[]): void {
  const session = context.session.get();
  const [firstTouch] = touches;
  if (!session || !firstTouch) return;
  if (session.phase === 'pinching') {
    const { startViewport, startTouches } = session;
    context.viewport.set(calculateGestureViewport(startViewport, startTouches, touches));
  } else {
    updateDragSession(context, session, firstTouch);
  }
}

export function handleTouchesUp(context: GestureContext, touches: readonly Point[]): void {
  const session = context.session.get();
  if (!session) return;
  if (touches.length > 0) {
    startPinchSession(context, touches);
    return;
  }
  if (session.phase === 'pressed') handleTap(context, session.startPoint);
  if (session.phase === 'dragging') finishDrag(context, session.drag);
  endSession(context);
}

export function handleTouchesCancel(context: GestureContext): void {
  if (!context.session.get()) return;
  cancelActiveDrag(context);
  endSession(context);
}
