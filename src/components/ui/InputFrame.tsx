import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius } from '@/theme';

interface InputFrameProps extends ViewProps {
  isFocused: boolean;
  isInvalid?: boolean;
}

/** The bordered row around a `TextInput` and its accessories. */
export function InputFrame({ isFocused, isInvalid, style, ...viewProps }: InputFrameProps) {
  const styles = useStyles();

  return (
    <View
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the text.
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
