import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { calculateHandleLayout } from '@/domain/canvas/handles';
import { convertFrameToScreen } from '@/domain/geometry/viewport';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';

import { HandleButtons } from './HandleButtons';
import { SelectionFrame } from './SelectionFrame';
import { TransformReadout } from './TransformReadout';

/** The selected element's outline and handles, drawn at screen size without a React render. */
export function SelectionOverlay({ values }: { values: CanvasValues }) {
  const { selection, viewport, visibleArea, preview, session } = values;

  const layout = useDerivedValue(() => {
    const target = selection.get();
    // Two fingers cannot use a handle, so a pinch updates only the board and the grid.
    if (!target || session.get()?.phase === 'pinching') return null;
    return calculateHandleLayout(convertFrameToScreen(target, viewport.get()), visibleArea.get());
  });
  const isUnlocked = useDerivedValue(() => selection.get()?.locked === false);
  const hasButtons = useDerivedValue(() => isUnlocked.get() && preview.get() === null);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SelectionFrame layout={layout} hasCorners={isUnlocked} />
      <HandleButtons layout={layout} isVisible={hasButtons} />
      <TransformReadout layout={layout} preview={preview} visibleArea={visibleArea} />
    </View>
  );
}
