'worklet';

import { addPoints, findNearestIndex, getDistance, subtractPoints } from '../geometry/point';
import { getDistanceToSegment, getEdges } from '../geometry/polygon';
import { snapValue } from '../geometry/snapping';
import type { Point, Segment } from '../geometry/types';
import { convertScreenToBoard } from '../geometry/viewport';
import { MIN_VERTEX_COUNT } from '../limits';
import type { Drag, GestureContext } from './types';

// All distances are in screen points.
const VERTEX_DRAG_RADIUS = 22;
/** Smaller than the drag radius, so that a short wall can be tapped out. */
const VERTEX_TAP_RADIUS = 12;
const EDGE_TAP_DISTANCE = 8;
const ALIGNMENT_DISTANCE = 6;

/** Aligns `point` with nearby coordinates of `neighbors`, so that tapped walls come out square. */
function alignVertex(context: GestureContext, point: Point, neighbors: readonly Point[]): Point {
  const maxDistance = ALIGNMENT_DISTANCE / context.viewport.get().zoom;
  const alignAxis = (axis: 'x' | 'y') => {
    const distances = neighbors.map((neighbor) => Math.abs(neighbor[axis] - point[axis]));
    const neighbor = neighbors[findNearestIndex(distances, maxDistance)];
    return neighbor?.[axis] ?? (context.snapToGrid ? snapValue(point[axis]) : point[axis]);
  };
  return { x: alignAxis('x'), y: alignAxis('y') };
}

function insertVertex(
  context: GestureContext,
  vertices: readonly Point[],
  index: number,
  point: Point,
): Point[] {
  const neighbors = [vertices.at(index - 1), vertices[index % vertices.length]];
  const vertex = alignVertex(
    context,
    point,
    neighbors.filter((value) => value !== undefined),
  );
  return [...vertices.slice(0, index), vertex, ...vertices.slice(index)];
}

function findVertexIndex(vertices: readonly Point[], point: Point, radius: number): number {
  const distances = vertices.map((vertex) => getDistance(vertex, point));
  return findNearestIndex(distances, radius);
}

export function resolveDrawingDrag(
  context: GestureContext,
  vertices: readonly Point[],
  screenPoint: Point,
): Drag {
  const viewport = context.viewport.get();
  const point = convertScreenToBoard(screenPoint, viewport);
  const index = findVertexIndex(vertices, point, VERTEX_DRAG_RADIUS / viewport.zoom);
  return index === -1 ? { type: 'pan' } : { type: 'vertex', index, vertices };
}

/** `vertices` is the snapshot from touch-down, and `path` runs from there in board units. */
export function previewVertexMove(
  context: GestureContext,
  vertices: readonly Point[],
  index: number,
  path: Segment,
): void {
  const vertex = vertices[index];
  if (!vertex) return;
  const otherVertices = vertices.filter((_, otherIndex) => otherIndex !== index);
  const point = addPoints(vertex, subtractPoints(path.end, path.start));
  context.vertices.set(insertVertex(context, otherVertices, index, point));
}

/** A tap on the first vertex closes the shape, one on an edge splits it, and any other appends. */
export function handleDrawingTap(
  context: GestureContext,
  vertices: readonly Point[],
  screenPoint: Point,
): void {
  const viewport = context.viewport.get();
  const point = convertScreenToBoard(screenPoint, viewport);
  const vertexIndex = findVertexIndex(vertices, point, VERTEX_TAP_RADIUS / viewport.zoom);
  if (vertexIndex !== -1) {
    const isClosing = vertexIndex === 0 && vertices.length >= MIN_VERTEX_COUNT;
    context.emitEvent({ type: isClosing ? 'polygonClose' : 'vertexOverlap' });
    return;
  }

  const edgeDistances = getEdges(vertices).map((edge) => getDistanceToSegment(point, edge));
  const edgeIndex = findNearestIndex(edgeDistances, EDGE_TAP_DISTANCE / viewport.zoom);
  const index = edgeIndex === -1 ? vertices.length : edgeIndex + 1;
  context.emitEvent({
    type: 'verticesChange',
    vertices: insertVertex(context, vertices, index, point),
  });
}
