import type { TransformType } from '../actions/element';
import { rotateVector } from '../geometry/point';
import { GRID_STEP, ROTATION_STEP_DEGREES } from '../geometry/snapping';
import { moveFrame, resizeFrame, rotateFrame } from '../geometry/transforms';
import type { Frame } from '../geometry/types';
import type { BoardElement } from '../records';
import { shouldKeepAspectRatio } from './hitTest';

interface StepTransform {
  readonly label: string;
  readonly type: TransformType;
  readonly calculateFrame: (element: BoardElement) => Frame;
}

function createMoveStep(label: string, x: number, y: number): StepTransform {
  return { label, type: 'move', calculateFrame: (element) => moveFrame(element, { x, y }, false) };
}

function createResizeStep(label: string, x: number, y: number): StepTransform {
  const calculateFrame = (element: BoardElement) =>
    resizeFrame(element, { x: 1, y: 1 }, rotateVector({ x, y }, element.rotation), {
      keepAspectRatio: shouldKeepAspectRatio(element.kind),
      snapToGrid: false,
    });
  return { label, type: 'resize', calculateFrame };
}

function createRotateStep(label: string, degrees: number): StepTransform {
  return { label, type: 'rotate', calculateFrame: (element) => rotateFrame(element, degrees) };
}

/** What a screen reader offers in place of dragging the handles. */
export const STEP_TRANSFORMS = [
  createMoveStep('Move left', -GRID_STEP, 0),
  createMoveStep('Move right', GRID_STEP, 0),
  createMoveStep('Move up', 0, -GRID_STEP),
  createMoveStep('Move down', 0, GRID_STEP),
  createResizeStep('Make wider', GRID_STEP, 0),
  createResizeStep('Make narrower', -GRID_STEP, 0),
  createResizeStep('Make taller', 0, GRID_STEP),
  createResizeStep('Make shorter', 0, -GRID_STEP),
  createRotateStep('Rotate clockwise', ROTATION_STEP_DEGREES),
  createRotateStep('Rotate anticlockwise', -ROTATION_STEP_DEGREES),
];
