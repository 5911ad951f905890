import { useStore } from 'jotai';
import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { getCenter } from '@/domain/geometry/frame';
import type { Point } from '@/domain/geometry/types';
import { anchorViewport, convertScreenToBoard } from '@/domain/geometry/viewport';
import { saveViewportAtom, viewportAtom } from '@/store/viewport';

import type { CanvasValues } from './useCanvasValues';

/** Returns a layout handler that keeps the same board point centred when the window rotates. */
export function useCanvasResize(viewport: CanvasValues['viewport']) {
  const store = useStore();
  const centerRef = useRef<Point | null>(null);

  return ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is hidden under another may be laid out with no size.
    if (layout.width === 0) return;
    const previousCenter = centerRef.current;
    const center = getCenter(layout);
    centerRef.current = center;
    if (!previousCenter || previousCenter.x === center.x) return;

    const previousViewport = store.get(viewportAtom);
    const boardPoint = convertScreenToBoard(previousCenter, previousViewport);
    const nextViewport = anchorViewport(boardPoint, center, previousViewport.zoom);
    viewport.set(nextViewport);
    store.set(saveViewportAtom, nextViewport);
  };
}
