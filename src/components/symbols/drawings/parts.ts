import { drawColoredLines, drawShapes, fillAreas, type Drawing, type Layer } from '../layers';
import { PALETTE } from '../palette';
import { traceCircle, traceLeaves, traceRays, traceRect } from '../paths';

/** Draws a round shade with a lit bulb. */
export function drawLamp(x: number, y: number, radius: number): Drawing {
  const rays = { x, y, count: 8, innerRadius: radius * 0.56, outerRadius: radius * 0.74 };
  return [
    drawShapes(PALETTE.mustardLight, traceCircle(x, y, radius)),
    drawColoredLines(PALETTE.clayDark, traceRays(rays)),
    drawShapes(PALETTE.mustard, traceCircle(x, y, radius * 0.32)),
  ];
}

export function drawPottedPlant(x: number, y: number, radius: number): Drawing {
  const leaves = { x, y, count: 5, outerRadius: radius * 0.85 };
  return [
    drawShapes(PALETTE.white, traceCircle(x, y, radius)),
    fillAreas(PALETTE.leaf, traceLeaves({ ...leaves, startDegrees: 36 })),
    fillAreas(PALETTE.leafDark, traceLeaves(leaves)),
  ];
}

/** Draws a closed book of 15 × 21 units, from its top-left corner. */
export function drawBook(x: number, y: number, coverColor: string): Layer {
  return drawShapes(coverColor, traceRect(x, y, 15, 21, 1.5), `M${x + 3.5} ${y} v21 m4 -15 h4`);
}

export function drawMug(x: number, y: number): Drawing {
  const handlePath = `M${x + 5.3} ${y - 1.6} h2 a1.6 1.6 0 0 1 0 3.2 h-2`;
  return [
    drawShapes(PALETTE.white, traceCircle(x, y, 5.5), handlePath),
    fillAreas(PALETTE.clayDark, traceCircle(x, y, 3.3)),
  ];
}

/** Draws an appliance 60 units wide, with a blank control panel along its front. */
export function drawApplianceBody(depth: number): Drawing {
  return [
    drawShapes(PALETTE.steel, traceRect(0, 0, 60, depth, 4)),
    drawShapes(PALETTE.white, traceRect(0, depth - 11, 60, 11, 0, 4)),
  ];
}
