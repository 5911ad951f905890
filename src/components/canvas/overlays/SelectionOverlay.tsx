import Move from 'lucide-react-native/icons/move';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { calculateHandleLayout } from '@/domain/canvas/handles';
import { RELATIVE_CORNERS } from '@/domain/geometry/frame';
import type { Point } from '@/domain/geometry/types';
import { convertFrameToScreen } from '@/domain/geometry/viewport';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { boardColors } from '@/theme';

import { Edge } from './Edge';
import { Marker } from './Marker';
import { TransformReadout } from './TransformReadout';

const BUTTON_TYPES = ['move', 'resize', 'rotate'] as const;
const BUTTON_ICONS = { move: Move, resize: MoveDiagonal2, rotate: RotateCw };

/** The selected element's outline and handles, drawn at screen size without a React render. */
export function SelectionOverlay({ values }: { values: CanvasValues }) {
  const { selection, viewport, visibleArea, preview } = values;

  const layout = useDerivedValue(() => {
    const target = selection.get();
    if (!target) return null;
    return calculateHandleLayout(convertFrameToScreen(target, viewport.get()), visibleArea.get());
  });
  const outline = useDerivedValue<readonly Point[]>(() => layout.get()?.corners ?? []);
  const corners = useDerivedValue(() => (selection.get()?.locked ? [] : outline.get()));
  const buttonCenters = useDerivedValue(() => {
    const buttons = selection.get()?.locked || preview.get() ? [] : layout.get()?.buttons;
    return BUTTON_TYPES.map((type) => buttons?.find((button) => button.type === type)?.center);
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {RELATIVE_CORNERS.map((_, index) => (
        <Edge key={index} points={outline} index={index} />
      ))}
      {RELATIVE_CORNERS.map((_, index) => (
        <Marker
          key={index}
          testID={`handle-corner-${index}`}
          points={corners}
          index={index}
          diameter={15}
          style={styles.corner}
        />
      ))}
      {BUTTON_TYPES.map((type, index) => {
        const ButtonIcon = BUTTON_ICONS[type];
        return (
          <Marker
            key={type}
            testID={`handle-${type}`}
            points={buttonCenters}
            index={index}
            diameter={28}
            style={styles.button}
          >
            <ButtonIcon size={16} color={boardColors.paper} strokeWidth={2} />
          </Marker>
        );
      })}
      <TransformReadout preview={preview} outline={outline} visibleArea={visibleArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    borderWidth: 2,
    borderColor: boardColors.selection,
    backgroundColor: boardColors.paper,
  },
  button: { backgroundColor: boardColors.selection, boxShadow: `0 1px 4px ${boardColors.shadow}` },
});
