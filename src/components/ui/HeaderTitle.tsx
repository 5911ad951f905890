import type { ComponentProps } from 'react';

import { layout } from '@/theme';

import { Text } from './Text';

/** A screen's title, on one line and at a size that fits a bar. */
export function HeaderTitle({ variant = 'heading', ...textProps }: ComponentProps<typeof Text>) {
  return (
    <Text
      role="heading"
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={layout.maxBarFontScale}
      {...textProps}
    />
  );
}
