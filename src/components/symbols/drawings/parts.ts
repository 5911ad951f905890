import { drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCircle, traceLeaves, traceRect } from '../paths';

export function drawTableLamp(x: number, y: number): Drawing {
  return [
    drawShapes(PALETTE.mustardLight, traceCircle(x, y, 10.5)),
    drawShapes(PALETTE.mustard, traceCircle(x, y, 4)),
  ];
}

export function drawPottedPlant(x: number, y: number, radius: number): Drawing {
  return [
    drawShapes(PALETTE.white, traceCircle(x, y, radius * 0.68)),
    drawShapes(
      PALETTE.leaf,
      traceLeaves({ x, y, count: 5, outerRadius: radius, startDegrees: 12 }),
    ),
  ];
}

/** Draws a closed book of 18 × 24 units, from its top-left corner. */
export function drawBook(x: number, y: number, coverColor: string): Drawing {
  return [drawShapes(coverColor, traceRect(x, y, 18, 24, 2), `M${x + 4} ${y} v24 m5 -17 h4.5`)];
}

export function drawMug(x: number, y: number): Drawing {
  return [
    drawShapes(PALETTE.white, traceCircle(x, y, 5.5), `M${x + 4} ${y + 4} l2.5 2.5`),
    fillAreas(PALETTE.clayDark, traceCircle(x, y, 3)),
  ];
}

/** Draws an appliance 60 units wide, with a blank control panel along its front. */
export function drawApplianceBody(depth: number): Drawing {
  return [
    drawShapes(PALETTE.steel, traceRect(0, 0, 60, depth, 4)),
    drawShapes(PALETTE.white, traceRect(0, depth - 11, 60, 11, 0, 4)),
  ];
}
