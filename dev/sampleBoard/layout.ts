import { BOARD_TEXT_COLOR, NOTE_COLORS, ROOM_COLORS } from '@/domain/colors';
import type { Rect } from '@/domain/geometry/types';

const [PEACH, SKY, SAGE, BUTTER, , , AQUA, STONE] = ROOM_COLORS;
const [YELLOW, GREEN] = NOTE_COLORS;

/** The view box of floorPlan.svg, so that a position in that drawing is one on the board. */
export const FLOOR_PLAN_RECT: Rect = { x: -70, y: -70, width: 900, height: 1070 };

/** The furniture leaves the centre of each room free, because its name is drawn there. */
export const SAMPLE_ROOMS = [
  { name: 'Living room', fillColor: PEACH.hex, x: 0, y: 0, width: 420, height: 620 },
  { name: 'Kitchen', fillColor: BUTTER.hex, x: 0, y: 620, width: 420, height: 320 },
  { name: 'Bedroom', fillColor: SKY.hex, x: 430, y: 0, width: 340, height: 480 },
  { name: 'Study', fillColor: SAGE.hex, x: 430, y: 490, width: 340, height: 230 },
  { name: 'Hall', fillColor: STONE.hex, x: 430, y: 730, width: 120, height: 210 },
  { name: 'Bathroom', fillColor: AQUA.hex, x: 560, y: 730, width: 210, height: 210 },
] as const;

export const SAMPLE_NOTES = [
  {
    kind: 'text',
    frame: { x: -70, y: -165, width: 480, height: 80, rotation: 0 },
    note: { text: 'Ground floor, 72 m²', color: BOARD_TEXT_COLOR, fontSize: 48 },
  },
  {
    kind: 'note',
    frame: { x: 90, y: 985, width: 260, height: 130, rotation: 3 },
    note: { text: 'Sage or oatmeal for the curtains?', color: GREEN.hex, fontSize: 28 },
  },
  {
    kind: 'note',
    frame: { x: 470, y: 978, width: 290, height: 155, rotation: 356 },
    note: {
      text: 'Front door is 80 cm. Do the sofa legs come off?',
      color: YELLOW.hex,
      fontSize: 28,
    },
  },
] as const;
