import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/domain/limits';
import { layout, spacing, useTheme } from '@/theme';

import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

interface FontSizeFieldProps {
  value: number;
  onChange: (fontSize: number) => void;
}

export function FontSizeField({ value, onChange }: FontSizeFieldProps) {
  const { colors } = useTheme();

  return (
    <Field label={`Text size: ${value}`}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label="Smaller text"
          variant="filled"
          disabled={value <= MIN_FONT_SIZE}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          accessibilityLabel="Text size"
          minimumValue={MIN_FONT_SIZE}
          maximumValue={MAX_FONT_SIZE}
          step={1}
          tapToSeek
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.sheetHandle}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label="Larger text"
          variant="filled"
          disabled={value >= MAX_FONT_SIZE}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: layout.minTouchTarget },
});
