import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/geometry/types';

import { reportLayout } from './interactions';
import { advanceTime } from './timers';

const FRAME_DURATION_MS = 17;

// gesture-handler's fireGestureHandler cannot send touch events, so the callbacks are called here.
async function dispatchTouches(callbackName: string, points: Point[]) {
  const touches = points.map((point, id) => ({ ...point, id }));
  const event = { allTouches: touches, changedTouches: touches };
  getByGestureTestId('canvas').handlers[callbackName](event, { end: jest.fn() });
  await advanceTime(FRAME_DURATION_MS);
}

export const pressFingers = (...points: Point[]) => dispatchTouches('onTouchesDown', points);
export const moveFingers = (...points: Point[]) => dispatchTouches('onTouchesMove', points);
export const liftFingers = () => dispatchTouches('onTouchesUp', []);

export async function tapCanvas(...points: Point[]) {
  for (const point of points) {
    await pressFingers(point);
    await liftFingers();
  }
}

export async function dragOnCanvas(start: Point, end: Point) {
  await pressFingers(start);
  await moveFingers(end);
  await liftFingers();
}

/** Gives the editor a phone's visible area, and lets the hit targets reach the gesture. */
export async function layOutCanvas() {
  reportLayout(screen.getByTestId('visible-area'), { width: 390, height: 600 });
  await advanceTime(FRAME_DURATION_MS);
}
