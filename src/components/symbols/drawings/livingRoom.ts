import { drawColoredLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCushion, traceRect } from '../paths';
import { drawBook, drawMug, drawPottedPlant } from './parts';

export const SOFA: Drawing = [
  drawShapes(PALETTE.sageDark, traceRect(0, 0, 200, 78, 15, 0)),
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
    'M15 0 H225 Q240 0 240 15 V145 Q240 160 225 160 H162 V78 H0 V15 Q0 0 15 0 Z',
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
  drawShapes(PALETTE.clay, traceRect(15, 10, 50, 70, 8)),
  drawShapes(
    PALETTE.clayDark,
    'M0 66 V30 A30 30 0 0 1 30 0 H50 A30 30 0 0 1 80 30 V66 A7.5 7.5 0 0 1 65 66',
    'V32 A16 16 0 0 0 49 16 H31 A16 16 0 0 0 15 32 V66 A7.5 7.5 0 0 1 0 66 Z',
  ),
  drawShapes(PALETTE.linen, traceCushion(40, 23, -7)),
];

export const COFFEE_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 120, 60, 30)),
  drawColoredLines(PALETTE.woodDark, traceRect(5, 5, 110, 50, 25)),
  drawBook(25, 19, PALETTE.blue),
  ...drawMug(54, 35),
  ...drawPottedPlant(88, 30, 14),
];

export const TV_STAND: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 38, 150, 7, 0, 3), 'M50 38 V45 M100 38 V45'),
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 150, 38, 4, 0)),
  // The television leans back, so that its screen shows: foot, screen, reflection.
  drawShapes(PALETTE.steelDark, traceRect(56, 22, 38, 11, 4)),
  drawShapes(PALETTE.charcoal, 'M18 6 H132 L128 27 H22 Z'),
  drawColoredLines(PALETTE.blueDark, 'M44 11 L34 22 M51 11 L45 17.6'),
];

/** Traces a book whose spine lines up with the front of the shelf. */
function traceShelvedBook(x: number, width: number, depth: number) {
  return traceRect(x, 26 - depth, width, depth, 1, 0);
}

export const BOOKCASE: Drawing = [
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 80, 30, 2)),
  drawShapes(PALETTE.woodLight, traceRect(4, 4, 72, 22)),
  drawShapes(PALETTE.clayDark, traceShelvedBook(4, 7, 18), traceShelvedBook(62, 7, 15)),
  drawShapes(PALETTE.white, traceShelvedBook(11, 6, 15), traceShelvedBook(32, 6, 18)),
  drawShapes(PALETTE.blueDark, traceShelvedBook(17, 8, 18), traceShelvedBook(69, 7, 18)),
  drawShapes(PALETTE.sage, traceShelvedBook(25, 7, 14), 'M38 10.5 L44 8 L51 23.5 L45 26 Z'),
];
