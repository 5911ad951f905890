'worklet';

import type { Handle } from '../canvas/handles';
import { shouldKeepAspectRatio, type HitTarget } from '../canvas/hitTest';
import { getCenter } from '../geometry/frame';
import { getAngle, subtractPoints } from '../geometry/point';
import { isRotationStep } from '../geometry/snapping';
import { moveFrame, resizeFrame, rotateFrame } from '../geometry/transforms';
import type { Frame, Segment } from '../geometry/types';
import type { GestureContext } from './types';

function calculateFrame(
  target: HitTarget,
  handle: Handle,
  path: Segment,
  snapToGrid: boolean,
): Frame {
  const offset = subtractPoints(path.end, path.start);
  switch (handle.type) {
    case 'move':
      return moveFrame(target, offset, snapToGrid);
    case 'resize': {
      const keepAspectRatio = shouldKeepAspectRatio(target.kind);
      return resizeFrame(target, handle.corner, offset, { keepAspectRatio, snapToGrid });
    }
    case 'rotate': {
      const center = getCenter(target);
      return rotateFrame(target, getAngle(center, path.end) - getAngle(center, path.start));
    }
  }
}

/** `target` is the snapshot from touch-down, and `path` runs from there in board units. */
export function previewTransform(
  context: GestureContext,
  target: HitTarget,
  handle: Handle,
  path: Segment,
): void {
  const frame = calculateFrame(target, handle, path, context.snapToGrid);
  const previousFrame = context.preview.get()?.frame ?? target;
  if (frame.rotation !== previousFrame.rotation && isRotationStep(frame.rotation)) {
    context.emitEvent({ type: 'rotationSnap' });
  }
  context.preview.set({ type: handle.type, elementId: target.id, frame });
}

export function commitTransform(context: GestureContext): void {
  const transform = context.preview.get();
  if (!transform) return;
  const targets = context.targets.get();
  const target = targets[transform.elementId];
  // Another finger may have pressed Delete, Lock or Undo during the drag.
  if (!target || target.locked) return;
  // Holds the element at its new frame until React has rendered the change.
  context.targets.set({ ...targets, [target.id]: { ...target, ...transform.frame } });
  context.emitEvent({ type: 'transform', transform });
}
