import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family: with `fontWeight` set, Android falls back to the system font. */
export const fontFamilies = {
  heading: 'PlayfairDisplay_700Bold',
  regular: 'SourceSans3_400Regular',
  semiBold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

export const fontAssets = {
  [fontFamilies.heading]: PlayfairDisplay_700Bold,
  [fontFamilies.regular]: SourceSans3_400Regular,
  [fontFamilies.semiBold]: SourceSans3_600SemiBold,
  [fontFamilies.bold]: SourceSans3_700Bold,
};

const headingFont = {
  fontFamily: fontFamilies.heading,
  fontVariant: ['lining-nums'],
} satisfies TextStyle;

const tabularFigures = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const typography = {
  display: { ...headingFont, fontSize: 34, lineHeight: 40 },
  title: { ...headingFont, fontSize: 24, lineHeight: 30 },
  heading: { ...headingFont, fontSize: 19, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
  amount: { ...tabularFigures, fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  amountLarge: { ...tabularFigures, fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
