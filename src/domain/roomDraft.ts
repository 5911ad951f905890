import { ROOM_COLORS } from './colors';
import { convertRelativeToBoard, createRectAround, RELATIVE_CORNERS } from './geometry/frame';
import { snapPoint } from './geometry/snapping';
import type { Point } from './geometry/types';
import { MAX_ELEMENT_SIDE, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from './limits';
import { findLeastUsedColor } from './palette';
import type { BoardDocument, RoomElement, RoomShape } from './records';
import { calculatePolygonArea, getRotatedBounds } from './roomGeometry';

/** A room while it is being created or edited. */
export interface RoomDraft {
  /** `null` for a room that is not on the board yet. */
  readonly elementId: string | null;
  readonly name: string;
  readonly fillColor: string;
  readonly shape: RoomShape;
  /** Positions on the board, with `rotation` already applied. */
  readonly vertices: readonly Point[];
  readonly rotation: number;
}

/** The initial vertices of each shape, as fractions of its size. */
export const SHAPE_POINTS: Record<RoomShape, readonly Point[]> = {
  rect: RELATIVE_CORNERS,
  lshape: [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0.5, y: 0.5 },
    { x: 1, y: 0.5 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  polygon: [],
};

export const MIN_VERTEX_COUNT_MESSAGE = `A room needs at least ${MIN_VERTEX_COUNT} corners.`;

const DEFAULT_ROOM_SIZE = { width: 400, height: 300 };
/** In square board units. A smaller area is rounding error between collinear vertices. */
const MIN_ROOM_AREA = 1;

function listFillColors(document: BoardDocument): string[] {
  const rooms = [...document.elements.values()].filter((element) => element.kind === 'room');
  return rooms.map(({ room }) => room.fillColor);
}

export function createRoomDraft(
  shape: RoomShape,
  center: Point,
  document: BoardDocument,
): RoomDraft {
  const frame = { ...createRectAround(snapPoint(center), DEFAULT_ROOM_SIZE), rotation: 0 };
  return {
    elementId: null,
    name: '',
    fillColor: findLeastUsedColor(ROOM_COLORS, listFillColors(document)),
    shape,
    vertices: SHAPE_POINTS[shape].map((point) => convertRelativeToBoard(point, frame)),
    rotation: 0,
  };
}

export function convertElementToDraft(element: RoomElement): RoomDraft {
  const { name, fillColor, shape, points } = element.room;
  const vertices = points.map((point) => convertRelativeToBoard(point, element));
  return { elementId: element.id, name, fillColor, shape, vertices, rotation: element.rotation };
}

/** Returns the room that `draft` edits, if it is on the board. */
export function findRoom(document: BoardDocument, draft: RoomDraft): RoomElement | undefined {
  const element = draft.elementId === null ? undefined : document.elements.get(draft.elementId);
  return element?.kind === 'room' ? element : undefined;
}

/** Returns the user's message if `vertices` cannot form a room with `rotation`, or else `null`. */
export function findVerticesError(vertices: readonly Point[], rotation: number): string | null {
  if (vertices.length < MIN_VERTEX_COUNT) return MIN_VERTEX_COUNT_MESSAGE;
  if (vertices.length > MAX_VERTEX_COUNT) {
    return `A room can have up to ${MAX_VERTEX_COUNT} corners.`;
  }
  if (calculatePolygonArea(vertices) < MIN_ROOM_AREA) {
    return 'This shape has no area, or its walls cross. Move a corner.';
  }
  const { width, height } = getRotatedBounds(vertices, rotation);
  if (Math.round(Math.max(width, height)) > MAX_ELEMENT_SIDE) {
    const limit = MAX_ELEMENT_SIDE.toLocaleString('en');
    return `A room can be up to ${limit} × ${limit}. Move its corners closer together.`;
  }
  return null;
}
