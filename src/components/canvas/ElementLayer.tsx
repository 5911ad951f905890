import { useAtomValue } from 'jotai';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findGroupBoundaries, splitAtBoundaries } from '@/domain/canvas/layerGroups';
import { BASE_RASTER_SCALE, calculateLevelOfDetail } from '@/domain/canvas/levelOfDetail';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { useElementAccessibility } from '@/hooks/canvas/useElementAccessibility';
import { layersAtom } from '@/store/openBoard';
import { adjustedRoomIdAtom } from '@/store/roomDraft';
import { pressedElementIdAtom, selectedElementIdAtom } from '@/store/selection';
import { viewportAtom } from '@/store/viewport';

import { CanvasElement } from './CanvasElement';

/** An element renders only when its own record, selection or level of detail changes. */
export function ElementLayer({ selection }: Pick<CanvasValues, 'selection'>) {
  const layers = useAtomValue(layersAtom);
  // A new level of detail can render thousands of elements, which must not delay the next tap.
  const viewport = useDeferredValue(useAtomValue(viewportAtom));
  const selectedElementId = useAtomValue(selectedElementIdAtom);
  const pressedElementId = useAtomValue(pressedElementIdAtom);
  const adjustedRoomId = useAtomValue(adjustedRoomIdAtom);
  const { width, height, scale } = useWindowDimensions();
  const handleAccessibilityAction = useElementAccessibility();
  // Fixed while the board is open, because an element that changes group is mounted again.
  const [groupBoundaries] = useState(() => findGroupBoundaries(layers));
  // The draft replaces a room while its vertices are being adjusted.
  const elements = layers.filter(({ id }) => id !== adjustedRoomId);
  const details = calculateLevelOfDetail(elements, { viewport, width, height, pixelRatio: scale });

  return (
    <View style={styles.layer}>
      {splitAtBoundaries(details, groupBoundaries).map((group, groupIndex) => (
        <View
          key={groupIndex}
          testID="layer-group"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {group.map(({ element, ...detail }) => (
            <CanvasElement
              key={element.id}
              element={element}
              {...detail}
              isSelected={element.id === selectedElementId}
              selection={
                element.id === selectedElementId || element.id === pressedElementId
                  ? selection
                  : null
              }
              onAccessibilityAction={handleAccessibilityAction}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / BASE_RASTER_SCALE }],
  },
});
