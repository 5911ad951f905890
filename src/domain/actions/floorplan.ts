import { getContentBounds } from '../canvas/fitViewport';
import { createRectAround, getCenter } from '../geometry/frame';
import { scaleSize } from '../geometry/transforms';
import type { Point, Size } from '../geometry/types';
import { createHistoryEntry } from '../history';
import type { BoardDocument, ImageFile } from '../records';
import { addElement, createCenteredFrame, createElementBase } from './addElement';
import type { BoardAction } from './types';

/** In board units. */
const DEFAULT_LONGEST_SIDE = 1000;
const FLOORPLAN_GAP = 100;

function scaleImageSize({ naturalWidth, naturalHeight }: ImageFile, factor: number): Size {
  return scaleSize({ width: naturalWidth, height: naturalHeight }, factor);
}

/** A new plan is the lowest layer, so it goes beside any existing plans, which would hide it. */
function findFloorplanCenter(document: BoardDocument, size: Size, visibleCenter: Point): Point {
  const floorplans = [...document.elements.values()].filter(({ kind }) => kind === 'floorplan');
  if (floorplans.length === 0) return visibleCenter;
  const bounds = getContentBounds(floorplans);
  return {
    x: bounds.x + bounds.width + FLOORPLAN_GAP + size.width / 2,
    y: bounds.y + size.height / 2,
  };
}

export function addFloorplan(image: ImageFile, visibleCenter: Point): BoardAction {
  return (context) => {
    const scale = DEFAULT_LONGEST_SIDE / Math.max(image.naturalWidth, image.naturalHeight);
    const size = scaleImageSize(image, scale);
    const center = findFloorplanCenter(context.document, size, visibleCenter);
    const base = createElementBase(context, createCenteredFrame(context, center, size));
    return addElement(context, { ...base, kind: 'floorplan', image });
  };
}

/** Keeps the centre and the width, unless the new height would then be outside the limits. */
export function replaceFloorplanImage(elementId: string, image: ImageFile): BoardAction {
  return (context) => {
    const element = context.document.elements.get(elementId);
    if (element?.kind !== 'floorplan' || element.locked) return null;
    const size = scaleImageSize(image, element.width / image.naturalWidth);
    const replacement = { ...element, ...createRectAround(getCenter(element), size), image };
    return createHistoryEntry(context, 'Replace floor plan', { elements: [replacement] });
  };
}
