import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { useIsWideLayout } from './useIsWideLayout';

/** `bottomPadding` lets the last row scroll clear of the floating Create board button. */
const NARROW_METRICS = {
  pageInset: spacing.xl,
  bottomPadding: 96,
  gap: spacing.md,
  minCardWidth: 132,
};
const WIDE_METRICS = {
  pageInset: spacing.xxxl,
  bottomPadding: spacing.xl,
  gap: spacing.xl,
  minCardWidth: 212,
};
const THUMBNAIL_ASPECT_RATIO = 1.08;
/** Keeps a whole card visible on a phone in landscape. */
const MAX_THUMBNAIL_WINDOW_FRACTION = 0.38;

export function useBoardGridLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { pageInset, bottomPadding, gap, minCardWidth } = useIsWideLayout()
    ? WIDE_METRICS
    : NARROW_METRICS;

  // Each column is a card plus half a gap on either side.
  const gridWidth = width - insets.left - insets.right - 2 * pageInset + gap;
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (minCardWidth * Math.max(1, fontScale) + gap)),
  );
  const cardWidth = Math.floor(gridWidth / columnCount - gap);
  const thumbnailHeight = Math.round(
    Math.min(cardWidth / THUMBNAIL_ASPECT_RATIO, height * MAX_THUMBNAIL_WINDOW_FRACTION),
  );

  return { pageInset, bottomPadding, gap, columnCount, cardWidth, thumbnailHeight };
}
