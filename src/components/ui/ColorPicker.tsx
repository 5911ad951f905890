import { chunk } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { NamedColor } from '@/domain/colors';
import { triggerSelectionHaptic } from '@/services/haptics';
import { boardColors, createThemedStyles, layout, radius, spacing } from '@/theme';

import { Field } from './Field';
import { SpringPressable } from './SpringPressable';

/** The most swatches that fit in a row on the narrowest phone. */
const MAX_GROUP_SIZE = 5;
const MAX_SWATCH_PITCH = layout.minTouchTarget + spacing.xs;

interface ColorPickerProps {
  label: string;
  colors: readonly NamedColor[];
  /** The `hex` of the selected colour. */
  value: string;
  onChange: (hex: string) => void;
}

export function ColorPicker({ label, colors, value, onChange }: ColorPickerProps) {
  const styles = useStyles();
  // Equal groups wrap as units, so that eight swatches break as 4 + 4 and never as 6 + 2.
  const groupCount = Math.ceil(colors.length / MAX_GROUP_SIZE);
  const groups = chunk(colors, Math.ceil(colors.length / groupCount));

  function selectColor(hex: string) {
    triggerSelectionHaptic();
    onChange(hex);
  }

  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, { maxWidth: colors.length * MAX_SWATCH_PITCH - spacing.xs }]}
      >
        {groups.map((group, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            {group.map(({ name, hex }) => (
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
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin offsets the transparent ring around each swatch.
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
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
