export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** An axis-aligned rectangle. `x` and `y` are its top-left corner; y points down. */
export interface Rect extends Point, Size {}

/** A rectangle rotated clockwise about its centre by `rotation` degrees. */
export interface Frame extends Rect {
  readonly rotation: number;
}

/** Maps board units to screen points: `screen = board × zoom + (x, y)`. */
export interface Viewport extends Point {
  readonly zoom: number;
}

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}
