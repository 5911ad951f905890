import { StyleSheet, Text, View } from 'react-native';

import { calculateRoomCaption } from '@/domain/canvas/captions';
import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import type { RoomElement } from '@/domain/records';
import { boardColors, typography } from '@/theme';

import { Caption } from './Caption';
import { ROOM_FILL_OPACITY, RoomPolygon } from './RoomPolygon';
import type { ElementContentProps } from './types';

/** In board units. */
const OUTLINE_WIDTH = 3;

export function RoomContent({
  element,
  rasterScale,
  captionZoom,
}: ElementContentProps<RoomElement>) {
  const { name, points, fillColor } = element.room;
  const { width, height } = getRasterSize(element, rasterScale);
  const caption = captionZoom !== null && calculateRoomCaption(element, captionZoom);

  return (
    <>
      <RoomPolygon
        points={points}
        width={width}
        height={height}
        color={fillColor}
        strokeWidth={OUTLINE_WIDTH * rasterScale}
      />
      {caption && (
        <Caption layout={caption} rotation={element.rotation} scale={rasterScale / captionZoom}>
          <View style={styles.backing}>
            <View style={[styles.tint, { backgroundColor: fillColor }]} />
            <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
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
  backing: {
    flexShrink: 1,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: boardColors.paper,
  },
  tint: { ...StyleSheet.absoluteFill, opacity: ROOM_FILL_OPACITY },
  name: { ...typography.small, color: boardColors.symbolOutline },
});
