import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { convertBoardToRelative, expandFrame, getBounds } from '@/domain/geometry/frame';
import { MIN_ELEMENT_SIDE, MIN_VERTEX_COUNT } from '@/domain/limits';
import { drawingVerticesAtom, roomDraftAtom } from '@/store/roomDraft';

import { ELEMENT_BOX_SIDE, ELEMENT_BOX_STYLE, getElementTransform } from '../elements/elementBox';
import { RoomPolygon } from '../elements/RoomPolygon';

/** The fill of the room being drawn. Its small raster is stretched; the outline hides its edges. */
export function DraftFill() {
  const draft = useAtomValue(roomDraftAtom);
  const vertices = useAtomValue(drawingVerticesAtom);
  if (!draft || !vertices || vertices.length < MIN_VERTEX_COUNT) return null;

  const frame = expandFrame({ ...getBounds(vertices), rotation: 0 }, MIN_ELEMENT_SIDE);

  return (
    <View style={[styles.box, { transform: getElementTransform(frame) }]}>
      <RoomPolygon
        points={vertices.map((vertex) => convertBoardToRelative(vertex, frame))}
        width={ELEMENT_BOX_SIDE}
        height={ELEMENT_BOX_SIDE}
        color={draft.fillColor}
        strokeWidth={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: ELEMENT_BOX_STYLE });
