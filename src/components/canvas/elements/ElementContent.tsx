import { StyleSheet, View } from 'react-native';

import { getRasterSize } from '@/domain/canvas/levelOfDetail';

import { ELEMENT_BOX_SIDE } from './elementBox';
import { FloorplanContent } from './FloorplanContent';
import { ItemContent } from './ItemContent';
import { NoteContent } from './NoteContent';
import { RoomContent } from './RoomContent';
import type { ElementContentProps } from './types';

/** Lays an element out at its raster size, and scales that to fill the element box. */
export function ElementContent(props: ElementContentProps) {
  const { element, rasterScale } = props;
  const { width, height } = getRasterSize(element, rasterScale);
  const transform = [{ scaleX: ELEMENT_BOX_SIDE / width }, { scaleY: ELEMENT_BOX_SIDE / height }];

  return (
    <View style={[styles.content, { width, height, transform }]}>
      {element.kind === 'floorplan' && <FloorplanContent {...props} element={element} />}
      {element.kind === 'room' && <RoomContent {...props} element={element} />}
      {element.kind === 'item' && <ItemContent {...props} element={element} />}
      {(element.kind === 'note' || element.kind === 'text') && (
        <NoteContent
          kind={element.kind}
          note={element.note}
          width={element.width}
          height={element.height}
          scale={rasterScale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { transformOrigin: 'left top' },
});
