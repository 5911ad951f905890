import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { NamedColor } from '@/domain/colors';
import { triggerSelectionHaptic } from '@/services/haptics';
import { boardColors, createThemedStyles, layout, radius } from '@/theme';

import { Field } from './Field';
import { SpringPressable } from './SpringPressable';

interface ColorPickerProps {
  label: string;
  colors: readonly NamedColor[];
  /** The `hex` of the selected colour. */
  value: string;
  onChange: (hex: string) => void;
}

export function ColorPicker({ label, colors, value, onChange }: ColorPickerProps) {
  const styles = useStyles();

  function selectColor(hex: string) {
    triggerSelectionHaptic();
    onChange(hex);
  }

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {colors.map(({ name, hex }) => (
          <SpringPressable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            pressedScale={0.88}
            onPress={() => selectColor(hex)}
            style={[styles.option, hex === value && styles.selectedOption]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === value && <Check size={18} strokeWidth={2.5} color={boardColors.text} />}
            </View>
          </SpringPressable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  selectedOption: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: 'inset 0 0 0 1px rgba(47, 33, 24, 0.14)',
  },
}));
