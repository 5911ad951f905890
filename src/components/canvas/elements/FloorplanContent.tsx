import { StyleSheet, View } from 'react-native';

import { getCaptionScale } from '@/domain/canvas/captions';
import type { FloorplanElement } from '@/domain/records';
import { boardColors } from '@/theme';

import { StoredImage } from '../../images/StoredImage';
import type { ElementContentProps } from './types';

export function FloorplanContent({
  element,
  rasterScale,
  captionZoom,
  isThumbnail = false,
  onImageLoadEnd,
}: ElementContentProps<FloorplanElement>) {
  return (
    <View style={styles.paper}>
      <StoredImage
        imagePath={element.image.imagePath}
        // Android never downsamples an image that fills its view.
        contentFit={isThumbnail ? 'cover' : 'fill'}
        isFullResolution={!isThumbnail}
        placeholderScale={getCaptionScale(rasterScale, captionZoom)}
        onLoadEnd={onImageLoadEnd}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // White, so that a transparent line drawing stays readable.
  paper: {
    flex: 1,
    backgroundColor: boardColors.paper,
    boxShadow: `0 4px 16px ${boardColors.shadow}`,
  },
});
