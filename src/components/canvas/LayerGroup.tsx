import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ElementDetail } from '@/domain/canvas/levelOfDetail';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { useElementAccessibility } from '@/hooks/canvas/useElementAccessibility';

import { CanvasElement } from './CanvasElement';

interface LayerGroupProps extends Pick<CanvasValues, 'selection'> {
  details: readonly ElementDetail[];
  /** Each id is `null` unless its element is in this group, so that other groups do not render. */
  selectedElementId: string | null;
  pressedElementId: string | null;
}

export const LayerGroup = memo(function LayerGroup({
  details,
  selectedElementId,
  pressedElementId,
  selection,
}: LayerGroupProps) {
  const handleAccessibilityAction = useElementAccessibility();

  return (
    <View testID="layer-group" collapsable={false} style={StyleSheet.absoluteFill}>
      {details.map(({ element, ...detail }) => (
        <CanvasElement
          key={element.id}
          element={element}
          {...detail}
          isSelected={element.id === selectedElementId}
          selection={[selectedElementId, pressedElementId].includes(element.id) ? selection : null}
          onAccessibilityAction={handleAccessibilityAction}
        />
      ))}
    </View>
  );
});
