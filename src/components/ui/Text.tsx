import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorToken, type TextVariant } from '@/theme';

/** Headings start large, so they scale less with the system text size, as the platforms' own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
  heading: 1.8,
  amountLarge: 1.3,
  // An amount cannot wrap, and at this scale the largest one fills the narrowest phone.
  amount: 2,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
