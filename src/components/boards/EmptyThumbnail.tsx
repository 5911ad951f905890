import { range } from 'es-toolkit';
import Svg, { G, Path } from 'react-native-svg';

import type { Size } from '@/domain/geometry/types';
import { boardColors } from '@/theme';

const VIEW_BOX_SIDE = 168;
const DOT_SPACING = 14;

const DOT_OFFSETS = range(DOT_SPACING / 2, VIEW_BOX_SIDE, DOT_SPACING);
/** Each dot is a very short line with round caps. */
const DOTS_PATH = DOT_OFFSETS.flatMap((x) => DOT_OFFSETS.map((y) => `M${x} ${y}h0.01`)).join('');

/** An unfurnished room, sketched on the canvas's dotted paper. */
export function EmptyThumbnail({ size }: { size: Size }) {
  return (
    <Svg
      testID="empty-thumbnail"
      width={Math.ceil(size.width)}
      height={Math.ceil(size.height)}
      viewBox={`0 0 ${VIEW_BOX_SIDE} ${VIEW_BOX_SIDE}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Path d={DOTS_PATH} stroke={boardColors.gridDot} strokeWidth={1.8} strokeLinecap="round" />
      <Path d="M49 49h70v70h-70z" fill={boardColors.paper} />
      <G
        fill="none"
        stroke={boardColors.symbolOutline}
        strokeOpacity={0.45}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {/* Walls, then the window and door, then the dashed outline of a sofa. */}
        <Path d="M70 49h-21v70h39M110 119h9v-70h-21" strokeWidth={3} />
        <Path d="M72.5 47.8h23M72.5 50.2h23M110 116.5v-19.5a22 22 0 0 0-21.9 19.5" />
        <Path d="M57 62h18v40h-18zM75 68h-12v28h12" strokeDasharray="2 2.5" />
      </G>
    </Svg>
  );
}
