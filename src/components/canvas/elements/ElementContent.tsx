import { View } from 'react-native';

import { getRasterSize } from '@/domain/canvas/levelOfDetail';
import { isNoteElement } from '@/domain/document';

import { FloorplanContent } from './FloorplanContent';
import { ItemContent } from './ItemContent';
import { NoteElementContent } from './NoteElementContent';
import { RoomContent } from './RoomContent';
import type { ElementContentProps } from './types';

interface BoxedContentProps extends ElementContentProps {
  boxWidth: number;
  boxHeight: number;
}

/** Lays an element out at its raster size, and scales that to fill its box. */
export function ElementContent({ boxWidth, boxHeight, ...props }: BoxedContentProps) {
  const { element, rasterScale } = props;
  const { width, height } = getRasterSize(element, rasterScale);
  // Without a transform this view only affects layout, so React Native creates no native view.
  // The transform cannot go on an image itself: iOS would downsample it to its transformed size.
  const scaleStyle = (width !== boxWidth || height !== boxHeight) && {
    transformOrigin: 'left top',
    transform: [{ scaleX: boxWidth / width }, { scaleY: boxHeight / height }],
  };

  return (
    <View style={{ width, height, ...scaleStyle }}>
      {element.kind === 'floorplan' && <FloorplanContent {...props} element={element} />}
      {element.kind === 'room' && <RoomContent {...props} element={element} />}
      {element.kind === 'item' && <ItemContent {...props} element={element} />}
      {isNoteElement(element) && <NoteElementContent {...props} element={element} />}
    </View>
  );
}
