import type { TransformType } from '../actions/element';
import type { Handle } from '../canvas/handles';
import type { HitTarget } from '../canvas/hitTest';
import type { Frame, Point, Rect, Viewport } from '../geometry/types';

/** The part of Reanimated's `SharedValue` that gestures use. */
interface MutableValue<Value> {
  get(): Value;
  set(value: Value): void;
}

export interface TransformPreview {
  readonly type: TransformType;
  readonly elementId: string;
  readonly frame: Frame;
}

/** What a one-finger drag does. It is chosen at touch-down, with a snapshot of what it changes. */
export type Drag =
  | { readonly type: 'pan' }
  | { readonly type: 'transform'; readonly target: HitTarget; readonly handle: Handle }
  | { readonly type: 'locked'; readonly elementId: string }
  | { readonly type: 'vertex'; readonly index: number; readonly vertices: readonly Point[] };

export interface DragSession {
  /** `pressed` until the finger passes the drag threshold. */
  readonly phase: 'pressed' | 'dragging';
  readonly startPoint: Point;
  readonly startViewport: Viewport;
  readonly drag: Drag;
}

/** Starts with a second finger, and lasts until every finger has lifted. */
interface PinchSession {
  readonly phase: 'pinching';
  readonly startTouches: readonly Point[];
  readonly startViewport: Viewport;
}

export type GestureSession = DragSession | PinchSession;

/** What gestures report to React. Between a drag's start and end, they report only `rotationSnap`. */
export type CanvasEvent =
  | { readonly type: 'press'; readonly elementId: string }
  | { readonly type: 'select'; readonly elementId: string | null }
  | { readonly type: 'transform'; readonly transform: TransformPreview }
  | { readonly type: 'rotationSnap' }
  | { readonly type: 'lockedDrag'; readonly elementId: string }
  | { readonly type: 'verticesChange'; readonly vertices: readonly Point[] }
  | { readonly type: 'vertexOverlap' }
  | { readonly type: 'polygonClose' }
  | { readonly type: 'viewportChange'; readonly viewport: Viewport };

/** The state that gestures read and write on the UI thread. Touches are in screen points. */
export interface GestureContext {
  readonly session: MutableValue<GestureSession | null>;
  readonly viewport: MutableValue<Viewport>;
  readonly visibleArea: MutableValue<Rect>;
  readonly targets: MutableValue<Record<string, HitTarget>>;
  readonly selectedId: MutableValue<string | null>;
  readonly preview: MutableValue<TransformPreview | null>;
  /** In board units. `null` outside drawing mode. */
  readonly vertices: MutableValue<readonly Point[] | null>;
  readonly snapToGrid: boolean;
  readonly emitEvent: (event: CanvasEvent) => void;
}
