import Svg, { Polygon } from 'react-native-svg';

import type { Point } from '@/domain/geometry/types';
import { boardColors } from '@/theme';

export const ROOM_FILL_OPACITY = 0.35;

interface RoomPolygonProps {
  /** As fractions of `width` and `height`, which are integers in points. */
  points: readonly Point[];
  width: number;
  height: number;
  color: string;
  strokeWidth: number;
}

export function RoomPolygon({ points, width, height, color, strokeWidth }: RoomPolygonProps) {
  // Half of the outline would otherwise be clipped by the Svg's bounds.
  const convertCoordinate = (fraction: number, side: number) =>
    strokeWidth / 2 + fraction * (side - strokeWidth);
  const coordinates = points
    .map(({ x, y }) => `${convertCoordinate(x, width)},${convertCoordinate(y, height)}`)
    .join(' ');

  return (
    <Svg width={width} height={height} strokeWidth={strokeWidth} strokeLinejoin="round">
      <Polygon points={coordinates} fill={color} fillOpacity={ROOM_FILL_OPACITY} stroke={color} />
      <Polygon points={coordinates} fill="none" stroke={boardColors.shadow} />
    </Svg>
  );
}
