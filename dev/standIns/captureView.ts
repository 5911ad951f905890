import { toBlob } from 'html-to-image';
import type { View } from 'react-native';

import type { ViewCapture } from '@/services/types';

/** What board elements use. Copying every computed property blocks a large board for seconds. */
const STYLE_PROPERTIES = [
  ...['display', 'position', 'inset', 'z-index', 'overflow', 'transform', 'transform-origin'],
  ...['box-sizing', 'width', 'height', 'min-width', 'min-height', 'margin', 'padding'],
  ...['flex', 'flex-direction', 'align-items', 'align-self', 'justify-content', 'gap'],
  ...['background-color', 'border', 'border-radius', 'box-shadow', 'opacity', 'object-fit'],
  ...['color', 'font-family', 'font-size', 'line-height', 'text-align', 'text-overflow'],
  ...['white-space', 'overflow-wrap'],
];

/** Replaces view-shot, whose browser implementation crops SVG elements. */
export async function captureView(view: View): Promise<ViewCapture> {
  if (!(view instanceof HTMLElement)) throw new TypeError('view must be a DOM element');
  const blob = await toBlob(view, { includeStyleProperties: STYLE_PROPERTIES });
  if (!blob) throw new Error('view must have a positive width and height');
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
