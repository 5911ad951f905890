import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { useTheme } from '@/theme';

const VIEW_BOX_WIDTH = 260;
const VIEW_BOX_HEIGHT = 200;

/** In view box units. */
export const LINE_WIDTH = 0.9;

export interface IllustrationProps {
  /** In points. The height follows from the aspect ratio. */
  width?: number;
}

/** A decorative 260 × 200 scene on a backdrop that follows the theme. */
export function IllustrationFrame({
  width = VIEW_BOX_WIDTH,
  children,
}: PropsWithChildren<IllustrationProps>) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={Math.round(width)}
        height={Math.round((width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH)}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        fill="none"
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Ellipse cx={130} cy={100} rx={125} ry={95} fill={colors.surfaceMuted} />
        {children}
      </Svg>
    </View>
  );
}
