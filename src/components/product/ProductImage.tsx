import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Product } from '@/domain/records';
import { boardColors, createThemedStyles, radius } from '@/theme';

import { StoredImage } from '../images/StoredImage';
import { FittedSymbol } from '../symbols/FittedSymbol';

const SYMBOL_TO_HEIGHT_RATIO = 0.76;

interface ProductImageProps extends Pick<Product, 'imagePath' | 'symbolId'> {
  height: number;
  /** Defaults to `height`. */
  width?: DimensionValue;
  borderRadius?: number;
}

/** A tile with a product's photo, or else its symbol. It is light in both themes, like the board. */
export function ProductImage({
  imagePath,
  symbolId,
  height,
  width = height,
  borderRadius = radius.input,
}: ProductImageProps) {
  const styles = useStyles();

  return (
    <View
      style={[styles.tile, imagePath !== null && styles.photoTile, { width, height, borderRadius }]}
    >
      {imagePath === null ? (
        <FittedSymbol symbolId={symbolId} size={Math.round(height * SYMBOL_TO_HEIGHT_RATIO)} />
      ) : (
        <StoredImage imagePath={imagePath} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: isDark ? boardColors.canvas : colors.surfaceMuted,
  },
  photoTile: { borderWidth: 1, borderColor: colors.border, backgroundColor: boardColors.paper },
}));
