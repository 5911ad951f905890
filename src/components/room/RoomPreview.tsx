import { View } from 'react-native';

import { calculateFitZoom, centerViewport, convertBoardToScreen } from '@/domain/geometry/viewport';
import type { RoomElement } from '@/domain/records';
import { calculateRoomGeometry } from '@/domain/roomGeometry';
import type { RoomFormValues } from '@/domain/schemas/room';
import { spacing } from '@/theme';

import { RoomContent } from '../canvas/elements/RoomContent';
import { PreviewPanel } from '../PreviewPanel';
import { VertexBadge } from './VertexBadge';

const PREVIEW_HEIGHT = 200;

/** The fields that `RoomContent` requires of an element but does not draw. */
const PREVIEW_RECORD = { id: 'preview', z: 0, locked: false, createdAt: 0, updatedAt: 0 };

function FittedRoom({ name, fillColor, vertices, width }: RoomFormValues & { width: number }) {
  const area = { x: 0, y: 0, width, height: PREVIEW_HEIGHT };
  const bounds = calculateRoomGeometry(vertices, 0).frame;
  const viewport = centerViewport(bounds, area, calculateFitZoom(bounds, area, spacing.xxl));
  const screenVertices = vertices.map((vertex) => convertBoardToScreen(vertex, viewport));
  const { frame, points } = calculateRoomGeometry(screenVertices, 0);
  const element: RoomElement = {
    ...PREVIEW_RECORD,
    ...frame,
    kind: 'room',
    room: { name: name.trim(), fillColor, shape: 'polygon', points },
  };

  return (
    <>
      <View style={{ position: 'absolute', left: frame.x, top: frame.y }}>
        <RoomContent element={element} rasterScale={1} captionZoom={1} />
      </View>
      {screenVertices.map((center, index) => (
        <VertexBadge key={index} index={index} center={center} />
      ))}
    </>
  );
}

export function RoomPreview(values: RoomFormValues) {
  return (
    <PreviewPanel label="Room preview" minHeight={PREVIEW_HEIGHT}>
      {(width) => <FittedRoom {...values} width={width} />}
    </PreviewPanel>
  );
}
