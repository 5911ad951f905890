import { atom } from 'jotai';

import { documentAtom } from './openBoard';

export const selectedElementIdAtom = atom<string | null>(null);

/** `null` while the selected element is deleted. Undoing the deletion selects it again. */
export const selectedElementAtom = atom((get) => {
  const elementId = get(selectedElementIdAtom);
  return elementId === null ? null : (get(documentAtom).elements.get(elementId) ?? null);
});
