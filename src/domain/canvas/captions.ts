import polylabel from 'polylabel';

import { isNoteElement } from '../document';
import {
  convertBoardToRelative,
  convertRelativeToBoard,
  getBounds,
  getCenter,
  getCorners,
} from '../geometry/frame';
import { findCrossings } from '../geometry/polygon';
import type { Point } from '../geometry/types';
import type { BoardElement, ItemElement, Product, RoomElement } from '../records';
import { countCharacters } from '../text';

// All lengths are in screen points.
export const CAPTION_HEIGHT = 16;
const AVERAGE_CHARACTER_WIDTH = 5.2;
/** A caption with at least this width is truncated instead of hidden. */
const MIN_TRUNCATED_WIDTH = 96;
/** On a smaller item a caption would cover most of the picture. */
const MIN_ITEM_AREA = 2200;
const MIN_BOX_SIDE = 24;

export interface CaptionLayout {
  /** As fractions of the element's width and height. */
  readonly center: Point;
  readonly maxWidth: number;
}

function fitsText(text: string, width: number): boolean {
  return width >= Math.min(countCharacters(text) * AVERAGE_CHARACTER_WIDTH, MIN_TRUNCATED_WIDTH);
}

/** Only its caption identifies a plain box, so that is shown as long as part of it fits. */
function isPlainBox({ symbolId, imagePath }: Product): boolean {
  return symbolId === 'box' && imagePath === null;
}

/** Tests only the element's size. A floor plan's caption is that of its missing-image placeholder. */
export function canFitCaption(element: BoardElement, zoom: number): boolean {
  const { width, height } = element;
  if (isNoteElement(element) || Math.min(width, height) * zoom < CAPTION_HEIGHT) return false;
  if (element.kind !== 'item') return true;
  return isPlainBox(element.product)
    ? Math.max(width, height) * zoom >= MIN_BOX_SIDE
    : width * height * zoom ** 2 >= MIN_ITEM_AREA;
}

/** Returns the layout points per screen point, or 1 for an element that has no `captionZoom`. */
export function getCaptionScale(rasterScale: number, captionZoom: number | null): number {
  return captionZoom === null ? 1 : rasterScale / captionZoom;
}

export function formatQuantitySuffix(quantity: number): string {
  return quantity > 1 ? `×${quantity}` : '';
}

/** Returns `null` if the item is too small for its caption at `zoom`. */
export function calculateItemCaption(element: ItemElement, zoom: number): CaptionLayout | null {
  if (!canFitCaption(element, zoom)) return null;
  const { name, quantity } = element.product;
  const bounds = getBounds(getCorners(element));
  const longestSide = Math.max(element.width, element.height) * zoom;
  const text = `${name} ${formatQuantitySuffix(quantity)}`;
  if (!isPlainBox(element.product) && !fitsText(text, longestSide)) return null;

  // At the bottom edge, where it hides the least of the picture.
  const center = {
    x: getCenter(bounds).x,
    y: bounds.y + bounds.height - CAPTION_HEIGHT / 2 / zoom,
  };
  return {
    center: convertBoardToRelative(center, element),
    // The caption of a small item may overhang it.
    maxWidth: Math.max(
      longestSide - CAPTION_HEIGHT,
      Math.min(longestSide + 2 * CAPTION_HEIGHT, MIN_TRUNCATED_WIDTH),
    ),
  };
}

/** Places the name where the polygon is deepest. Returns `null` if it does not fit at `zoom`. */
export function calculateRoomCaption(element: RoomElement, zoom: number): CaptionLayout | null {
  const { name, points } = element.room;
  if (name === '') return null;
  const vertices = points.map((point) => convertRelativeToBoard(point, element));
  const precision = Math.max(element.width, element.height) / 50;
  const [poleX, y] = polylabel([vertices.map((vertex) => [vertex.x, vertex.y])], precision);
  const crossings = findCrossings(vertices, y);
  const left = Math.max(...crossings.filter((x) => x <= poleX));
  const right = Math.min(...crossings.filter((x) => x >= poleX));
  const maxWidth = (right - left) * zoom;
  if (!Number.isFinite(maxWidth) || !fitsText(name, maxWidth - CAPTION_HEIGHT)) return null;
  return { center: convertBoardToRelative({ x: (left + right) / 2, y }, element), maxWidth };
}
