import { StyleSheet, View } from 'react-native';

import { SYMBOLS, type SymbolId } from '@/domain/symbols';

import { FurnitureSymbol } from './FurnitureSymbol';

/** Every tile has the line weight of a symbol with this longest side, in board units. */
const REFERENCE_SIDE = 75;
/** Keeps the outline of a large picture fine. */
const MAX_LINE_SCALE = 1.3;

interface FittedSymbolProps {
  symbolId: SymbolId;
  /** The side of the square, in points. */
  size: number;
}

/** Centres a symbol in a square at its default aspect ratio. */
export function FittedSymbol({ symbolId, size }: FittedSymbolProps) {
  const { width, height } = SYMBOLS[symbolId];
  const fitScale = size / Math.max(width, height);

  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <FurnitureSymbol
        symbolId={symbolId}
        width={Math.round(width * fitScale)}
        height={Math.round(height * fitScale)}
        scale={Math.min(size / REFERENCE_SIDE, MAX_LINE_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
