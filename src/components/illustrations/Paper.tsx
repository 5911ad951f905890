import { Path } from 'react-native-svg';

import { PALETTE } from '../symbols/palette';
import { ILLUSTRATION_COLORS } from './colors';

/** Overlapping translucent strokes give a soft shadow without the bitmap that a filter needs. */
const SHADOW_STROKE_WIDTHS = [2, 4, 6, 8, 10];

interface PaperProps {
  /** SVG path data for the edge of the sheet. */
  path: string;
  color?: string;
}

export function Paper({ path, color = PALETTE.white }: PaperProps) {
  return (
    <>
      {SHADOW_STROKE_WIDTHS.map((strokeWidth) => (
        <Path
          key={strokeWidth}
          d={path}
          transform="translate(0 2)"
          stroke={ILLUSTRATION_COLORS.outline}
          strokeOpacity={0.025}
          strokeWidth={strokeWidth}
        />
      ))}
      <Path d={path} fill={color} />
    </>
  );
}
