import { uniq } from 'es-toolkit';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SYMBOL_IDS, type SymbolId } from '@/domain/symbols';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { spacing } from '@/theme';

import { Field } from '../ui/Field';
import { OPTION_INSET, OPTION_WIDTH, SymbolOption } from './SymbolOption';

const LABEL = 'On the board';
/** The box comes first, because a new form starts with it. */
const OPTION_IDS = uniq<SymbolId>(['box', ...SYMBOL_IDS]);
/** The strip extends through the form's inset, so that it scrolls from edge to edge. */
const STRIP_PADDING = spacing.xl - OPTION_INSET;

interface SymbolPickerProps {
  value: SymbolId;
  onChange: (symbolId: SymbolId) => void;
}

/** A scrolling strip on a phone, and a grid in a wide window. */
export function SymbolPicker({ value, onChange }: SymbolPickerProps) {
  const isWideLayout = useIsWideLayout();
  const options = OPTION_IDS.map((id) => (
    <SymbolOption key={id} symbolId={id} isSelected={id === value} onSelect={onChange} />
  ));

  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.group}>
        {isWideLayout ? (
          <View style={styles.grid}>{options}</View>
        ) : (
          <OptionStrip selectedIndex={OPTION_IDS.indexOf(value)}>{options}</OptionStrip>
        )}
      </View>
    </Field>
  );
}

/** Centres the selected option, because typing a name can select one that is out of view. */
function OptionStrip({ selectedIndex, children }: PropsWithChildren<{ selectedIndex: number }>) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);

  useEffect(() => {
    const optionCenter = STRIP_PADDING + (selectedIndex + 0.5) * OPTION_WIDTH;
    const x = Math.max(0, optionCenter - stripWidth / 2);
    if (stripWidth > 0) scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, stripWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -OPTION_INSET },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  strip: { marginHorizontal: -STRIP_PADDING },
  stripContent: { paddingHorizontal: STRIP_PADDING },
});
