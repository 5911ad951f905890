import { G, Path } from 'react-native-svg';

import { NOTE_COLORS } from '@/domain/colors';

import { traceRect } from '../symbols/paths';
import { ILLUSTRATION_COLORS } from './colors';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';
import { Walls } from './Walls';

/** A partly furnished floor plan with a sticky note. */
export function PlanIllustration({ width }: IllustrationProps) {
  return (
    <IllustrationFrame width={width}>
      <G transform="rotate(-5 130 96)">
        <Paper path={traceRect(45, 18, 170, 156, 6)} />
        <Walls path="M104 32 H58 V160 H150 M186 160 H201 V32 H155" />
        <Path
          d="M104 30.5 H155 M104 33.5 H155 M186 160 V124 A36 36 0 0 0 150 160"
          stroke={ILLUSTRATION_COLORS.outline}
        />
        <SceneSymbol symbolId="sofa" centerX={112} centerY={60} width={88} />
        <SceneSymbol symbolId="plant" centerX={180} centerY={53} width={26} />
        <SceneSymbol symbolId="coffeeTable" centerX={114} centerY={101} width={52} />
        <Path
          d={traceRect(69, 120, 31, 31, 8)}
          fill={ILLUSTRATION_COLORS.accentMuted}
          stroke={ILLUSTRATION_COLORS.accent}
          strokeWidth={1.4}
          strokeDasharray="3 3.9"
        />
        <Path d="M78.5 135.5 h12 m-6 -6 v12" stroke={ILLUSTRATION_COLORS.accent} strokeWidth={2} />
      </G>
      <G transform="rotate(9 214 98)">
        <Paper path={traceRect(190, 75, 48, 46, 2)} color={NOTE_COLORS[0].hex} />
        <Path
          d="M198 88 h32 M198 98 h32 M198 108 h18"
          stroke={ILLUSTRATION_COLORS.note}
          strokeWidth={2.4}
        />
      </G>
    </IllustrationFrame>
  );
}
