import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Room } from '@/domain/records';

/** 35%, as the alpha digits of a hex colour. */
const FILL_ALPHA = '59';

export function getTranslucentFill(fillColor: string): string {
  return `${fillColor}${FILL_ALPHA}`;
}

interface RoomPolygonProps {
  room: Omit<Room, 'name'>;
  /** Integers, in points. */
  width: number;
  height: number;
  strokeWidth: number;
}

export function RoomPolygon({ room, width, height, strokeWidth }: RoomPolygonProps) {
  const { shape, points, fillColor } = room;
  const fill = getTranslucentFill(fillColor);

  // Unlike an Svg, a plain view needs no bitmap.
  if (shape === 'rect') {
    const border = { borderWidth: strokeWidth, borderColor: fillColor };
    return <View style={{ width, height, backgroundColor: fill, ...border }} />;
  }

  // Half of the outline would otherwise be clipped by the Svg's bounds.
  const convertCoordinate = (fraction: number, side: number) =>
    strokeWidth / 2 + fraction * (side - strokeWidth);
  const coordinates = points
    .map(({ x, y }) => `${convertCoordinate(x, width)},${convertCoordinate(y, height)}`)
    .join(' ');

  return (
    <Svg width={width} height={height} strokeWidth={strokeWidth} strokeLinejoin="round">
      <Polygon points={coordinates} fill={fill} stroke={fillColor} />
    </Svg>
  );
}
