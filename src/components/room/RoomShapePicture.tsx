import Svg, { Circle, Path } from 'react-native-svg';

import { ROOM_COLORS } from '@/domain/colors';
import type { RoomShape } from '@/domain/records';
import { boardColors } from '@/theme';

const [PEACH, SKY, SAGE] = ROOM_COLORS;

/** Each wall path leaves a gap, which `opening` spans with a door or with the unfinished edge. */
const SHAPE_PATHS = {
  rect: { fill: PEACH.hex, walls: 'M29 73H17V27H83V73H45', opening: 'M29 73V57A16 16 0 0 1 45 73' },
  lshape: {
    fill: SKY.hex,
    walls: 'M30 79H19V21H52V48H81V79H46',
    opening: 'M30 79V63A16 16 0 0 1 46 79',
  },
  polygon: { fill: SAGE.hex, walls: 'M21 54V23H59L80 44V77H42', opening: 'M42 77L21 54' },
};

const POLYGON_HANDLES = [
  { cx: 21, cy: 54 },
  { cx: 21, cy: 23 },
  { cx: 59, cy: 23 },
  { cx: 80, cy: 44 },
  { cx: 80, cy: 77 },
  { cx: 42, cy: 77 },
];

/** Fills its square parent. */
export function RoomShapePicture({ shape }: { shape: RoomShape }) {
  const { fill, walls, opening } = SHAPE_PATHS[shape];
  const isPolygon = shape === 'polygon';
  const stroke = isPolygon ? boardColors.selection : boardColors.symbolOutline;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
      <Path
        d={walls}
        fill={fill}
        fillOpacity={0.6}
        stroke={stroke}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={opening}
        stroke={stroke}
        strokeWidth={1.25}
        strokeDasharray={isPolygon ? [3, 3] : undefined}
      />
      {isPolygon &&
        POLYGON_HANDLES.map((center, index) => (
          <Circle
            key={index}
            {...center}
            r={4}
            fill={boardColors.paper}
            stroke={stroke}
            strokeWidth={2}
          />
        ))}
    </Svg>
  );
}
