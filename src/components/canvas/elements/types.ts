import type { ImageStyle, ViewStyle } from 'react-native';

import type { BoardElement } from '@/domain/records';

export interface ElementContentProps<Element extends BoardElement = BoardElement> {
  element: Element;
  /** Layout points per board unit. */
  rasterScale: number;
  /** The zoom at which captions have their screen size, or `null` to draw none. */
  captionZoom: number | null;
  /** Gives a view the element's raster size, and scales it to fill the element's box. */
  fillStyle: ViewStyle & ImageStyle;
  onImageLoadEnd?: () => void;
}
