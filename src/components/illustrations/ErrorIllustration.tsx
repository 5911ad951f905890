import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { INKS } from './inks';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';
import { Walls } from './Walls';

const TORN_EDGE_PATH = 'M132 28 V44 L140 60 L128 78 L138 98 L125 118 L134 136 L128 148 V166';

/** A floor plan torn in two, with a warning badge. */
export function ErrorIllustration({ width }: IllustrationProps) {
  const { colors } = useTheme();

  return (
    <IllustrationFrame width={width}>
      <G transform="translate(-3 -2) rotate(-6 128 166)">
        <Paper path={`${TORN_EDGE_PATH} H54 Q48 166 48 160 V34 Q48 28 54 28 Z`} />
        <Walls path="M132 41 H61 V78 M61 118 V153 H128" />
        <Path d="M59.5 78 V118 M62.5 78 V118" stroke={INKS.outline} />
        <SceneSymbol symbolId="doubleBed" centerX={95} centerY={80} width={50} />
        <SceneSymbol symbolId="plant" centerX={79} centerY={135} width={22} />
      </G>
      <G transform="translate(3 -2) rotate(6 128 166)">
        <Paper path={`${TORN_EDGE_PATH} H206 Q212 166 212 160 V34 Q212 28 206 28 Z`} />
        <Walls path="M132 41 H199 V153 H172 M142 153 H128" />
        <Path d="M142 153 V123 A30 30 0 0 1 172 153" stroke={INKS.outline} />
        <SceneSymbol symbolId="armchair" centerX={174} centerY={66} width={32} />
      </G>
      <Circle
        cx={210}
        cy={146}
        r={21}
        fill={colors.primary}
        stroke={colors.surfaceMuted}
        strokeWidth={4}
      />
      <Path d="M210 136.5 v11 m0 7.5 v0.1" stroke={colors.onPrimary} strokeWidth={3.6} />
    </IllustrationFrame>
  );
}
