import { StyleSheet, View } from 'react-native';

import type { FloorplanElement } from '@/domain/records';
import { boardColors } from '@/theme';

import { StoredImage } from '../../images/StoredImage';
import type { ElementContentProps } from './types';

export function FloorplanContent({
  element,
  rasterScale,
  captionZoom,
  onImageLoadEnd,
}: ElementContentProps<FloorplanElement>) {
  return (
    <View style={styles.paper}>
      <StoredImage
        imagePath={element.image.imagePath}
        contentFit="fill"
        // Without captions the plan is in a thumbnail, or tiny on screen.
        isFullResolution={captionZoom !== null}
        placeholderScale={captionZoom === null ? 1 : rasterScale / captionZoom}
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
