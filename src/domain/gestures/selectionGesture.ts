'worklet';

import { calculateHandleLayout, findButtonAtPoint, findHandleAtPoint } from '../canvas/handles';
import { findTargetAtPoint, type HitTarget, isBackgroundTarget } from '../canvas/hitTest';
import type { Point } from '../geometry/types';
import { convertFrameToScreen, convertScreenToBoard } from '../geometry/viewport';
import type { Drag, GestureContext } from './types';

export function selectTarget(context: GestureContext, elementId: string | null): void {
  if (context.selectedId.get() === elementId) return;
  context.selectedId.set(elementId);
  context.emitEvent({ type: 'select', elementId });
}

function findTouchedTarget(context: GestureContext, point: Point): HitTarget | null {
  const viewport = context.viewport.get();
  const targets = Object.values(context.targets.get());
  return findTargetAtPoint(targets, convertScreenToBoard(point, viewport), viewport.zoom);
}

/** Returns the selected target and its handles, or `null` if it is locked or there is none. */
function findEditableSelection(context: GestureContext) {
  const selectedId = context.selectedId.get();
  const target = selectedId === null ? undefined : context.targets.get()[selectedId];
  if (!target || target.locked) return null;
  const screenFrame = convertFrameToScreen(target, context.viewport.get());
  return { target, layout: calculateHandleLayout(screenFrame, context.visibleArea.get()) };
}

export function resolveSelectionDrag(context: GestureContext, point: Point): Drag {
  const selection = findEditableSelection(context);
  const handle = selection && findHandleAtPoint(selection.layout, point);
  if (handle) return { type: 'transform', target: selection.target, handle };

  const target = findTouchedTarget(context, point);
  if (!target) return { type: 'pan' };
  const isSelected = target.id === context.selectedId.get();
  if (isBackgroundTarget(target) && (target.locked || !isSelected)) return { type: 'pan' };
  if (target.locked) return { type: 'locked', elementId: target.id };
  return { type: 'transform', target, handle: { type: 'move' } };
}

export function handleSelectionTap(context: GestureContext, point: Point): void {
  const selection = findEditableSelection(context);
  if (selection && findButtonAtPoint(selection.layout, point)) return;

  const target = findTouchedTarget(context, point);
  // A floor plan or room may fill the screen and leave no empty canvas to deselect on.
  const isDeselecting =
    !target || (isBackgroundTarget(target) && target.id === context.selectedId.get());
  selectTarget(context, isDeselecting ? null : target.id);
}
