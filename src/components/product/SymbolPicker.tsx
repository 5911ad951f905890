import { uniq } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SYMBOL_IDS, SYMBOLS, type SymbolId } from '@/domain/symbols';
import { triggerSelectionHaptic } from '@/services/haptics';
import { createThemedStyles, layout, radius, spacing } from '@/theme';

import { ProductImage } from './ProductImage';
import { Field } from '../ui/Field';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

/** The box comes first, because a new form starts with it. */
const OPTION_IDS = uniq<SymbolId>(['box', ...SYMBOL_IDS]);
const TILE_SIZE = 64;
const RING_WIDTH = 2;
/** The tile, with a gap and a ring on each side. */
const OPTION_WIDTH = TILE_SIZE + 4 * RING_WIDTH;
/** The strip extends through the form's inset, so that it scrolls from edge to edge. */
const FORM_INSET = spacing.xl;
const STRIP_PADDING = FORM_INSET - 2 * RING_WIDTH;

interface SymbolPickerProps {
  value: SymbolId;
  onChange: (symbolId: SymbolId) => void;
}

export function SymbolPicker({ value, onChange }: SymbolPickerProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);

  // Typing a name can select a symbol that is out of view.
  useEffect(() => {
    const optionCenter = STRIP_PADDING + (OPTION_IDS.indexOf(value) + 0.5) * OPTION_WIDTH;
    const x = Math.max(0, optionCenter - stripWidth / 2);
    if (stripWidth > 0) scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, stripWidth, isMotionReduced]);

  function selectSymbol(symbolId: SymbolId) {
    triggerSelectionHaptic();
    onChange(symbolId);
  }

  return (
    <Field label="On the board">
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        aria-label="On the board"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        style={styles.strip}
        contentContainerStyle={styles.options}
      >
        {OPTION_IDS.map((symbolId) => (
          <SpringPressable
            key={symbolId}
            role="radio"
            aria-label={SYMBOLS[symbolId].name}
            aria-checked={symbolId === value}
            onPress={() => selectSymbol(symbolId)}
            style={styles.option}
          >
            <View style={[styles.ring, symbolId === value && styles.selectedRing]}>
              <ProductImage imagePath={null} symbolId={symbolId} height={TILE_SIZE} />
            </View>
            <Text
              variant="small"
              color={symbolId === value ? 'primary' : 'textSecondary'}
              numberOfLines={2}
              maxFontSizeMultiplier={layout.maxBarFontScale}
              style={styles.caption}
            >
              {SYMBOLS[symbolId].name}
            </Text>
          </SpringPressable>
        ))}
      </ScrollView>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -FORM_INSET },
  options: { paddingHorizontal: STRIP_PADDING },
  option: { width: OPTION_WIDTH, gap: 2 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  selectedRing: { borderColor: colors.primary },
  caption: { textAlign: 'center' },
}));
