import { sumBy } from 'es-toolkit';

import { getCenter } from '../geometry/frame';
import type { Frame, Size, Viewport } from '../geometry/types';
import { convertBoardToScreen } from '../geometry/viewport';
import { MAX_ZOOM } from '../limits';
import type { BoardElement } from '../records';
import { canFitCaption } from './captions';

// A phone rasterises each Svg, Text and image at its layout size, at 4 bytes per physical pixel,
// and Android crashes on a bitmap above 100 MB. So an element is laid out at a bounded
// `rasterScale`, in points per board unit, and scaled to its size by a transform.
const MAX_RASTER_SIDE_PIXELS = 2048;
const MAX_NEAR_RASTER_PIXELS = 64 * 2 ** 20;
/** The raster scale of a zoomed-out board, and of any element that is far from the viewport. */
export const BASE_RASTER_SCALE = 1 / 8;

// Margins around the window, as multiples of its size.
const RASTER_MARGIN = 0.5;
/** A pan has no inertia, so it cannot reveal an element that is further away than this. */
const CAPTION_MARGIN = 1;

/** The window's size in points, and what it shows. */
interface Display extends Size {
  readonly viewport: Viewport;
  readonly pixelRatio: number;
}

export interface ElementDetail {
  readonly element: BoardElement;
  readonly rasterScale: number;
  /** Whether rounding the frame to the base raster is off by less than a point on screen. */
  readonly canRoundFrame: boolean;
  readonly captionZoom: number | null;
}

/** Rounds up to a power of two, so that most pinches change no layout. */
function getZoomStep(zoom: number): number {
  return Math.max(2 ** Math.ceil(Math.log2(zoom)), BASE_RASTER_SCALE);
}

/** Rounds to a power of √2, which keeps captions within 20% of their screen size. */
function getCaptionZoom(zoom: number): number {
  return 2 ** (Math.round(2 * Math.log2(zoom)) / 2);
}

function getMaxRasterScale({ width, height }: Size, pixelRatio: number): number {
  return Math.floor(MAX_RASTER_SIDE_PIXELS / pixelRatio) / Math.max(width, height);
}

/** Svg truncates its size, so the layout size is a positive integer. */
export function getRasterSize({ width, height }: Size, rasterScale: number): Size {
  return {
    width: Math.max(1, Math.round(width * rasterScale)),
    height: Math.max(1, Math.round(height * rasterScale)),
  };
}

/** Returns whether `frame` may reach within `margin` window sizes of the window. */
function isNearViewport(
  frame: Frame,
  { viewport, width, height }: Display,
  margin: number,
): boolean {
  const center = convertBoardToScreen(getCenter(frame), viewport);
  const radius = (Math.hypot(frame.width, frame.height) / 2) * viewport.zoom;
  return (
    Math.abs(center.x - width / 2) <= width * (0.5 + margin) + radius &&
    Math.abs(center.y - height / 2) <= height * (0.5 + margin) + radius
  );
}

function countRasterPixels(frames: readonly Frame[], scale: number, pixelRatio: number): number {
  return sumBy(frames, (frame) => {
    const pixelsPerUnit = Math.min(scale, getMaxRasterScale(frame, pixelRatio)) * pixelRatio;
    return frame.width * frame.height * pixelsPerUnit ** 2;
  });
}

/** Returns the raster scale for elements near the viewport, lowered until their total fits. */
function calculateNearScale(frames: readonly Frame[], display: Display): number {
  const nearFrames = frames.filter((frame) => isNearViewport(frame, display, RASTER_MARGIN));
  let scale = getZoomStep(display.viewport.zoom);
  while (countRasterPixels(nearFrames, scale, display.pixelRatio) > MAX_NEAR_RASTER_PIXELS) {
    scale /= 2;
  }
  return scale;
}

/** Returns how to draw each element. For a distant one, the result is the same at most zooms. */
export function calculateLevelOfDetail(
  elements: readonly BoardElement[],
  display: Display,
): ElementDetail[] {
  const nearScale = calculateNearScale(elements, display);
  const farScale = Math.min(nearScale, BASE_RASTER_SCALE);
  const captionZoom = getCaptionZoom(display.viewport.zoom);

  return elements.map((element) => {
    const isPlan = element.kind === 'floorplan';
    const maxScale = getMaxRasterScale(element, display.pixelRatio);
    const scale = isNearViewport(element, display, RASTER_MARGIN) ? nearScale : farScale;
    // A plan keeps all its pixels at any layout size, and iOS reloads it when that size changes.
    const rasterScale = Math.min(isPlan ? MAX_ZOOM : scale, maxScale);
    const hasCaption =
      canFitCaption(element, captionZoom) && isNearViewport(element, display, CAPTION_MARGIN);
    return {
      element,
      rasterScale,
      canRoundFrame:
        rasterScale === BASE_RASTER_SCALE && display.viewport.zoom <= BASE_RASTER_SCALE,
      captionZoom: hasCaption ? captionZoom : null,
    };
  });
}
