import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../symbols/palette';
import { traceRect } from '../symbols/paths';
import { ILLUSTRATION_COLORS } from './colors';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Paper } from './Paper';
import { SceneSymbol } from './SceneSymbol';

const ROWS = [
  { symbolId: 'armchair', y: 53 },
  { symbolId: 'plant', y: 96 },
  { symbolId: 'chair', y: 139 },
] as const;

/** A magnifying glass over a price list. */
export function SearchIllustration({ width }: IllustrationProps) {
  return (
    <IllustrationFrame width={width}>
      <G transform="rotate(-6 118 96)">
        <Paper path={traceRect(54, 22, 128, 148, 6)} />
        {ROWS.map(({ symbolId, y }) => (
          <G key={symbolId}>
            <SceneSymbol symbolId={symbolId} centerX={82} centerY={y} width={28} />
            <Path d={`M108 ${y - 5} h56 m-56 10 h30`} stroke={PALETTE.linenDark} strokeWidth={4} />
          </G>
        ))}
      </G>
      <G transform="translate(168 110) rotate(-42)" stroke={ILLUSTRATION_COLORS.outline}>
        <Path d={traceRect(-3.5, 34, 7, 12)} fill={PALETTE.woodDark} />
        <Path d={traceRect(-6.5, 44, 13, 36, 3, 6.5)} fill={PALETTE.clayDark} />
        <Circle r={36} fill={PALETTE.wood} />
        <Circle r={29.5} fill={PALETTE.blueLight} />
        <Path d="M-13 -18 A22 22 0 0 1 13 -18" stroke={PALETTE.white} strokeWidth={4} />
      </G>
    </IllustrationFrame>
  );
}
