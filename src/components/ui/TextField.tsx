import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown before the value, such as a currency sign. */
  prefix?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasPrefix = prefix !== undefined;

  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <InputFrame isFocused={isFocused} isInvalid={error !== undefined}>
        {hasPrefix && (
          <Text variant="bodyLarge" color="textSecondary" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, hasPrefix && styles.inputAfterPrefix, style]}
          {...inputProps}
        />
      </InputFrame>
    </Field>
  );
}

const HORIZONTAL_PADDING = 14;

const styles = StyleSheet.create({
  prefix: { paddingLeft: HORIZONTAL_PADDING },
  input: { paddingVertical: spacing.md, paddingHorizontal: HORIZONTAL_PADDING },
  inputAfterPrefix: { paddingLeft: spacing.sm },
});
