import { range } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { convertBoardToScreen } from '@/domain/geometry/viewport';
import type { CanvasValues } from '@/hooks/canvas/useCanvasValues';
import { drawingVerticesAtom } from '@/store/roomDraft';

import { DraftEdge } from './DraftEdge';
import { DraftVertex } from './DraftVertex';

const CLOSING_EDGE_OPACITY = 0.35;

/** The edges and numbered vertices of the room being drawn, at screen size. */
export function DraftOutline({ viewport, vertices }: Pick<CanvasValues, 'viewport' | 'vertices'>) {
  const vertexCount = useAtomValue(drawingVerticesAtom)?.length ?? 0;
  const indexes = range(vertexCount);
  const points = useDerivedValue(() =>
    (vertices.get() ?? []).map((vertex) => convertBoardToScreen(vertex, viewport.get())),
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {indexes.map((index) => (
        <DraftEdge
          key={index}
          points={points}
          index={index}
          opacity={index === vertexCount - 1 ? CLOSING_EDGE_OPACITY : 1}
        />
      ))}
      {indexes.map((index) => (
        <DraftVertex key={index} points={points} index={index} />
      ))}
    </View>
  );
}
