import { StyleSheet, Text, View } from 'react-native';

import {
  calculateItemCaption,
  CAPTION_HEIGHT,
  formatQuantitySuffix,
  getCaptionScale,
} from '@/domain/canvas/captions';
import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import type { ItemElement } from '@/domain/records';
import { boardColors, fontFamilies, radius } from '@/theme';

import { StoredImage } from '../../images/StoredImage';
import { FurnitureSymbol } from '../../symbols/FurnitureSymbol';
import { Caption } from './Caption';
import type { ElementContentProps } from './types';

export function ItemContent({
  element,
  rasterScale,
  captionZoom,
  onImageLoadEnd,
}: ElementContentProps<ItemElement>) {
  const { name, quantity, imagePath, symbolId } = element.product;
  const { width, height } = getRasterSize(element, rasterScale);
  const caption = captionZoom !== null && calculateItemCaption(element, captionZoom);
  const captionScale = getCaptionScale(rasterScale, captionZoom);

  return (
    <>
      {imagePath === null ? (
        <FurnitureSymbol symbolId={symbolId} width={width} height={height} scale={rasterScale} />
      ) : (
        <StoredImage
          imagePath={imagePath}
          contentFit="contain"
          placeholderScale={captionScale}
          onLoadEnd={onImageLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
      {caption && (
        <Caption layout={caption} rotation={element.rotation} scale={captionScale}>
          <View style={styles.pill}>
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, styles.name]}>
              {name}
            </Text>
            {quantity > 1 && (
              <Text allowFontScaling={false} style={styles.text}>
                {formatQuantitySuffix(quantity)}
              </Text>
            )}
          </View>
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: boardColors.captionBackground,
  },
  text: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 10.5,
    lineHeight: CAPTION_HEIGHT,
    color: boardColors.text,
  },
  name: { flexShrink: 1 },
});
