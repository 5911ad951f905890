import { StyleSheet, Text } from 'react-native';

import { calculateRoomCaption } from '@/domain/canvas/captions';
import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import type { RoomElement } from '@/domain/records';
import { boardColors, typography } from '@/theme';

import { Caption } from './Caption';
import { RoomPolygon } from './RoomPolygon';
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
          <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { ...typography.small, color: boardColors.symbolOutline },
});
