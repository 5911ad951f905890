import { calculateHandleLayout } from '@/domain/canvas/handles';
import { createHitTarget } from '@/domain/canvas/hitTest';
import type { Point } from '@/domain/geometry/types';
import { convertFrameToScreen } from '@/domain/geometry/viewport';
import * as touchHandlers from '@/domain/gestures/touchHandlers';

import { copyToWorkletRuntime } from './workletRuntime';

const VISIBLE_AREA = { x: -1000, y: -1000, width: 2000, height: 2000 };

// Every gesture test runs the handlers as a phone's UI thread would.
const handlers = copyToWorkletRuntime({ ...touchHandlers });

function createMutableValue(initialValue) {
  let value = initialValue;
  return { get: () => value, set: (nextValue) => (value = nextValue) };
}

/** Drives the canvas gestures without React. By default, screen points equal board units. */
export function createGestureDriver({
  elements = [],
  selectedId = null,
  viewport = { x: 0, y: 0, zoom: 1 },
  vertices = null,
  snapToGrid = false,
} = {}) {
  const events = [];
  const targets = elements.map((element) => [element.id, createHitTarget(element)]);
  const context = {
    session: createMutableValue(null),
    viewport: createMutableValue(viewport),
    visibleArea: createMutableValue(VISIBLE_AREA),
    targets: createMutableValue(Object.fromEntries(targets)),
    selectedId: createMutableValue(selectedId),
    preview: createMutableValue(null),
    vertices: createMutableValue(vertices),
    snapToGrid,
    emitEvent: (event) => events.push(event),
  };

  const pressFingers = (...touches: Point[]) => handlers.handleTouchesDown(context, touches);
  const moveFingers = (...touches: Point[]) => handlers.handleTouchesMove(context, touches);
  const liftFingers = (...remaining: Point[]) => handlers.handleTouchesUp(context, remaining);
  const getEvents = (type) => events.filter((event) => event.type === type);

  function dragFinger(start: Point, ...path: Point[]) {
    pressFingers(start);
    path.forEach((point) => moveFingers(point));
    liftFingers();
  }

  function getButtonCenter(type) {
    const target = context.targets.get()[context.selectedId.get()];
    const { buttons } = calculateHandleLayout(convertFrameToScreen(target, viewport), VISIBLE_AREA);
    return buttons.find((button) => button.type === type).center;
  }

  return {
    context,
    pressFingers,
    moveFingers,
    liftFingers,
    cancelTouches: () => handlers.handleTouchesCancel(context),
    dragFinger,
    tapPoint: (point: Point) => dragFinger(point),
    getEvents,
    getCommittedFrame: () => getEvents('transform').at(-1)?.transform.frame,
    getButtonCenter,
  };
}
