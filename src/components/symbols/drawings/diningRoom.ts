import { drawColoredLines, drawShapes, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCircle, traceRect } from '../paths';
import { drawPottedPlant } from './parts';

function drawPlates(...centers: (readonly [x: number, y: number])[]): Drawing {
  return [
    drawShapes(PALETTE.white, ...centers.map(([x, y]) => traceCircle(x, y, 11))),
    drawColoredLines(PALETTE.linenDark, ...centers.map(([x, y]) => traceCircle(x, y, 6))),
  ];
}

export const DINING_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 160, 90, 8)),
  // The runner and its stripes.
  drawShapes(PALETTE.linen, traceRect(0, 34, 160, 22)),
  drawColoredLines(PALETTE.clay, 'M8 38 V52 M13 38 V52 M147 38 V52 M152 38 V52'),
  ...drawPlates([45, 17], [115, 17], [45, 73], [115, 73]),
  ...drawPottedPlant(80, 45, 18),
];

export const ROUND_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceCircle(55, 55, 55)),
  drawColoredLines(PALETTE.woodDark, traceCircle(55, 55, 50)),
  ...drawPlates([55, 20], [90, 55], [55, 90], [20, 55]),
  ...drawPottedPlant(55, 55, 16),
];

export const CHAIR: Drawing = [
  drawShapes(PALETTE.woodLight, 'M6 7 H39 L44 36 Q45 45 36 45 H9 Q0 45 1 36 Z'),
  drawShapes(
    PALETTE.sageLight,
    'M13 15 H32 Q35.5 15 36 18 L38.5 35 Q39 40 34 40 H11 Q6 40 6.5 35 L9 18 Q9.5 15 13 15 Z',
  ),
  drawShapes(
    PALETTE.woodDark,
    'M2 5 Q22.5 -5 43 5 A3.6 3.6 0 0 1 40 11.5 Q22.5 4 5 11.5 A3.6 3.6 0 0 1 2 5 Z',
  ),
];
