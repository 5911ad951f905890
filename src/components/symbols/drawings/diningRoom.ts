import { drawColoredLines, drawShapes, fillAreas, type Drawing } from '../layers';
import { PALETTE } from '../palette';
import { traceCircle, traceRect } from '../paths';
import { drawPottedPlant } from './parts';

function drawPlates(...centers: (readonly [x: number, y: number])[]): Drawing {
  return [
    drawShapes(PALETTE.white, ...centers.map(([x, y]) => traceCircle(x, y, 10))),
    drawColoredLines(PALETTE.linenDark, ...centers.map(([x, y]) => traceCircle(x, y, 5.5))),
  ];
}

const PLATE_CENTERS = [
  [45, 17],
  [115, 17],
  [45, 73],
  [115, 73],
] as const;

export const DINING_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceRect(0, 0, 160, 90, 8)),
  // The runner and its stripes.
  drawShapes(PALETTE.linen, traceRect(0, 34, 160, 22)),
  drawColoredLines(PALETTE.clay, 'M8 38 V52 M13 38 V52 M147 38 V52 M152 38 V52'),
  // A placemat under each plate.
  fillAreas(
    PALETTE.sageDark,
    ...PLATE_CENTERS.map(([x, y]) => traceRect(x - 21, y - 13, 42, 26, 4)),
  ),
  ...drawPlates(...PLATE_CENTERS),
  ...drawPottedPlant(80, 45, 15),
];

export const ROUND_TABLE: Drawing = [
  drawShapes(PALETTE.wood, traceCircle(55, 55, 55)),
  drawColoredLines(PALETTE.woodDark, traceCircle(55, 55, 50)),
  ...drawPlates([55, 20], [90, 55], [55, 90], [20, 55]),
  ...drawPottedPlant(55, 55, 14),
];

export const CHAIR: Drawing = [
  drawShapes(PALETTE.woodLight, traceRect(1.5, 6, 42, 39, 2, 13)),
  drawShapes(PALETTE.sage, traceRect(6.5, 4, 32, 36, 0, 8.5)),
  drawShapes(
    PALETTE.woodDark,
    'M3 2.5 Q22.5 -2.5 42 2.5 A4.1 4.1 0 0 1 40 10.4 Q22.5 6 5 10.4 A4.1 4.1 0 0 1 3 2.5 Z',
  ),
];
