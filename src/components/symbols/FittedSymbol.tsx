import { StyleSheet, View } from 'react-native';

import { SYMBOLS, type SymbolId } from '@/domain/symbols';

import { FurnitureSymbol } from './FurnitureSymbol';

/** Every tile has the line weight of a symbol with this longest side, in board units. */
const REFERENCE_SIDE = 75;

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
        scale={size / REFERENCE_SIDE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
