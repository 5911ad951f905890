import { drawColoredLines, drawLines, drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCircle, traceRect } from '../paths';
import { drawApplianceBody } from './parts';

export const WASHING_MACHINE: Drawing = [
  ...drawApplianceBody(63),
  drawShapes(PALETTE.white, traceCircle(30, 26, 20)),
  fillAreas(PALETTE.blueDark, 'M15.5 26 Q23 19 30 26 T44.5 26 A14.5 14.5 0 0 1 15.5 26 Z'),
  // The drum, then the detergent drawer and the dial.
  drawLines(traceCircle(30, 26, 14.5), 'M8 57.5 H22', traceCircle(50, 57.5, 2.2)),
];

export const BATH: Drawing = [
  drawShapes(PALETTE.white, traceRect(0, 0, 170, 75, 8)),
  drawShapes(
    PALETTE.blueLight,
    'M30 8 H132 A29.5 29.5 0 0 1 132 67 H30 A14 14 0 0 1 16 53 V22 A14 14 0 0 1 30 8 Z',
  ),
  drawColoredLines(PALETTE.blueDark, 'M72 30 q6 -5 12 0 t12 0 t12 0 M94 46 q6 -5 12 0 t12 0 t12 0'),
  // The tap, its two handles and the drain.
  drawShapes(
    PALETTE.steelDark,
    traceRect(5, 34, 23, 7, 3.5),
    traceCircle(8, 25, 3.5),
    traceCircle(8, 50, 3.5),
    traceCircle(40, 37.5, 3.5),
  ),
];
