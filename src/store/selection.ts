import { atom } from 'jotai';

import { documentAtom, layersAtom } from './openBoard';

export const selectedElementIdAtom = atom<string | null>(null);

/** `null` while the selected element is deleted. Undoing the deletion selects it again. */
export const selectedElementAtom = atom((get) => {
  const elementId = get(selectedElementIdAtom);
  return elementId === null ? null : (get(documentAtom).elements.get(elementId) ?? null);
});

/** The element last touched. It gets its animated style before a drag has selected it. */
export const pressedElementIdAtom = atom<string | null>(null);

/** The latest attempt to drag a locked element. Each attempt is a new object. */
export const lockedDragAtom = atom<{ readonly elementId: string } | null>(null);

export const canBringForwardAtom = atom(
  (get) => get(layersAtom).at(-1) !== get(selectedElementAtom),
);

export const canSendBackwardAtom = atom(
  (get) => get(layersAtom).at(0) !== get(selectedElementAtom),
);
