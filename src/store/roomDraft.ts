import { atom } from 'jotai';

import type { Point } from '@/domain/geometry/types';
import type { RoomDraft } from '@/domain/roomDraft';

type Vertices = readonly Point[];

/** The room in the Room editor. It outlives that screen while its vertices are being drawn. */
export const roomDraftAtom = atom<RoomDraft | null>(null);

/** The vertices at the start of drawing and after each step. Empty outside drawing mode. */
const drawingStepsAtom = atom<readonly Vertices[]>([]);

/** The vertices being drawn, in board units. Write a list to start drawing and `null` to stop. */
export const drawingVerticesAtom = atom(
  (get) => get(drawingStepsAtom).at(-1) ?? null,
  (_get, set, vertices: Vertices | null) => set(drawingStepsAtom, vertices ? [vertices] : []),
);

export const isDrawingAtom = atom((get) => get(drawingVerticesAtom) !== null);

/** The id of the existing room whose vertices are being adjusted. */
export const adjustedRoomIdAtom = atom((get) =>
  get(isDrawingAtom) ? get(roomDraftAtom)?.elementId : null,
);

export const pushDrawingStepAtom = atom(null, (get, set, vertices: Vertices) => {
  if (get(isDrawingAtom)) set(drawingStepsAtom, (steps) => [...steps, vertices]);
});

export const canUndoDrawingStepAtom = atom((get) => get(drawingStepsAtom).length > 1);

export const undoDrawingStepAtom = atom(null, (get, set) => {
  if (get(canUndoDrawingStepAtom)) set(drawingStepsAtom, (steps) => steps.slice(0, -1));
});
