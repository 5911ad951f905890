import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { BASE_RASTER_SCALE, type ElementDetail } from '@/domain/canvas/levelOfDetail';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { useLayerGroups } from '@/hooks/canvas/useLayerGroups';
import { pressedElementIdAtom, selectedElementIdAtom } from '@/store/selection';

import { LayerGroup } from './LayerGroup';

function findElementId(details: readonly ElementDetail[], elementId: string | null) {
  return details.some(({ element }) => element.id === elementId) ? elementId : null;
}

/** An element renders only when its own record, selection or level of detail changes. */
export function ElementLayer({ selection }: Pick<CanvasValues, 'selection'>) {
  const groups = useLayerGroups();
  const selectedElementId = useAtomValue(selectedElementIdAtom);
  const pressedElementId = useAtomValue(pressedElementIdAtom);

  return (
    <View style={styles.layer}>
      {groups.map((details, groupIndex) => (
        <LayerGroup
          key={groupIndex}
          details={details}
          selectedElementId={findElementId(details, selectedElementId)}
          pressedElementId={findElementId(details, pressedElementId)}
          selection={selection}
        />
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
