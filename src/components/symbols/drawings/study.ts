import { drawColoredLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceRect } from '../paths';
import { drawBook, drawLamp, drawMug } from './parts';

export const DESK: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 140, 70, 5)),
  // An open laptop: base and trackpad, screen, keys.
  drawShapes(PALETTE.steel, traceRect(49, 30, 42, 26, 0, 3), 'M65 51 h10'),
  drawShapes(PALETTE.blueLight, 'M49 30 L45 12 H95 L91 30 Z'),
  drawColoredLines(PALETTE.steelDark, 'M55 36 H85 M55 40.5 H85 M55 45 H85'),
  ...drawLamp(19, 18, 11),
  drawBook(114, 39, PALETTE.clay),
  ...drawMug(119, 18),
];
