import { StyleSheet, Text, View } from 'react-native';

import { calculateRoomCaption, getCaptionScale } from '@/domain/canvas/captions';
import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import type { RoomElement } from '@/domain/records';
import { boardColors, typography } from '@/theme';

import { Caption } from './Caption';
import { getTranslucentFill, RoomPolygon } from './RoomPolygon';
import type { ElementContentProps } from './types';

/** In board units. */
const OUTLINE_WIDTH = 4;

export function RoomContent({
  element,
  rasterScale,
  captionZoom,
}: ElementContentProps<RoomElement>) {
  const { name, fillColor } = element.room;
  const { width, height } = getRasterSize(element, rasterScale);
  const caption = captionZoom !== null && calculateRoomCaption(element, captionZoom);
  const captionScale = getCaptionScale(rasterScale, captionZoom);

  return (
    <>
      <RoomPolygon
        room={element.room}
        width={width}
        height={height}
        strokeWidth={OUTLINE_WIDTH * rasterScale}
      />
      {caption && (
        <Caption layout={caption} rotation={element.rotation} scale={captionScale}>
          <View style={styles.captionBackground}>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.name, { backgroundColor: getTranslucentFill(fillColor) }]}
            >
              {name}
            </Text>
          </View>
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The room's colour on opaque white, which masks a floor plan's own lettering under the name.
  captionBackground: {
    flexShrink: 1,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: boardColors.paper,
  },
  name: { ...typography.small, paddingHorizontal: 3, color: boardColors.symbolOutline },
});
