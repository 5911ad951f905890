import type { BoardElement } from '@/domain/records';

export interface ElementContentProps<Element extends BoardElement = BoardElement> {
  element: Element;
  /** Layout points per board unit. */
  rasterScale: number;
  /** The zoom at which captions have their screen size, or `null` to draw none. */
  captionZoom: number | null;
  /** Lets a floor plan be downsampled to its layout size, since no zoom will enlarge it. */
  isThumbnail?: boolean;
  onImageLoadEnd?: () => void;
}
