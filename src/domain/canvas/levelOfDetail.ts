import { sumBy } from 'es-toolkit';

import { getCenter } from '../geometry/frame';
import type { Frame, Size, Viewport } from '../geometry/types';
import { convertBoardToScreen } from '../geometry/viewport';

// A phone rasterises each Svg, Text and image at its layout size, at 4 bytes per physical pixel,
// and Android crashes on a bitmap above 100 MB. So an element is laid out at a bounded
// `rasterScale`, in points per board unit, and scaled to its size by a transform.
const MAX_RASTER_SIDE_PIXELS = 2048;
const MAX_NEAR_RASTER_PIXELS = 64 * 2 ** 20;
const FAR_RASTER_SCALE = 1 / 8;

export interface Display {
  readonly viewport: Viewport;
  readonly canvasSize: Size;
  readonly pixelRatio: number;
}

/** Rounds up to a power of two, so that most pinches change no layout. */
function getZoomStep(zoom: number): number {
  return 2 ** Math.ceil(Math.log2(zoom));
}

/** Rounds to a power of √2, which keeps captions within 20% of their screen size. */
export function getCaptionZoom(zoom: number): number {
  return 2 ** (Math.round(2 * Math.log2(zoom)) / 2);
}

export function getMaxRasterScale({ width, height }: Size, pixelRatio: number): number {
  return Math.floor(MAX_RASTER_SIDE_PIXELS / pixelRatio) / Math.max(width, height);
}

/** Svg truncates its size, so the layout size is a positive integer. */
export function getRasterSize({ width, height }: Size, rasterScale: number): Size {
  return {
    width: Math.max(1, Math.round(width * rasterScale)),
    height: Math.max(1, Math.round(height * rasterScale)),
  };
}

/** Returns whether `frame` may reach within half a screen of the canvas. */
function isNearViewport(frame: Frame, { viewport, canvasSize }: Display): boolean {
  const center = convertBoardToScreen(getCenter(frame), viewport);
  const radius = (Math.hypot(frame.width, frame.height) / 2) * viewport.zoom;
  return (
    Math.abs(center.x - canvasSize.width / 2) <= canvasSize.width + radius &&
    Math.abs(center.y - canvasSize.height / 2) <= canvasSize.height + radius
  );
}

function countRasterPixels(frames: readonly Frame[], scale: number, pixelRatio: number): number {
  return sumBy(frames, (frame) => {
    const pixelsPerUnit = Math.min(scale, getMaxRasterScale(frame, pixelRatio)) * pixelRatio;
    return frame.width * frame.height * pixelsPerUnit ** 2;
  });
}

/** Returns a function that gives the raster scale of each of `frames`, with their total bounded. */
export function createRasterScaleResolver(frames: readonly Frame[], display: Display) {
  const { viewport, pixelRatio } = display;
  const nearFrames = frames.filter((frame) => isNearViewport(frame, display));
  let nearScale = getZoomStep(viewport.zoom);
  while (countRasterPixels(nearFrames, nearScale, pixelRatio) > MAX_NEAR_RASTER_PIXELS) {
    nearScale /= 2;
  }
  const farScale = Math.min(nearScale, FAR_RASTER_SCALE);
  return (frame: Frame): number => {
    const scale = isNearViewport(frame, display) ? nearScale : farScale;
    return Math.min(scale, getMaxRasterScale(frame, pixelRatio));
  };
}
