import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { traceRect } from '../symbols/paths';
import { ILLUSTRATION_COLORS } from './colors';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';
import { Walls } from './Walls';

/** A crooked floor plan whose furniture has slid to one side, with a warning badge. */
export function ErrorIllustration({ width }: IllustrationProps) {
  const { colors } = useTheme();

  return (
    <IllustrationFrame width={width}>
      <G transform="rotate(-14 128 100)">
        <Paper path={traceRect(50, 32, 156, 134, 6)} />
        <Walls path="M92 45 H63 V153 H193 V140 M193 110 V45 H136" />
        <Path
          d="M92 43.5 H136 M92 46.5 H136 M193 140 H163 A30 30 0 0 1 193 110"
          stroke={ILLUSTRATION_COLORS.outline}
        />
        <SceneSymbol symbolId="armchair" centerX={83} centerY={134} width={31} degrees={-90} />
        <SceneSymbol symbolId="sofa" centerX={121} centerY={111} width={76} degrees={36} />
        <SceneSymbol symbolId="plant" centerX={79} centerY={74} width={24} />
      </G>
      <Circle
        cx={194}
        cy={42}
        r={21}
        fill={colors.primary}
        stroke={colors.surfaceMuted}
        strokeWidth={4}
      />
      <Path d="M194 32.5 v11 m0 7.5 v0.1" stroke={colors.onPrimary} strokeWidth={3.6} />
    </IllustrationFrame>
  );
}
