import { useLayoutEffect } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import { BASE_RASTER_SCALE } from '@/domain/canvas/levelOfDetail';
import type { Frame } from '@/domain/geometry/types';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';

import { ANIMATED_BOX_SIZE, getBoxTransform } from './elements/elementBox';

export type ElementAnimatedStyle = ReturnType<
  typeof useAnimatedStyle<{ transform: ReturnType<typeof getBoxTransform> }>
>;

interface ElementAnimatorProps {
  elementId: string;
  frame: Frame;
  /** `null` while the element is not active, so that its style depends on no shared value. */
  selection: CanvasValues['selection'] | null;
  onStyleCreate: (style: ElementAnimatedStyle) => void;
}

/**
 * Creates an element's animated style. It is a component so that only elements that have been
 * selected call the hook. It then stays mounted: on a phone, Reanimated keeps a view's last
 * animated transform in force over any later static one.
 */
export function ElementAnimator({
  elementId,
  frame,
  selection,
  onStyleCreate,
}: ElementAnimatorProps) {
  const style = useAnimatedStyle(() => {
    const target = selection?.get();
    const currentFrame = target?.id === elementId ? target : frame;
    return { transform: getBoxTransform(currentFrame, ANIMATED_BOX_SIZE, BASE_RASTER_SCALE) };
  });

  useLayoutEffect(() => onStyleCreate(style), [onStyleCreate, style]);

  return null;
}
