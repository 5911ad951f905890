import { range } from 'es-toolkit';

import { drawColoredLines, drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceLeaves, traceRays, traceRect } from '../paths';
import { drawLamp } from './parts';

/** Traces a diamond of `radius` in each cell of the rug's 5 × 3 pattern. */
function traceRugDiamonds(radius: number) {
  const sides = `l${radius} ${radius} l${-radius} ${radius} l${-radius} ${-radius} Z`;
  return [54, 102, 150, 198, 246].flatMap((x) =>
    [52, 100, 148].map((y) => `M${x} ${y - radius} ${sides}`),
  );
}

export const RUG: Drawing = [
  // The fringe: each thread runs under the whole rug.
  drawColoredLines(PALETTE.woodDark, ...range(4, 200, 6).map((y) => `M0 ${y} H300`)),
  drawShapes(PALETTE.clayLight, traceRect(9, 0, 282, 200, 3)),
  fillAreas(PALETTE.linen, traceRect(25, 18, 250, 164)),
  drawColoredLines(PALETTE.clay, traceRect(17, 9, 266, 182)),
  drawColoredLines(PALETTE.linenDark, ...traceRugDiamonds(24)),
  fillAreas(PALETTE.clay, ...traceRugDiamonds(5)),
];

export const FLOOR_LAMP = drawLamp(20, 20, 20);

const UPPER_LEAVES = { x: 25, y: 25, count: 5, outerRadius: 25, startDegrees: 9 };

export const PLANT: Drawing = [
  drawShapes(PALETTE.leafDark, traceLeaves({ ...UPPER_LEAVES, startDegrees: 45 })),
  drawShapes(PALETTE.leaf, traceLeaves(UPPER_LEAVES)),
  drawColoredLines(
    PALETTE.leafDark,
    traceRays({ ...UPPER_LEAVES, innerRadius: 8, outerRadius: 19 }),
  ),
];

export const BOX: Drawing = [
  drawShapes(PALETTE.linenDark, traceRect(0, 0, 80, 80, 5)),
  // Tape over the seam between the flaps.
  fillAreas(PALETTE.wood, traceRect(32, 1, 16, 78)),
  drawShapes(
    PALETTE.white,
    'M40 0 V80',
    traceRect(54, 57, 19, 15, 2),
    'M58.5 62.5 h10 m-10 4.5 h6',
  ),
];
