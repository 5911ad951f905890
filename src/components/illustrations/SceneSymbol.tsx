import { G } from 'react-native-svg';

import { SYMBOLS, type SymbolId } from '@/domain/symbols';

import { DrawingPaths } from '../symbols/DrawingPaths';
import { SYMBOL_DRAWINGS } from '../symbols/drawings';
import { LINE_WIDTH } from './IllustrationFrame';

interface SceneSymbolProps {
  symbolId: SymbolId;
  /** In the illustration's view box units, like `centerY` and `width`. */
  centerX: number;
  centerY: number;
  width: number;
  degrees?: number;
}

/** Draws a furniture symbol inside an illustration's `Svg`. */
export function SceneSymbol({ symbolId, centerX, centerY, width, degrees = 0 }: SceneSymbolProps) {
  const symbol = SYMBOLS[symbolId];
  const scale = width / symbol.width;
  const transform = [
    `translate(${centerX} ${centerY})`,
    `rotate(${degrees}) scale(${scale})`,
    `translate(${-symbol.width / 2} ${-symbol.height / 2})`,
  ].join(' ');

  return (
    <G transform={transform} strokeWidth={LINE_WIDTH / scale}>
      <DrawingPaths drawing={SYMBOL_DRAWINGS[symbolId]} />
    </G>
  );
}
