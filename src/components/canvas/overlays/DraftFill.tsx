import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { convertBoardToRelative, expandFrame, getBounds } from '@/domain/geometry/frame';
import { MIN_ELEMENT_SIDE, MIN_VERTEX_COUNT } from '@/domain/limits';
import { drawingVerticesAtom, roomDraftAtom } from '@/store/roomDraft';

import { getTransformedBoxStyle } from '../elements/elementBox';
import { RoomPolygon } from '../elements/RoomPolygon';

const RASTER_SIZE = { width: 100, height: 100 };

/** The fill of the room being drawn. Its small raster is stretched; the outline hides its edges. */
export function DraftFill() {
  const draft = useAtomValue(roomDraftAtom);
  const vertices = useAtomValue(drawingVerticesAtom);
  if (!draft || !vertices || vertices.length < MIN_VERTEX_COUNT) return null;

  const frame = expandFrame({ ...getBounds(vertices), rotation: 0 }, MIN_ELEMENT_SIDE);
  const points = vertices.map((vertex) => convertBoardToRelative(vertex, frame));

  return (
    <View style={getTransformedBoxStyle(frame, RASTER_SIZE, 1)}>
      <RoomPolygon
        room={{ shape: 'polygon', points, fillColor: draft.fillColor }}
        {...RASTER_SIZE}
        strokeWidth={0}
      />
    </View>
  );
}
