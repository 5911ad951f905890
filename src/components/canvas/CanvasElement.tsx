import { memo, useState } from 'react';
import Animated from 'react-native-reanimated';

import { BASE_RASTER_SCALE, getRasterSize } from '@/domain/canvas/levelOfDetail';
import { STEP_TRANSFORMS } from '@/domain/canvas/stepTransforms';
import { getAccessibleName } from '@/domain/elementNames';
import { getFrame } from '@/domain/geometry/frame';
import type { BoardElement } from '@/domain/records';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';

import { ElementAnimator, type ElementAnimatedStyle } from './ElementAnimator';
import {
  ANIMATED_BOX_SIZE,
  getLaidOutBoxStyle,
  getTransformedBoxStyle,
} from './elements/elementBox';
import { ElementContent } from './elements/ElementContent';
import type { ElementContentProps } from './elements/types';

const LOCKED_ACTIONS = [{ name: 'activate', label: 'Select' }];
const UNLOCKED_ACTIONS = [
  ...LOCKED_ACTIONS,
  ...STEP_TRANSFORMS.map(({ label }) => ({ name: label, label })),
];

interface CanvasElementProps extends ElementContentProps {
  canRoundFrame: boolean;
  isSelected: boolean;
  /** `null` unless this element is selected or pressed. */
  selection: CanvasValues['selection'] | null;
  onAccessibilityAction: (element: BoardElement, actionName: string) => void;
}

export const CanvasElement = memo(function CanvasElement({
  element,
  rasterScale,
  captionZoom,
  canRoundFrame,
  isSelected,
  selection,
  onAccessibilityAction,
}: CanvasElementProps) {
  const [animatedStyle, setAnimatedStyle] = useState<ElementAnimatedStyle | null>(null);
  const isAnimated = selection !== null || animatedStyle !== null;
  const boxSize = isAnimated ? ANIMATED_BOX_SIZE : getRasterSize(element, rasterScale);
  const boxStyle =
    canRoundFrame && !isAnimated
      ? getLaidOutBoxStyle(element, BASE_RASTER_SCALE)
      : getTransformedBoxStyle(element, boxSize, BASE_RASTER_SCALE);

  return (
    <Animated.View
      testID={`element-${element.kind}`}
      accessible
      role="button"
      aria-label={getAccessibleName(element)}
      aria-selected={isSelected}
      accessibilityActions={element.locked ? LOCKED_ACTIONS : UNLOCKED_ACTIONS}
      onAccessibilityAction={(event) =>
        onAccessibilityAction(element, event.nativeEvent.actionName)
      }
      // VoiceOver's double tap does not send the `activate` action.
      onAccessibilityTap={() => onAccessibilityAction(element, 'activate')}
      style={[boxStyle, animatedStyle]}
    >
      <ElementContent
        element={element}
        rasterScale={rasterScale}
        captionZoom={captionZoom}
        boxWidth={boxStyle.width}
        boxHeight={boxStyle.height}
      />
      {isAnimated && (
        <ElementAnimator
          elementId={element.id}
          frame={getFrame(element)}
          selection={selection}
          onStyleCreate={setAnimatedStyle}
        />
      )}
    </Animated.View>
  );
});
