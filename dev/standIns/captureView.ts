import { toBlob } from 'html-to-image';
import type { View } from 'react-native';

import type { ViewCapture } from '@/services/types';

/** Replaces view-shot, whose browser implementation crops SVG elements. */
export async function captureView(view: View): Promise<ViewCapture> {
  if (!(view instanceof HTMLElement)) throw new TypeError('view must be a DOM element');
  const blob = await toBlob(view);
  if (!blob) throw new Error('view must have a positive width and height');
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
