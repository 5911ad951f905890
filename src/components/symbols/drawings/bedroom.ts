import { drawColoredLines, drawLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCushion, traceGarment, traceRect } from '../paths';
import { drawBook, drawLamp, drawPottedPlant } from './parts';

interface BedOptions {
  readonly width: number;
  readonly pillowPaths: readonly string[];
  readonly duvetColor: string;
  readonly foldColor: string;
  readonly blanketColor: string;
}

function drawBed({ width, pillowPaths, duvetColor, foldColor, blanketColor }: BedOptions): Drawing {
  return [
    drawShapes(PALETTE.white, traceRect(2, 6, width - 4, 80)),
    drawShapes(PALETTE.woodDark, traceRect(0, 0, width, 10, 4)),
    drawShapes(PALETTE.linen, ...pillowPaths),
    drawShapes(
      duvetColor,
      traceRect(1, 76, width - 2, 132, 0, 10),
      traceCushion(width / 2, 47, -6),
    ),
    drawShapes(foldColor, traceRect(0, 66, width, 22, 6)),
    drawShapes(blanketColor, traceRect(0, 154, width, 34, 2)),
    drawColoredLines(duvetColor, `M5 161 H${width - 5} M5 181 H${width - 5}`),
  ];
}

export const SINGLE_BED = drawBed({
  width: 100,
  pillowPaths: [traceRect(18, 18, 64, 34, 10)],
  duvetColor: PALETTE.clay,
  foldColor: PALETTE.clayLight,
  blanketColor: PALETTE.clayDark,
});

export const DOUBLE_BED = drawBed({
  width: 160,
  pillowPaths: [traceRect(13, 18, 62, 34, 10), traceRect(85, 18, 62, 34, 10)],
  duvetColor: PALETTE.blue,
  foldColor: PALETTE.blueLight,
  blanketColor: PALETTE.blueDark,
});

export const BEDSIDE_TABLE: Drawing = [
  drawShapes(PALETTE.woodLight, traceRect(0, 33, 45, 7, 0, 3), 'M18.5 36.5 h8'),
  drawShapes(PALETTE.wood, traceRect(0, 0, 45, 33, 3, 0)),
  drawBook(26.5, 8, PALETTE.blue),
  ...drawLamp(13.5, 14, 10),
];

export const WARDROBE: Drawing = [
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 120, 53, 3, 0)),
  drawShapes(PALETTE.woodLight, traceRect(4.5, 4.5, 111, 48.5)),
  drawShapes(PALETTE.blueDark, traceGarment(16, 28, -5), traceGarment(72, 28, -3)),
  drawShapes(PALETTE.white, traceGarment(30, 28, 3), traceGarment(87, 28, -9)),
  drawShapes(PALETTE.clay, traceGarment(44, 28, 0), traceGarment(104, 28, 4)),
  drawShapes(PALETTE.sage, traceGarment(58, 28, 7)),
  // The rail, then the doors and their handles.
  drawLines('M4.5 28 H115.5'),
  drawShapes(PALETTE.wood, traceRect(0, 53, 120, 7, 0, 3), 'M60 53 V60 M48 56.5 h7 M65 56.5 h7'),
];

export const CHEST_OF_DRAWERS: Drawing = [
  // Two rows of drawers, pulled out in steps, and their handles.
  drawShapes(
    PALETTE.woodLight,
    traceRect(2, 33, 96, 8.5, 0, 2),
    traceRect(4, 41.5, 92, 8.5, 0, 2),
    'M50 33 V50 M22 37.3 h10 M68 37.3 h10 M22 45.8 h10 M68 45.8 h10',
  ),
  drawShapes(PALETTE.wood, traceRect(0, 0, 100, 33, 3)),
  drawBook(74, 6, PALETTE.clay),
  ...drawPottedPlant(20, 16.5, 11),
];
