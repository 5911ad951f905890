import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContentBounds } from '@/domain/canvas/fitViewport';
import type { Size } from '@/domain/geometry/types';
import { calculateFitZoom, centerViewport, convertFrameToScreen } from '@/domain/geometry/viewport';
import { listImagePaths } from '@/domain/imageReferences';
import { sortElementsByZ } from '@/domain/layers';
import type { BoardDocument } from '@/domain/records';
import { boardColors, spacing } from '@/theme';

import { getLaidOutBoxStyle } from './elements/elementBox';
import { ElementContent } from './elements/ElementContent';

const MAX_PREVIEW_ZOOM = 0.5;

interface BoardPreviewProps {
  document: BoardDocument;
  size: Size;
  /** Called once every image has loaded or shown its placeholder. */
  onImagesLoad?: () => void;
}

/** Draws a whole board, fitted into `size`. Give it a new `key` for another document. */
export function BoardPreview({ document, size, onImagesLoad }: BoardPreviewProps) {
  const [loadedImageCount, setLoadedImageCount] = useState(0);
  const areImagesLoaded = loadedImageCount >= listImagePaths(document).length;
  const handleImagesLoad = useEffectEvent(() => onImagesLoad?.());

  useEffect(() => {
    if (areImagesLoaded) handleImagesLoad();
  }, [areImagesLoaded]);

  const layers = sortElementsByZ(document);
  const bounds = getContentBounds(layers);
  const zoom = Math.min(calculateFitZoom(bounds, size, spacing.sm), MAX_PREVIEW_ZOOM);
  const viewport = centerViewport(bounds, { x: 0, y: 0, ...size }, zoom);

  return (
    <View aria-hidden style={[styles.preview, size]}>
      {layers.map((element) => {
        const boxStyle = getLaidOutBoxStyle(convertFrameToScreen(element, viewport), 1);
        return (
          <View key={element.id} style={boxStyle}>
            <ElementContent
              element={element}
              rasterScale={zoom}
              captionZoom={null}
              isThumbnail
              boxWidth={boxStyle.width}
              boxHeight={boxStyle.height}
              onImageLoadEnd={() => setLoadedImageCount((count) => count + 1)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: boardColors.canvas },
});
