import { View } from 'react-native';

import { SYMBOLS, type SymbolId } from '@/domain/symbols';
import { triggerSelectionHaptic } from '@/services/haptics';
import { createThemedStyles, layout, radius } from '@/theme';

import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';
import { ProductImage } from './ProductImage';

const TILE_SIZE = 64;
const RING_WIDTH = 2;
/** The selection ring, and the gap between it and the tile. */
export const OPTION_INSET = 2 * RING_WIDTH;
export const OPTION_WIDTH = TILE_SIZE + 2 * OPTION_INSET;

interface SymbolOptionProps {
  symbolId: SymbolId;
  isSelected: boolean;
  onSelect: (symbolId: SymbolId) => void;
}

export function SymbolOption({ symbolId, isSelected, onSelect }: SymbolOptionProps) {
  const styles = useStyles();
  const { name } = SYMBOLS[symbolId];

  function handlePress() {
    triggerSelectionHaptic();
    onSelect(symbolId);
  }

  return (
    <SpringPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ProductImage imagePath={null} symbolId={symbolId} height={TILE_SIZE} />
      </View>
      <Text
        variant="small"
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.caption}
      >
        {name}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { width: OPTION_WIDTH, gap: 2 },
  ring: {
    padding: OPTION_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  selectedRing: { borderColor: colors.primary },
  caption: { textAlign: 'center' },
}));
