import { drawColoredLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceRect } from '../paths';
import { drawBook, drawMug, drawTableLamp } from './parts';

export const DESK: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 140, 70, 5)),
  drawShapes(PALETTE.sage, traceRect(36, 22, 68, 41, 4)),
  // An open laptop: base and trackpad, screen, keys.
  drawShapes(PALETTE.steel, traceRect(49, 30, 42, 26, 0, 3), 'M65 51 h10'),
  drawShapes(PALETTE.blueLight, 'M49 30 L45 12 H95 L91 30 Z'),
  drawColoredLines(PALETTE.steelDark, 'M55 36 H85 M55 40.5 H85 M55 45 H85'),
  ...drawTableLamp(19, 18),
  ...drawBook(113, 37, PALETTE.clay),
  ...drawMug(119, 18),
];
