import { isEqual } from 'es-toolkit';

import { getElementName } from '../elementNames';
import { UserFacingError } from '../errors';
import { createHistoryEntry } from '../history';
import type { RoomElement } from '../records';
import {
  convertElementToDraft,
  findRoom,
  findVerticesError,
  SHAPE_POINTS,
  type RoomDraft,
} from '../roomDraft';
import { calculateRoomGeometry } from '../roomGeometry';
import { addElement, createElementBase } from './addElement';
import type { BoardAction } from './types';

function convertDraftToRoom(draft: RoomDraft) {
  const errorMessage = findVerticesError(draft.vertices, draft.rotation);
  if (errorMessage !== null) throw new UserFacingError(errorMessage);

  const { frame, points } = calculateRoomGeometry(draft.vertices, draft.rotation);
  const shape = isEqual(points, SHAPE_POINTS[draft.shape]) ? draft.shape : 'polygon';
  return { frame, room: { name: draft.name, fillColor: draft.fillColor, shape, points } };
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
