import { getRasterSize } from '@/domain/canvas/levelOfDetail';

import { FloorplanContent } from './FloorplanContent';
import { ItemContent } from './ItemContent';
import { NoteElementContent } from './NoteElementContent';
import { RoomContent } from './RoomContent';
import type { ElementContentProps } from './types';

interface BoxedContentProps extends Omit<ElementContentProps, 'fillStyle'> {
  boxWidth: number;
  boxHeight: number;
}

/** Lays an element out at its raster size, and scales that to fill its box. */
export function ElementContent({ element, boxWidth, boxHeight, ...props }: BoxedContentProps) {
  const { width, height } = getRasterSize(element, props.rasterScale);
  const scaleStyle = (width !== boxWidth || height !== boxHeight) && {
    transformOrigin: 'left top',
    transform: [{ scaleX: boxWidth / width }, { scaleY: boxHeight / height }],
  };
  const fillStyle = { position: 'absolute', width, height, ...scaleStyle } as const;

  switch (element.kind) {
    case 'floorplan':
      return <FloorplanContent {...props} element={element} fillStyle={fillStyle} />;
    case 'room':
      return <RoomContent {...props} element={element} fillStyle={fillStyle} />;
    case 'item':
      return <ItemContent {...props} element={element} fillStyle={fillStyle} />;
    case 'note':
    case 'text':
      return <NoteElementContent {...props} element={element} fillStyle={fillStyle} />;
  }
}
