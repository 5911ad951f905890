import Svg from 'react-native-svg';

import { SYMBOLS, type SymbolId } from '@/domain/symbols';

import { DrawingPaths } from './DrawingPaths';
import { SYMBOL_DRAWINGS } from './drawings';

/** In board units. */
const OUTLINE_WIDTH = 1.5;

interface FurnitureSymbolProps {
  symbolId: SymbolId;
  /** In points. `width` and `height` must be integers, because `Svg` truncates them. */
  width: number;
  height: number;
  /** Points per board unit. Sets the line weight, which resizing the symbol does not change. */
  scale: number;
}

export function FurnitureSymbol({ symbolId, width, height, scale }: FurnitureSymbolProps) {
  const symbol = SYMBOLS[symbolId];
  const drawingScale = Math.sqrt((width * height) / (symbol.width * symbol.height));
  const strokeWidth = (OUTLINE_WIDTH * scale) / drawingScale;
  // Half of the outline lies outside the drawing's bounds.
  const origin = -strokeWidth / 2;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${origin} ${origin} ${symbol.width + strokeWidth} ${symbol.height + strokeWidth}`}
      preserveAspectRatio="none"
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <DrawingPaths drawing={SYMBOL_DRAWINGS[symbolId]} />
    </Svg>
  );
}
