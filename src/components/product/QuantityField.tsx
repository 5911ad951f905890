import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_QUANTITY, MIN_QUANTITY } from '@/domain/limits';
import type { ProductFormValues } from '@/domain/product/productForm';
import { readWholeNumber, stepQuantity } from '@/domain/product/quantity';
import { triggerSelectionHaptic } from '@/services/haptics';
import { fontFamilies, spacing } from '@/theme';

import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { InputFrame } from '../ui/InputFrame';
import { TextInput, type TextInputProps } from '../ui/TextInput';

interface QuantityFieldProps extends TextInputProps {
  control: Control<ProductFormValues>;
  containerStyle: StyleProp<ViewStyle>;
}

export function QuantityField({ control, containerStyle, ...inputProps }: QuantityFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'quantity' });

  function applyStep(step: 1 | -1) {
    triggerSelectionHaptic();
    onChange(stepQuantity(value, step));
  }

  return (
    <Field label="Quantity" error={error?.message} style={containerStyle}>
      <InputFrame isFocused={isFocused} isInvalid={error !== undefined}>
        <IconButton
          icon={Minus}
          label="Decrease quantity"
          disabled={readWholeNumber(value) <= MIN_QUANTITY}
          onPress={() => applyStep(-1)}
        />
        <TextInput
          ref={ref}
          aria-label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={Plus}
          label="Increase quantity"
          disabled={readWholeNumber(value) >= MAX_QUANTITY}
          onPress={() => applyStep(1)}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: spacing.md, fontFamily: fontFamilies.semiBold, textAlign: 'center' },
});
