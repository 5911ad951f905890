import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, typography, useTheme } from '@/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed, borderless input that fills an `InputFrame`. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS takes its caret colour from this. On Android it would be an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: on iOS it moves a single line of input off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
