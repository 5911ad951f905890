import { useAtomValue } from 'jotai';
import { useWindowDimensions, View } from 'react-native';

import { calculateLevelOfDetail } from '@/domain/canvas/levelOfDetail';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { useElementAccessibility } from '@/hooks/canvas/useElementAccessibility';
import { layersAtom } from '@/store/openBoard';
import { adjustedRoomIdAtom } from '@/store/roomDraft';
import { pressedElementIdAtom, selectedElementIdAtom } from '@/store/selection';
import { viewportAtom } from '@/store/viewport';

import { CanvasElement } from './CanvasElement';
import { getScaledLayerStyle } from './elements/elementBox';

/** An element renders only when its own record, selection or level of detail changes. */
export function ElementLayer({ selection }: Pick<CanvasValues, 'selection'>) {
  const layers = useAtomValue(layersAtom);
  const viewport = useAtomValue(viewportAtom);
  const selectedElementId = useAtomValue(selectedElementIdAtom);
  const pressedElementId = useAtomValue(pressedElementIdAtom);
  const adjustedRoomId = useAtomValue(adjustedRoomIdAtom);
  const { width, height, scale } = useWindowDimensions();
  const handleAccessibilityAction = useElementAccessibility();
  // The draft replaces a room while its vertices are being adjusted.
  const elements = layers.filter(({ id }) => id !== adjustedRoomId);
  const display = { viewport, width, height, pixelRatio: scale };
  const { layoutScale, details } = calculateLevelOfDetail(elements, display);

  return (
    <View style={getScaledLayerStyle(1 / layoutScale)}>
      {details.map(({ element, rasterScale, captionZoom }) => (
        <CanvasElement
          key={element.id}
          element={element}
          layoutScale={layoutScale}
          rasterScale={rasterScale}
          captionZoom={captionZoom}
          isSelected={element.id === selectedElementId}
          selection={
            element.id === selectedElementId || element.id === pressedElementId ? selection : null
          }
          onAccessibilityAction={handleAccessibilityAction}
        />
      ))}
    </View>
  );
}
