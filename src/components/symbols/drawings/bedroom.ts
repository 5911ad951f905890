import { drawColoredLines, drawLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCushion, traceRect } from '../paths';
import { drawPottedPlant, drawTableLamp } from './parts';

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
  drawShapes(PALETTE.woodLight, traceRect(3, 31, 39, 9, 0, 2), 'M18.5 36 h8'),
  drawShapes(PALETTE.wood, traceRect(0, 0, 45, 32, 3)),
  ...drawTableLamp(22.5, 16),
];

const traceGarment = (x: number, length: number) => traceRect(x, 27 - length / 2, 8, length, 4);

export const WARDROBE: Drawing = [
  drawShapes(PALETTE.woodDark, traceRect(0, 0, 120, 57, 2), 'M60 50 V57 M53 57 V60 M67 57 V60'),
  drawShapes(PALETTE.woodLight, traceRect(4.5, 4.5, 111, 45.5)),
  drawShapes(PALETTE.blueDark, traceGarment(11, 36), traceGarment(63, 36)),
  drawShapes(PALETTE.white, traceGarment(24, 31), traceGarment(76, 31)),
  drawShapes(PALETTE.clay, traceGarment(37, 36), traceGarment(101, 33)),
  drawShapes(PALETTE.sage, traceGarment(50, 29)),
  drawLines('M4.5 27 H115.5'),
];

export const CHEST_OF_DRAWERS: Drawing = [
  // Two drawers, pulled out in steps, and their handles.
  drawShapes(
    PALETTE.woodLight,
    traceRect(3, 32, 94, 9, 0, 2),
    traceRect(6, 41, 88, 9, 0, 2),
    'M23 36.5 h10 M67 36.5 h10 M23 45.5 h10 M67 45.5 h10',
  ),
  drawShapes(PALETTE.wood, traceRect(0, 0, 100, 32, 3)),
  drawShapes(PALETTE.blueLight, traceRect(54, 9, 34, 14, 7)),
  ...drawPottedPlant(20, 16.5, 13),
];
