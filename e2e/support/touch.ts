import { setTimeout } from 'node:timers/promises';

import type { CDPSession } from '@playwright/test';

import type { Point } from '@/domain/geometry/types';

const MOVE_STEP_COUNT = 10;
/** Without a pause before it lifts, a finger starts a fling, during which Chromium drops a tap. */
const RELEASE_DELAY_MS = 100;

/** The straight path of one finger, in CSS pixels. */
interface FingerPath {
  readonly from: Point;
  readonly to: Point;
}

function interpolatePath({ from, to }: FingerPath, progress: number): Point {
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/** Sends touch events through the DevTools protocol, since Playwright's own API only taps. */
export class TouchDriver {
  constructor(private readonly session: CDPSession) {}

  async tapPoint(point: Point) {
    await this.dispatchEvent('touchStart', [point]);
    await this.dispatchEvent('touchEnd', []);
  }

  /** With `isCancelled`, sends `touchCancel` instead of `touchEnd`. */
  async dragFinger(from: Point, to: Point, { isCancelled = false } = {}) {
    await this.dispatchEvent('touchStart', [from]);
    await this.moveFingers([{ from, to }]);
    await this.dispatchEvent(isCancelled ? 'touchCancel' : 'touchEnd', []);
  }

  async pinchFingers(first: FingerPath, second: FingerPath, { secondFingerDelayMs = 0 } = {}) {
    await this.dispatchEvent('touchStart', [first.from]);
    await setTimeout(secondFingerDelayMs);
    await this.dispatchEvent('touchStart', [first.from, second.from]);
    await this.moveFingers([first, second]);
    await this.dispatchEvent('touchEnd', []);
  }

  private async moveFingers(paths: readonly FingerPath[]) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const points = paths.map((path) => interpolatePath(path, step / MOVE_STEP_COUNT));
      await this.dispatchEvent('touchMove', points);
    }
    await setTimeout(RELEASE_DELAY_MS);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: readonly Point[],
  ) {
    const touchPoints = points.map(({ x, y }, id) => ({ id, x, y }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
