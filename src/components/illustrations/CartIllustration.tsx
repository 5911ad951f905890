import { G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { traceCircle, traceRect } from '../symbols/paths';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';

/** Product cards dropping into an empty shopping cart. */
export function CartIllustration({ width }: IllustrationProps) {
  const { colors } = useTheme();

  return (
    <IllustrationFrame width={width}>
      <G transform="translate(77 52) rotate(-14)">
        <Paper path={traceRect(-22, -22, 44, 44, 7)} />
        <SceneSymbol symbolId="plant" centerX={0} centerY={0} width={32} />
      </G>
      <G transform="translate(201 54) rotate(15)">
        <Paper path={traceRect(-24, -24, 48, 48, 7)} />
        <SceneSymbol symbolId="armchair" centerX={0} centerY={0} width={33} />
      </G>
      <G transform="translate(139 74) rotate(-7)">
        <Paper path={traceRect(-44, -28, 88, 62, 7)} />
        <SceneSymbol symbolId="sofa" centerX={0} centerY={-3} width={74} />
      </G>
      <G stroke={colors.primary} strokeWidth={4}>
        <Path d="M71 99 H204 L193 140 Q191 146 185 146 H84 Z" fill={colors.primaryMuted} />
        <Path d="M45 88 H63 Q68 88 69 93 L86 154 Q88 160 94 160 H186" />
        <Path d="M103 111 l3 23 M126 111 l1 23 M150 111 l-1 23 M173 111 l-3 23" strokeWidth={2.4} />
        <Path d={`${traceCircle(104, 174, 7)} ${traceCircle(172, 174, 7)}`} fill={colors.surface} />
      </G>
    </IllustrationFrame>
  );
}
