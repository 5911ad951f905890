import { drawColoredLines, drawLines, drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceChevrons, traceCircle, traceRays, traceRect } from '../paths';
import { drawApplianceBody } from './parts';

const SNOWFLAKE = { x: 32.5, y: 29, count: 6 };

export const FRIDGE: Drawing = [
  drawShapes(PALETTE.blueLight, traceRect(0, 0, 65, 58, 4, 0)),
  drawShapes(PALETTE.white, traceRect(0, 58, 32.5, 12, 0, 4), traceRect(32.5, 58, 32.5, 12, 0, 4)),
  drawLines(
    'M19 64 h8 M38 64 h8',
    traceRays({ ...SNOWFLAKE, outerRadius: 18 }),
    traceChevrons({ ...SNOWFLAKE, innerRadius: 11, outerRadius: 15 }),
  ),
];

function traceBurners(inset: number) {
  return [
    traceCircle(17, 14, 9.5 - inset),
    traceCircle(43, 13, 7.5 - inset),
    traceCircle(17, 36, 7.5 - inset),
    traceCircle(43, 35, 9.5 - inset),
  ];
}

export const COOKER: Drawing = [
  ...drawApplianceBody(60),
  drawShapes(
    PALETTE.charcoal,
    ...traceBurners(0),
    ...[13.5, 24.5, 35.5, 46.5].map((x) => traceCircle(x, 54.5, 1.4)),
  ),
  drawColoredLines(PALETTE.clayDark, ...traceBurners(4)),
];

export const DISHWASHER: Drawing = [
  ...drawApplianceBody(60),
  drawShapes(PALETTE.white, traceCircle(30, 25, 13), 'M52 38 V12 Q46.5 17 47.5 27 H52'),
  drawColoredLines(PALETTE.blue, traceCircle(30, 25, 8)),
  // The fork, then the door handle.
  drawLines('M9.5 12 V38 M6 12 V19 A3.5 3.5 0 0 0 13 19 V12', 'M20 54.5 H40'),
];

export const SINK_UNIT: Drawing = [
  drawShapes(PALETTE.woodLight, traceRect(0, 0, 120, 60, 2)),
  drawShapes(PALETTE.steel, traceRect(8, 6, 104, 48, 6)),
  drawShapes(PALETTE.blue, traceRect(14, 17, 50, 32, 8)),
  drawColoredLines(PALETTE.blueDark, 'M73 20 H104 M73 28.5 H104 M73 37 H104 M73 45.5 H104'),
  fillAreas(PALETTE.charcoal, traceCircle(39, 38, 3)),
  // The tap and its two handles.
  drawShapes(
    PALETTE.white,
    traceRect(36, 9, 6, 20, 3),
    traceCircle(28, 11.5, 2.8),
    traceCircle(50, 11.5, 2.8),
  ),
];
