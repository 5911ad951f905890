import { atom } from 'jotai';

import type { Point } from '@/domain/geometry/types';
import type { RoomDraft } from '@/domain/roomDraft';

/** The room in the Room editor. It outlives that screen while its vertices are being drawn. */
export const roomDraftAtom = atom<RoomDraft | null>(null);

/** The vertices being drawn on the board, in board units. `null` outside drawing mode. */
export const drawingVerticesAtom = atom<readonly Point[] | null>(null);

export const isDrawingAtom = atom((get) => get(drawingVerticesAtom) !== null);
