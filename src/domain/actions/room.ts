import { isEqual } from 'es-toolkit';

import { getElementName } from '../elementNames';
import { UserFacingError } from '../errors';
import { clampSide, convertBoardToRelative, createRectAround, getCenter } from '../geometry/frame';
import { clampValue } from '../geometry/point';
import { createHistoryEntry } from '../history';
import type { RoomElement, RoomShape } from '../records';
import {
  convertElementToDraft,
  findRoom,
  findVerticesError,
  SHAPE_POINTS,
  type RoomDraft,
} from '../roomDraft';
import { getRotatedBounds } from '../roomGeometry';
import { addElement, createElementBase } from './addElement';
import type { BoardAction } from './types';

/** Returns the frame and relative points that put each vertex where `draft` has it. */
function convertDraftToRoom({ name, fillColor, vertices, rotation, ...draft }: RoomDraft) {
  const errorMessage = findVerticesError(vertices, rotation);
  if (errorMessage !== null) throw new UserFacingError(errorMessage);

  const bounds = getRotatedBounds(vertices, rotation);
  const size = { width: clampSide(bounds.width), height: clampSide(bounds.height) };
  const frame = { ...createRectAround(getCenter(bounds), size), rotation };
  const points = vertices
    .map((vertex) => convertBoardToRelative(vertex, frame))
    // Rounding error can leave a vertex just outside its own bounds.
    .map(({ x, y }) => ({ x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) }));
  const shape: RoomShape = isEqual(points, SHAPE_POINTS[draft.shape]) ? draft.shape : 'polygon';
  return { frame, room: { name, fillColor, shape, points } };
}

function updateRoom(element: RoomElement, draft: RoomDraft): RoomElement {
  // Converting unchanged vertices back would change the geometry by rounding error.
  if (element.locked || isEqual(draft.vertices, convertElementToDraft(element).vertices)) {
    return { ...element, room: { ...element.room, name: draft.name, fillColor: draft.fillColor } };
  }
  const { frame, room } = convertDraftToRoom(draft);
  return { ...element, ...frame, room };
}

/** Updates the room that `draft` came from, or adds one if that is not on the board. */
export function saveRoom(draft: RoomDraft): BoardAction {
  return (context) => {
    const element = findRoom(context.document, draft);
    if (!element) {
      const { frame, room } = convertDraftToRoom(draft);
      return addElement(context, { ...createElementBase(context, frame), kind: 'room', room });
    }
    const updatedElement = updateRoom(element, draft);
    const label = `Edit ${getElementName(updatedElement)}`;
    return createHistoryEntry(context, label, { elements: [updatedElement] });
  };
}
