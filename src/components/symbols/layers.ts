import { boardColors } from '@/theme';

/** The props of one SVG `Path`. Shapes of one colour share a layer, to keep the node count low. */
export interface Layer {
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
}

/** Layers in painting order, bottom first. */
export type Drawing = readonly Layer[];

/** The `paths` must not overlap, because a layer's outline is painted over all of its fill. */
export function drawShapes(fill: string, ...paths: string[]): Layer {
  return { d: paths.join(' '), fill, stroke: boardColors.symbolOutline };
}

/** Fills `paths` without an outline. */
export function fillAreas(fill: string, ...paths: string[]): Layer {
  return { d: paths.join(' '), fill, stroke: 'none' };
}

export function drawLines(...paths: string[]): Layer {
  return drawShapes('none', ...paths);
}

export function drawColoredLines(stroke: string, ...paths: string[]): Layer {
  return { d: paths.join(' '), fill: 'none', stroke };
}
