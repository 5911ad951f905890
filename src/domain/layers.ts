import type { BoardDocument, BoardElement } from './records';

/** Left between new top or bottom layers, so that inserting a room changes no other element. */
const Z_GAP = 1024;

/** Returns the elements in drawing order, bottom first. */
export function sortElementsByZ(document: BoardDocument): BoardElement[] {
  return [...document.elements.values()].sort((first, second) => first.z - second.z);
}

/** Floor plans, rooms and rugs are drawn under the furniture by default. */
function isFloorElement(element: BoardElement): boolean {
  if (element.kind === 'item') return element.product.symbolId === 'rug';
  return element.kind === 'floorplan' || element.kind === 'room';
}

/** Returns the index in `layers` at which a new `element` belongs. */
export function findDefaultLayerIndex(layers: readonly BoardElement[], element: BoardElement) {
  if (element.kind === 'floorplan') return 0;
  if (!isFloorElement(element)) return layers.length;
  const index = layers.findIndex(({ kind }) => kind !== 'floorplan' && kind !== 'room');
  return index === -1 ? layers.length : index;
}

/** Shifts the leading `neighbors` by `step` until one of them reaches an unused z. */
function shiftNeighbors(neighbors: readonly BoardElement[], requiredZ: number, step: 1 | -1) {
  const shiftedElements: BoardElement[] = [];
  for (const neighbor of neighbors) {
    if (neighbor.z !== requiredZ + shiftedElements.length * step) break;
    shiftedElements.push({ ...neighbor, z: neighbor.z + step });
  }
  return shiftedElements;
}

/**
 * Returns `element` with the z that puts it at `index` in `layers`, followed by the neighbours
 * whose z must change to keep the values distinct. It shifts the side that has fewer of those.
 */
export function insertLayer(
  layers: readonly BoardElement[],
  element: BoardElement,
  index: number,
): BoardElement[] {
  const lowerLayers = layers.slice(0, index).reverse();
  const upperLayers = layers.slice(index);
  const [lowerNeighbor] = lowerLayers;
  const [upperNeighbor] = upperLayers;
  if (!upperNeighbor) return [{ ...element, z: lowerNeighbor ? lowerNeighbor.z + Z_GAP : 0 }];
  if (!lowerNeighbor) return [{ ...element, z: upperNeighbor.z - Z_GAP }];

  const raisedLayers = shiftNeighbors(upperLayers, lowerNeighbor.z + 1, 1);
  const loweredLayers = shiftNeighbors(lowerLayers, upperNeighbor.z - 1, -1);
  return raisedLayers.length <= loweredLayers.length
    ? [{ ...element, z: lowerNeighbor.z + 1 }, ...raisedLayers]
    : [{ ...element, z: upperNeighbor.z - 1 }, ...loweredLayers];
}
