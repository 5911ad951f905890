import { drawColoredLines, drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCushion, traceRect } from '../paths';
import { drawBook, drawMug, drawPottedPlant } from './parts';

export const SOFA: Drawing = [
  drawShapes(PALETTE.sageDark, traceRect(0, 0, 200, 84, 15, 8)),
  drawShapes(PALETTE.sageLight, traceRect(20, 18, 80, 72, 8), traceRect(100, 18, 80, 72, 8)),
  // Back cushions, then arms.
  drawShapes(
    PALETTE.sage,
    traceRect(20, 10, 80, 20, 8),
    traceRect(100, 10, 80, 20, 8),
    traceRect(0, 18, 20, 69, 9),
    traceRect(180, 18, 20, 69, 9),
  ),
  drawShapes(PALETTE.woodLight, traceCushion(42, 37, -24)),
  drawShapes(PALETTE.clay, traceCushion(158, 37, 20)),
];

export const CORNER_SOFA: Drawing = [
  drawShapes(
    PALETTE.blueDark,
    'M15 0 H225 Q240 0 240 15 V145 Q240 160 225 160 H164 Q156 160 156 152 V84 H8 Q0 84 0 76 V15 Q0 0 15 0 Z',
  ),
  drawShapes(
    PALETTE.blueLight,
    traceRect(20, 18, 65, 72, 8),
    traceRect(85, 18, 65, 72, 8),
    traceRect(150, 18, 72, 72, 8),
    traceRect(150, 90, 72, 50, 8),
  ),
  // Back cushions, then arms.
  drawShapes(
    PALETTE.blue,
    traceRect(20, 10, 65, 20, 8),
    traceRect(85, 10, 65, 20, 8),
    traceRect(150, 10, 80, 20, 8),
    traceRect(210, 30, 20, 60, 8),
    traceRect(210, 90, 20, 50, 8),
    traceRect(0, 18, 20, 69, 9),
    traceRect(153, 140, 69, 20, 9),
  ),
  drawShapes(PALETTE.woodLight, traceCushion(42, 37, -24)),
  drawShapes(PALETTE.clay, traceCushion(197, 43, 45)),
];

export const ARMCHAIR: Drawing = [
  drawShapes(PALETTE.clay, traceRect(12, 10, 56, 70, 16, 10)),
  drawShapes(
    PALETTE.clayDark,
    'M0 66 V30 A30 30 0 0 1 30 0 H50 A30 30 0 0 1 80 30 V66 A7.5 7.5 0 0 1 65 66',
    'V32 A16 16 0 0 0 49 16 H31 A16 16 0 0 0 15 32 V66 A7.5 7.5 0 0 1 0 66 Z',
  ),
  drawShapes(PALETTE.linen, traceCushion(40, 27, -8)),
];

export const COFFEE_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 120, 60, 30)),
  drawColoredLines(PALETTE.woodDark, traceRect(5, 5, 110, 50, 25)),
  ...drawBook(25, 18, PALETTE.white),
  ...drawMug(57, 36),
  ...drawPottedPlant(88, 29, 15),
];

export const TV_STAND: Drawing = [
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 150, 45, 4), 'M0 39 H150 M50 39 V45 M100 39 V45'),
  // The light of the screen.
  fillAreas(PALETTE.wood, 'M22 19 H128 L140 38 H10 Z'),
  drawShapes(PALETTE.steelDark, traceRect(56, 6, 38, 23, 6)),
  drawShapes(PALETTE.charcoal, 'M18 20 V14 H40 L48 10 H102 L110 14 H132 V20 Z'),
  drawColoredLines(PALETTE.blue, 'M22 18 H128'),
];

const traceBookTop = (x: number, width: number, depth: number) =>
  traceRect(x, 4, width, depth, 0, 1);

export const BOOKCASE: Drawing = [
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 80, 30, 2)),
  drawShapes(PALETTE.woodLight, traceRect(4, 4, 72, 26)),
  drawShapes(PALETTE.clayDark, traceBookTop(4, 7, 21), traceBookTop(62, 7, 17)),
  drawShapes(PALETTE.white, traceBookTop(11, 6, 17), traceBookTop(32, 6, 20)),
  drawShapes(PALETTE.blueDark, traceBookTop(17, 8, 21), traceBookTop(69, 7, 21)),
  drawShapes(PALETTE.mustard, traceBookTop(25, 7, 16)),
  drawShapes(PALETTE.sage, 'M45 4 L51.5 6.5 L44.5 25 L38 22.5 Z'),
];
