import { drawColoredLines, drawLines, drawShapes, fillAreas, type Drawing } from '../layers';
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
  // The spindles between the back rail and the seat.
  drawLines('M7 6 L10 16 M14.7 4 L16.2 16 M22.5 4 V16 M30.3 4 L28.8 16 M38 6 L35 16'),
  drawShapes(
    PALETTE.wood,
    'M11 14 H34 Q40 14 41 20 L44.7 37 Q46 45 38 45 H7 Q-1 45 0.3 37 L4 20 Q5 14 11 14 Z',
  ),
  fillAreas(
    PALETTE.woodLight,
    'M12 18 H33 Q36.5 18 37.2 21.5 L40.5 37 Q41.2 41 37 41 H8 Q3.8 41 4.5 37 L7.8 21.5 Q8.5 18 12 18 Z',
  ),
  drawShapes(
    PALETTE.woodDark,
    'M4.5 2.5 Q22.5 -2.5 40.5 2.5 A2.8 2.8 0 0 1 39 7.8 Q22.5 3.4 6 7.8 A2.8 2.8 0 0 1 4.5 2.5 Z',
  ),
];
