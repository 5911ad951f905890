import { isEqual } from 'es-toolkit';
import { atom } from 'jotai';

import { getCenter } from '@/domain/geometry/frame';
import type { Rect, Viewport } from '@/domain/geometry/types';
import { convertScreenToBoard } from '@/domain/geometry/viewport';

import { openBoardAtom } from './openBoard';
import { enqueueViewportAtom } from './saveQueue';

/** The viewport as of the end of the last gesture. The live one is a shared value. */
export const viewportAtom = atom<Viewport>({ x: 0, y: 0, zoom: 1 });

export const zoomAtom = atom((get) => get(viewportAtom).zoom);

/** The part of the canvas that the toolbars leave visible, in screen points. */
export const visibleAreaAtom = atom<Rect>({ x: 0, y: 0, width: 0, height: 0 });

/** The board point at which new elements are placed. */
export const visibleCenterAtom = atom((get) =>
  convertScreenToBoard(getCenter(get(visibleAreaAtom)), get(viewportAtom)),
);

export const saveViewportAtom = atom(null, (get, set, viewport: Viewport) => {
  const board = get(openBoardAtom);
  if (!board || isEqual(viewport, get(viewportAtom))) return;
  set(viewportAtom, viewport);
  set(enqueueViewportAtom, board.id, viewport);
});
