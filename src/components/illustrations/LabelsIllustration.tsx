import { Circle, G, Path } from 'react-native-svg';

import { LABEL_COLORS } from '@/domain/colors';
import { useTheme } from '@/theme';

import { PALETTE } from '../symbols/palette';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';

const [TERRACOTTA, BLUE, GREEN] = LABEL_COLORS;

const TAGS = [
  { symbolId: 'doubleBed', symbolWidth: 36, color: BLUE.hex, degrees: 35 },
  { symbolId: 'plant', symbolWidth: 42, color: GREEN.hex, degrees: -35 },
  { symbolId: 'armchair', symbolWidth: 42, color: TERRACOTTA.hex, degrees: 0 },
] as const;

/** Relative to the pin that the tags hang from. */
const TAG_HEAD_PATH =
  'M-32 82 V74 Q-32 71 -30 69 L-17 56 Q-15 54 -12 54 H12 Q15 54 17 56 L30 69 Q32 71 32 74 V82';

/** Three coloured tags that hang from one pin. */
export function LabelsIllustration({ width }: IllustrationProps) {
  const { colors } = useTheme();

  return (
    <IllustrationFrame width={width}>
      {TAGS.map(({ symbolId, symbolWidth, color, degrees }) => (
        <G key={symbolId} transform={`translate(130 20) rotate(${degrees})`}>
          <Paper path={`${TAG_HEAD_PATH} V154 Q32 160 26 160 H-26 Q-32 160 -32 154 Z`} />
          <Path d={TAG_HEAD_PATH} fill={color} />
          <Circle
            cy={67}
            r={4.5}
            fill={colors.surfaceMuted}
            stroke={PALETTE.white}
            strokeWidth={2}
          />
          <Path d="M0 0 V65" stroke={colors.textSecondary} strokeWidth={1.4} />
          <SceneSymbol symbolId={symbolId} centerX={0} centerY={114} width={symbolWidth} />
          <Path d="M-14 148 H14" stroke={PALETTE.linenDark} strokeWidth={4} />
        </G>
      ))}
      <Circle cx={130} cy={20} r={5} fill={colors.primary} />
    </IllustrationFrame>
  );
}
